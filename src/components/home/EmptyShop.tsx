import { CartButton } from '@/components/cart/CartButton';
import { EmptyView } from '@/components/common/EmptyView';
import { Screen } from '@/components/common/Screen';
import { TabHeader } from '@/components/common/TabHeader';
import { t } from '@/i18n';

export function EmptyShop({ onRefresh }: { onRefresh: () => void }) {
  return (
    <Screen header={<TabHeader title={t('common.appName')} right={<CartButton />} />}>
      <EmptyView
        illustration="loom"
        title={t('home.emptyTitle')}
        message={t('home.emptyMessage')}
        actionLabel={t('home.refresh')}
        onActionPress={onRefresh}
      />
    </Screen>
  );
}
