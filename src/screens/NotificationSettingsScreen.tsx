import { NotificationSwitches } from '@/components/account/NotificationSwitches';
import { RequireSignIn } from '@/components/account/RequireSignIn';
import { LineSkeleton } from '@/components/account/skeletons/LineSkeleton';
import { PageSkeleton } from '@/components/account/skeletons/PageSkeleton';
import { RowGroupSkeleton } from '@/components/account/skeletons/RowGroupSkeleton';
import { QueryBoundary } from '@/components/common/QueryBoundary';
import { Screen } from '@/components/common/Screen';
import { StackHeader } from '@/components/common/StackHeader';
import { Text } from '@/components/common/Text';
import { useAccount } from '@/hooks/account/useAccount';
import { t } from '@/i18n';

export function NotificationSettingsScreen() {
  const accountQuery = useAccount();
  const title = t('notifications.title');
  return (
    <RequireSignIn title={title}>
      <QueryBoundary
        query={accountQuery}
        skeleton={
          <PageSkeleton title={title}>
            <LineSkeleton width="90%" />
            <RowGroupSkeleton rowCount={2} />
          </PageSkeleton>
        }
      >
        {(account) => (
          <Screen header={<StackHeader title={title} />}>
            <Text color="foregroundMuted">{t('notifications.introduction')}</Text>
            <NotificationSwitches account={account} />
            <Text variant="caption" color="foregroundMuted">
              {t('notifications.emailNote', { email: account.email })}
            </Text>
          </Screen>
        )}
      </QueryBoundary>
    </RequireSignIn>
  );
}
