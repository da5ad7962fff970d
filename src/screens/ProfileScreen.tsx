import { CardListSkeleton } from '@/components/account/CardListSkeleton';
import { ProfileForm } from '@/components/account/ProfileForm';
import { RequireSignIn } from '@/components/account/RequireSignIn';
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
        skeleton={<CardListSkeleton title={title} heights={[100, 118]} />}
      >
        {(account) => <ProfileForm account={account} />}
      </QueryBoundary>
    </RequireSignIn>
  );
}
