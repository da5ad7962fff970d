import { StackActions, useNavigation } from '@react-navigation/native';

import { useExclusiveAction } from '@/hooks/common/useExclusiveAction';
import { useSubmitAction } from '@/hooks/common/useSubmitAction';
import { useToast } from '@/hooks/common/useToast';
import { t } from '@/i18n';
import {
  useCancelAccountDeletionMutation,
  useGetDeletionSummaryQuery,
  useRequestAccountDeletionMutation,
} from '@/services/api/generatedApi';
import { useAppDispatch } from '@/store/hooks';
import { clearCustomerData } from '@/store/sessionThunks';

import { useSession } from './useSession';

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
  const submitAction = useSubmitAction();
  const [requestAccountDeletion] = useRequestAccountDeletionMutation();

  async function sendRequest() {
    const result = await requestAccountDeletion();
    if (result.data) {
      navigation.dispatch(StackActions.replace('DeletionScheduled', result.data));
      dispatch(clearCustomerData());
    }
    return result;
  }

  const [requestDeletion, isRequesting] = useExclusiveAction(() => submitAction(sendRequest));
  return { requestDeletion, isRequesting };
}

export function useCancelDeletion() {
  const showToast = useToast();
  const submitAction = useSubmitAction();
  const [cancelAccountDeletion] = useCancelAccountDeletionMutation();

  /** Resolves with whether the deletion was cancelled. */
  const [cancelDeletion, isCancelling] = useExclusiveAction(async () => {
    const isCancelled = await submitAction(() => cancelAccountDeletion());
    if (isCancelled) showToast({ message: t('deletion.cancelled') });
    return isCancelled;
  });

  return { cancelDeletion, isCancelling };
}
