import { Notice } from '@/components/common/Notice';
import { useCancelDeletion } from '@/hooks/account/useAccountDeletion';
import { t } from '@/i18n';
import { formatDate } from '@/utils/dates';

export function PendingDeletionNotice({ deletionScheduledAt }: { deletionScheduledAt: string }) {
  const { cancelDeletion } = useCancelDeletion();
  return (
    <Notice
      tone="warning"
      message={t('deletion.pendingMessage', { date: formatDate(deletionScheduledAt) })}
      actionLabel={t('deletion.keep')}
      onActionPress={cancelDeletion}
    />
  );
}
