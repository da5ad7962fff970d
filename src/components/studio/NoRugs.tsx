import { EmptyState } from '@/components/common/EmptyState';
import { t } from '@/i18n';

export function NoRugs() {
  return (
    <EmptyState
      illustration="loom"
      title={t('studio.matches.noRugsTitle')}
      message={t('studio.matches.noRugsMessage')}
    />
  );
}
