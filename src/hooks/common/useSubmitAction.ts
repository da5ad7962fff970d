import { getErrorMessage, isRefusal, type RequestError } from '@/services/api/errors';

import { useSubmitRequest } from './useSubmitRequest';
import { useToast } from './useToast';

/** Like `useSubmitRequest`, for a request with no field to blame: a refusal becomes a toast. */
export function useSubmitAction() {
  const submitRequest = useSubmitRequest();
  const showToast = useToast();

  /** Resolves with whether the request succeeded. */
  return async function submitAction(
    sendRequest: () => PromiseLike<{ data?: unknown; error?: RequestError }>,
  ): Promise<boolean> {
    const { error } = await submitRequest(sendRequest);
    if (error && isRefusal(error)) showToast({ message: getErrorMessage(error) });
    return !error;
  };
}
