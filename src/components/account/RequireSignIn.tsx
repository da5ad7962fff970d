import { useNavigation } from '@react-navigation/native';
import { useState, type PropsWithChildren } from 'react';

import { DiscardChangesDialog } from '@/components/common/DiscardChangesDialog';
import { EmptyView } from '@/components/common/EmptyView';
import { Screen } from '@/components/common/Screen';
import { StackHeader } from '@/components/common/StackHeader';
import { RetainedInputContext } from '@/hooks/account/useRetainedInput';
import { useSession } from '@/hooks/account/useSession';
import { t } from '@/i18n';
import { useAppSelector } from '@/store/hooks';
import { selectLastUserId } from '@/store/sessionSlice';

interface RequireSignInProps extends PropsWithChildren {
  title: string;
}

/** Shows a guest a sign-in page instead of a private screen. */
export function RequireSignIn(props: RequireSignInProps) {
  const lastUserId = useAppSelector(selectLastUserId);
  // The key discards the retained input when another customer signs in.
  return <SessionBoundary key={lastUserId} {...props} />;
}

function SessionBoundary({ title, children }: RequireSignInProps) {
  const navigation = useNavigation();
  const { isSignedIn } = useSession();
  const [retainedInput, setRetainedInput] = useState<unknown>(null);
  const hasRetainedInput = retainedInput !== null;

  if (isSignedIn) {
    return (
      <RetainedInputContext value={[retainedInput, setRetainedInput]}>
        {children}
      </RetainedInputContext>
    );
  }
  return (
    <Screen header={<StackHeader title={title} />}>
      <EmptyView
        illustration="loom"
        title={t('signIn.requiredTitle')}
        message={hasRetainedInput ? t('signIn.inputRetained') : t('signIn.requiredMessage')}
        actionLabel={t('signIn.action')}
        onActionPress={() => navigation.navigate('SignIn')}
      />
      <DiscardChangesDialog hasUnsavedChanges={hasRetainedInput} />
    </Screen>
  );
}
