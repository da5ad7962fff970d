import { DeletionRequest } from '@/components/account/DeletionRequest';
import { RequireSignIn } from '@/components/account/RequireSignIn';
import { DeletionRequestSkeleton } from '@/components/account/skeletons/DeletionRequestSkeleton';
import { QueryBoundary } from '@/components/common/QueryBoundary';
import { useDeletionSummary } from '@/hooks/account/useAccountDeletion';
import { t } from '@/i18n';

export function DeleteAccountScreen() {
  const summaryQuery = useDeletionSummary();
  return (
    <RequireSignIn title={t('deletion.title')}>
      <QueryBoundary query={summaryQuery} skeleton={<DeletionRequestSkeleton />}>
        {(summary) => <DeletionRequest summary={summary} />}
      </QueryBoundary>
    </RequireSignIn>
  );
}
