import { useExclusiveAction } from '@/hooks/common/useExclusiveAction';
import { useSubmitAction } from '@/hooks/common/useSubmitAction';
import { useToast } from '@/hooks/common/useToast';
import { t } from '@/i18n';
import { useDeleteSessionMutation } from '@/services/api/generatedApi';
import { useAppDispatch, useAppStore } from '@/store/hooks';
import { selectIsSignedIn } from '@/store/sessionSlice';
import { clearCustomerData } from '@/store/sessionThunks';

/** Signing out needs the server: until it revokes the token, this device still gets pushes. */
export function useSignOut() {
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [deleteSession] = useDeleteSessionMutation();
  const submitAction = useSubmitAction();

  /** Resolves with whether the server accepted the sign-out. */
  const [signOut, isSigningOut] = useExclusiveAction(async () => {
    const isRevoked = await submitAction(() => deleteSession());
    // After a 401 the token is already invalid, and the customer still expects their data to go.
    if (isRevoked || !selectIsSignedIn(store.getState())) {
      dispatch(clearCustomerData());
      showToast({ message: t('account.signedOut') });
    }
    return isRevoked;
  });

  return { signOut, isSigningOut };
}
