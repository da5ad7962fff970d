import { useRef, useState } from 'react';

/**
 * Wraps an asynchronous action so that a second tap is ignored, even before the next render. The
 * ignored call resolves with undefined.
 */
export function useExclusiveAction<Arguments extends unknown[], Result>(
  action: (...actionArguments: Arguments) => Promise<Result>,
) {
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function runAction(...actionArguments: Arguments): Promise<Result | undefined> {
    if (isRunningRef.current) return undefined;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      return await action(...actionArguments);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return [runAction, isRunning] as const;
}
