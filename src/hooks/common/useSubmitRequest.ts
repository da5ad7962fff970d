import { useCallback } from 'react';

import { isConnectionError, type RequestError } from '@/services/api/errors';

import { useFeedback, type RetryPrompt } from './useFeedback';

/**
 * Returns a function that sends a request the shopper submitted. On a connection error it shows
 * Retry above the form, which keeps its input, and repeats `sendRequest` on each tap. It resolves
 * with the first other result, or with the connection error when the shopper goes back.
 */
export function useSubmitRequest() {
  const { addRetryPrompt } = useFeedback();

  return useCallback(
    async <Result extends { data?: unknown; error?: RequestError }>(
      sendRequest: () => PromiseLike<Result>,
    ): Promise<Result> => {
      let removePrompt: (() => void) | undefined;
      const replacePrompt = (prompt: RetryPrompt) => {
        removePrompt?.();
        removePrompt = addRetryPrompt(prompt);
      };
      const promptForRetry = (error: RequestError) =>
        new Promise<boolean>((resolve) => {
          replacePrompt({ error, onRetry: () => resolve(true), onBack: () => resolve(false) });
        });

      try {
        let result = await sendRequest();
        while (result.error && isConnectionError(result.error)) {
          if (!(await promptForRetry(result.error))) break;
          replacePrompt({ error: result.error, retrying: true, onBack: () => removePrompt?.() });
          result = await sendRequest();
        }
        return result;
      } finally {
        removePrompt?.();
      }
    },
    [addRetryPrompt],
  );
}
