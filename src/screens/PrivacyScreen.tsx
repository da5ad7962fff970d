import Camera from 'lucide-react-native/icons/camera';
import Eraser from 'lucide-react-native/icons/eraser';
import Lock from 'lucide-react-native/icons/lock';

import { PolicyText } from '@/components/account/PolicyText';
import { RowGroup } from '@/components/account/RowGroup';
import { ShopPage } from '@/components/account/ShopPage';
import { PageSkeleton } from '@/components/account/skeletons/PageSkeleton';
import { ParagraphSkeleton } from '@/components/account/skeletons/ParagraphSkeleton';
import { RowGroupSkeleton } from '@/components/account/skeletons/RowGroupSkeleton';
import { ListRow } from '@/components/common/ListRow';
import { t } from '@/i18n';

export function PrivacyScreen() {
  const title = t('help.privacy.title');
  return (
    <ShopPage
      title={title}
      skeleton={
        <PageSkeleton title={title}>
          <RowGroupSkeleton rowCount={3} subtitleLineCount={2} />
          <ParagraphSkeleton />
        </PageSkeleton>
      }
    >
      {(shop) => (
        <>
          <RowGroup>
            <ListRow
              icon={Camera}
              title={t('help.privacy.photosTitle')}
              subtitle={t('help.privacy.photosMessage')}
            />
            <ListRow
              icon={Lock}
              title={t('help.privacy.paymentTitle')}
              subtitle={t('help.privacy.paymentMessage')}
            />
            <ListRow
              icon={Eraser}
              title={t('help.privacy.deletionTitle')}
              subtitle={t('help.privacy.deletionMessage')}
            />
          </RowGroup>
          <PolicyText title={t('help.privacy.policyHeading')} text={shop.privacyPolicy} />
        </>
      )}
    </ShopPage>
  );
}
