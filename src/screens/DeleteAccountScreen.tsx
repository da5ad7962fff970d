import { CardListSkeleton } from '@/components/account/CardListSkeleton';
import { DeletionRequest } from '@/components/account/DeletionRequest';
import { RequireSignIn } from '@/components/account/RequireSignIn';
import { QueryBoundary } from '@/components/common/QueryBoundary';
import { useDeletionSummary } from '@/hooks/account/useAccountDeletion';
import { t } from '@/i18n';

export function DeleteAccountScreen() {
  const summaryQuery = useDeletionSummary();
  const title = t('deletion.title');
  return (
    <RequireSignIn title={title}>
      <QueryBoundary
        query={summaryQuery}
        skeleton={<CardListSkeleton title={title} heights={[180, 156]} />}
      >
        {(summary) => <DeletionRequest summary={summary} />}
      </QueryBoundary>
    </RequireSignIn>
  );
}
