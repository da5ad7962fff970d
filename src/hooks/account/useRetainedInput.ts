import { createContext, useContext, useEffect, useEffectEvent } from 'react';

import { useSessionExpiry } from './useSessionExpiry';

type RetainedInputState = [input: unknown, setInput: (input: unknown) => void];

/** Provided by `RequireSignIn`. It holds the input of one form, or null. */
export const RetainedInputContext = createContext<RetainedInputState | null>(null);

/**
 * An expired session unmounts a private form. This keeps `unsavedInput` in memory, and passes it
 * to `restoreInput` once the same customer has signed in again. Null means nothing is unsaved.
 */
export function useRetainedInput<Input>(
  unsavedInput: Input | null,
  restoreInput: (input: Input) => unknown,
): void {
  const state = useContext(RetainedInputContext);
  if (!state) throw new Error('useRetainedInput must be called inside RequireSignIn');
  const [retainedInput, setRetainedInput] = state;
  const handleRestore = useEffectEvent(restoreInput);

  useSessionExpiry(() => setRetainedInput(unsavedInput));

  useEffect(() => {
    if (retainedInput === null) return;
    handleRestore(retainedInput as Input);
    setRetainedInput(null);
  }, [retainedInput, setRetainedInput]);
}
