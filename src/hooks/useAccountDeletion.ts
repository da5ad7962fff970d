import { StackActions, useNavigation } from '@react-navigation/native';

import { t } from '@/i18n';
import {
  useCancelAccountDeletionMutation,
  useGetDeletionSummaryQuery,
  useRequestAccountDeletionMutation,
} from '@/services/api/generatedApi';
import { useAppDispatch } from '@/store/hooks';
import { clearCustomerData } from '@/store/sessionThunks';

import { useSession } from './useSession';
import { useSubmitAction } from './useSubmitAction';
import { useToast } from './useToast';

export function useDeletionSummary() {
  const { isSignedIn } = useSession();
  return useGetDeletionSummaryQuery(undefined, {
    skip: !isSignedIn,
    refetchOnMountOrArgChange: true,
  });
}

export function useRequestDeletion() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { submitAction, isSubmitting } = useSubmitAction();
  const [requestAccountDeletion] = useRequestAccountDeletionMutation();

  async function sendRequest() {
    const result = await requestAccountDeletion();
    if (result.data) {
      navigation.dispatch(StackActions.replace('DeletionScheduled', result.data));
      dispatch(clearCustomerData());
    }
    return result;
  }

  return { requestDeletion: () => submitAction(sendRequest), isRequesting: isSubmitting };
}

export function useCancelDeletion() {
  const showToast = useToast();
  const { submitAction, isSubmitting } = useSubmitAction();
  const [cancelAccountDeletion] = useCancelAccountDeletionMutation();

  /** Resolves with whether the deletion was cancelled. */
  async function cancelDeletion(): Promise<boolean> {
    const isCancelled = await submitAction(() => cancelAccountDeletion());
    if (isCancelled) showToast({ message: t('deletion.cancelled') });
    return isCancelled;
  }

  return { cancelDeletion, isCancelling: isSubmitting };
}
