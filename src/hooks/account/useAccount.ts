import { useSubmitAction } from '@/hooks/common/useSubmitAction';
import { accountApi } from '@/services/api/accountApi';
import type { AccountUpdate } from '@/services/api/generatedApi';

import { useSession } from './useSession';

export function useAccount() {
  const { isSignedIn } = useSession();
  return accountApi.useGetAccountQuery(undefined, { skip: !isSignedIn });
}

/** Returns a function that resolves with whether the change was saved. */
export function useUpdateAccount() {
  const [updateAccount] = accountApi.useUpdateAccountMutation();
  const submitAction = useSubmitAction();
  return (accountUpdate: AccountUpdate) => submitAction(() => updateAccount({ accountUpdate }));
}
