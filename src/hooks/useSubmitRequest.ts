import { useCallback } from 'react';

import { isConnectionError, type RequestError } from '@/services/api/errors';

import { useFeedback } from './useFeedback';

/**
 * Returns a function that sends a request the shopper submitted. On a connection error it shows
 * Retry above the form, which keeps its input, and repeats `sendRequest` on each tap. It resolves
 * with the first other result, or with the connection error when the shopper goes back.
 */
export function useSubmitRequest() {
  const { setRetryPrompt } = useFeedback();

  return useCallback(
    async <Result extends { data?: unknown; error?: RequestError }>(
      sendRequest: () => PromiseLike<Result>,
    ): Promise<Result> => {
      const promptForRetry = (error: RequestError) =>
        new Promise<boolean>((resolve) => {
          const prompt = {
            error,
            retrying: false,
            onRetry() {
              setRetryPrompt({ ...prompt, retrying: true });
              resolve(true);
            },
            onBack: () => resolve(false),
          };
          setRetryPrompt(prompt);
        });

      let result = await sendRequest();
      if (!isConnectionError(result.error)) return result;
      try {
        while (result.error && isConnectionError(result.error)) {
          if (!(await promptForRetry(result.error))) break;
          result = await sendRequest();
        }
        return result;
      } finally {
        setRetryPrompt(null);
      }
    },
    [setRetryPrompt],
  );
}
