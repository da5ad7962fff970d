import Clock from 'lucide-react-native/icons/clock';
import Package from 'lucide-react-native/icons/package';
import Truck from 'lucide-react-native/icons/truck';
import Undo2 from 'lucide-react-native/icons/undo-2';

import { PolicyText } from '@/components/account/PolicyText';
import { RowGroup } from '@/components/account/RowGroup';
import { ShopPage } from '@/components/account/ShopPage';
import { PageSkeleton } from '@/components/account/skeletons/PageSkeleton';
import { ParagraphSkeleton } from '@/components/account/skeletons/ParagraphSkeleton';
import { RowGroupSkeleton } from '@/components/account/skeletons/RowGroupSkeleton';
import { ListRow } from '@/components/common/ListRow';
import { t } from '@/i18n';
import { formatCents } from '@/utils/money';

function formatDayRange(min: number, max: number): string {
  return min === max
    ? t('help.shipping.days', { count: max })
    : t('help.shipping.dayRange', { min, max });
}

export function ShippingAndReturnsScreen() {
  const title = t('help.shipping.title');
  return (
    <ShopPage
      title={title}
      skeleton={
        <PageSkeleton title={title}>
          <RowGroupSkeleton rowCount={4} subtitleLineCount={0} />
          <ParagraphSkeleton />
        </PageSkeleton>
      }
    >
      {(shop) => (
        <>
          <RowGroup>
            <ListRow
              icon={Truck}
              title={t('help.shipping.cost')}
              value={shop.shippingCents ? formatCents(shop.shippingCents) : t('help.shipping.free')}
            />
            <ListRow
              icon={Package}
              title={t('help.shipping.dispatch')}
              value={formatDayRange(shop.dispatchMinDays, shop.dispatchMaxDays)}
            />
            <ListRow
              icon={Clock}
              title={t('help.shipping.transit')}
              value={formatDayRange(shop.transitMinDays, shop.transitMaxDays)}
            />
            {shop.returnWindowDays > 0 && (
              <ListRow
                icon={Undo2}
                title={t('help.shipping.returnWindow')}
                value={t('help.shipping.days', { count: shop.returnWindowDays })}
              />
            )}
          </RowGroup>
          <PolicyText title={t('help.shipping.shippingHeading')} text={shop.shippingPolicy} />
          <PolicyText title={t('help.shipping.returnsHeading')} text={shop.returnsPolicy} />
        </>
      )}
    </ShopPage>
  );
}
