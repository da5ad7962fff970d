import { EmptyView } from '@/components/common/EmptyView';
import { Screen } from '@/components/common/Screen';
import { StackHeader } from '@/components/common/StackHeader';
import { useOpenTab } from '@/hooks/common/useOpenTab';
import { t } from '@/i18n';

export function RugUnavailable() {
  const openTab = useOpenTab();

  return (
    <Screen header={<StackHeader />}>
      <EmptyView
        illustration="rolledRug"
        title={t('preview.unavailable.title')}
        message={t('preview.unavailable.message')}
        actionLabel={t('preview.unavailable.browse')}
        onActionPress={() => openTab('Search', { query: '' })}
      />
    </Screen>
  );
}
