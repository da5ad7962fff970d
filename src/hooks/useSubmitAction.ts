import { useState } from 'react';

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
  const [isSubmitting, setIsSubmitting] = useState(false);

  /** Resolves with whether the request succeeded. */
  async function submitAction(
    sendRequest: () => PromiseLike<{ data?: unknown; error?: RequestError }>,
  ): Promise<boolean> {
    setIsSubmitting(true);
    const { error } = await submitRequest(sendRequest);
    setIsSubmitting(false);
    // Retry has already explained a connection error, and the sign-in screen explains a 401.
    if (error && !isConnectionError(error) && getErrorStatus(error) !== UNAUTHORIZED) {
      showToast({ message: getErrorMessage(error) });
    }
    return !error;
  }

  return { submitAction, isSubmitting };
}
