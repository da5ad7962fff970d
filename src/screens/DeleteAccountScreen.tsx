import { DeletionRequest } from '@/components/account/DeletionRequest';
import { RequireSignIn } from '@/components/account/RequireSignIn';
import { PageSkeleton } from '@/components/account/skeletons/PageSkeleton';
import { ParagraphSkeleton } from '@/components/account/skeletons/ParagraphSkeleton';
import { RowGroupSkeleton } from '@/components/account/skeletons/RowGroupSkeleton';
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
        skeleton={
          <PageSkeleton hasBottomBar title={title}>
            <ParagraphSkeleton />
            <RowGroupSkeleton rowCount={2} />
          </PageSkeleton>
        }
      >
        {(summary) => <DeletionRequest summary={summary} />}
      </QueryBoundary>
    </RequireSignIn>
  );
}
