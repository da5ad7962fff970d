import {
  getErrorMessage,
  getErrorStatus,
  isConnectionError,
  type RequestError,
} from '@/services/api/errors';

import { useSubmitRequest } from './useSubmitRequest';
import { useToast } from './useToast';

const UNAUTHORIZED = 401;

/** Like `useSubmitRequest`, for a request with no field to blame: a refusal becomes a toast. */
export function useSubmitAction() {
  const submitRequest = useSubmitRequest();
  const showToast = useToast();

  /** Resolves with whether the request succeeded. */
  return async function submitAction(
    sendRequest: () => PromiseLike<{ data?: unknown; error?: RequestError }>,
  ): Promise<boolean> {
    const { error } = await submitRequest(sendRequest);
    // Retry has already explained a connection error, and the sign-in screen explains a 401.
    if (error && !isConnectionError(error) && getErrorStatus(error) !== UNAUTHORIZED) {
      showToast({ message: getErrorMessage(error) });
    }
    return !error;
  };
}
