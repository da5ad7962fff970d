import { EmptyView } from '@/components/common/EmptyView';
import { useOpenTab } from '@/hooks/common/useOpenTab';
import { t } from '@/i18n';

export function EmptyOrderList() {
  const openTab = useOpenTab();
  return (
    <EmptyView
      illustration="loom"
      title={t('orders.empty.title')}
      message={t('orders.empty.message')}
      actionLabel={t('orders.empty.action')}
      onActionPress={() => openTab('Search', { query: '' })}
    />
  );
}
