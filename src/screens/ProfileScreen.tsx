import { ProfileForm } from '@/components/account/ProfileForm';
import { RequireSignIn } from '@/components/account/RequireSignIn';
import { FieldSkeleton } from '@/components/account/skeletons/FieldSkeleton';
import { PageSkeleton } from '@/components/account/skeletons/PageSkeleton';
import { RowGroupSkeleton } from '@/components/account/skeletons/RowGroupSkeleton';
import { QueryBoundary } from '@/components/common/QueryBoundary';
import { useAccount } from '@/hooks/account/useAccount';
import { t } from '@/i18n';

export function ProfileScreen() {
  const accountQuery = useAccount();
  const title = t('account.profile.title');
  return (
    <RequireSignIn title={title}>
      <QueryBoundary
        query={accountQuery}
        skeleton={
          <PageSkeleton hasBottomBar title={title}>
            <FieldSkeleton hasHint />
            <RowGroupSkeleton rowCount={2} />
          </PageSkeleton>
        }
      >
        {(account) => <ProfileForm account={account} />}
      </QueryBoundary>
    </RequireSignIn>
  );
}
