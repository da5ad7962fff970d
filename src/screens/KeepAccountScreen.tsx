import { Button } from '@/components/common/Button';
import { EmptyView } from '@/components/common/EmptyView';
import { Screen } from '@/components/common/Screen';
import { useCancelDeletion } from '@/hooks/account/useAccountDeletion';
import { useSignOut } from '@/hooks/account/useSignOut';
import { useGoBack } from '@/hooks/common/useGoBack';
import { t } from '@/i18n';
import type { RootStackScreenProps } from '@/navigation/types';
import { formatDate } from '@/utils/dates';

/** Follows a sign-in to an account whose deletion is scheduled. */
export function KeepAccountScreen({ route }: RootStackScreenProps<'KeepAccount'>) {
  const goBack = useGoBack();
  const { cancelDeletion, isCancelling } = useCancelDeletion();
  const { signOut, isSigningOut } = useSignOut();
  const date = formatDate(route.params.deletionScheduledAt);

  async function submitAndClose(submitChoice: () => Promise<boolean | undefined>): Promise<void> {
    if (await submitChoice()) goBack();
  }

  return (
    <Screen
      bottomBar={
        <>
          <Button
            label={t('deletion.keep')}
            loading={isCancelling}
            disabled={isSigningOut}
            onPress={() => submitAndClose(cancelDeletion)}
          />
          <Button
            variant="ghost"
            label={t('deletion.continue')}
            loading={isSigningOut}
            disabled={isCancelling}
            onPress={() => submitAndClose(signOut)}
          />
        </>
      }
    >
      <EmptyView
        illustration="loom"
        title={t('deletion.pendingTitle')}
        message={t('deletion.pendingMessage', { date })}
      />
    </Screen>
  );
}
