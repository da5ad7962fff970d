import { EmptyView } from '@/components/common/EmptyView';
import { Screen } from '@/components/common/Screen';
import { StackHeader } from '@/components/common/StackHeader';
import { useOpenTab } from '@/hooks/common/useOpenTab';
import { t } from '@/i18n';

export function RugNotFound() {
  const openTab = useOpenTab();
  return (
    <Screen header={<StackHeader />}>
      <EmptyView
        illustration="rolledRug"
        title={t('product.notFound.title')}
        message={t('product.notFound.message')}
        actionLabel={t('product.browse')}
        onActionPress={() => openTab('Search', { query: '' })}
      />
    </Screen>
  );
}
