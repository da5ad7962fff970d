import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';

import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';
import { StackHeader } from '@/components/common/StackHeader';
import { useSession } from '@/hooks/account/useSession';
import { t } from '@/i18n';

interface RequireSignInProps extends PropsWithChildren {
  title: string;
}

/** Shows a guest a sign-in page in place of a private screen. */
export function RequireSignIn({ title, children }: RequireSignInProps) {
  const navigation = useNavigation();
  const { isSignedIn } = useSession();
  if (isSignedIn) return children;
  return (
    <Screen header={<StackHeader title={title} />}>
      <EmptyState
        illustration="loom"
        title={t('signIn.requiredTitle')}
        message={t('signIn.requiredMessage')}
        actionLabel={t('signIn.action')}
        onActionPress={() => navigation.navigate('SignIn')}
      />
    </Screen>
  );
}
