import { useEffect, useState } from 'react';

const MS_PER_SECOND = 1000;

/** Counts down from mount. It follows the clock, because timers pause in the background. */
export function useCountdown(durationSeconds: number) {
  const [startTimeMs, setStartTimeMs] = useState(Date.now);
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);

  useEffect(() => {
    const timer = setInterval(() => {
      const elapsedSeconds = Math.round((Date.now() - startTimeMs) / MS_PER_SECOND);
      setRemainingSeconds(Math.max(durationSeconds - elapsedSeconds, 0));
      if (elapsedSeconds >= durationSeconds) clearInterval(timer);
    }, MS_PER_SECOND);
    return () => clearInterval(timer);
  }, [startTimeMs, durationSeconds]);

  function restartCountdown(): void {
    setStartTimeMs(Date.now());
    setRemainingSeconds(durationSeconds);
  }

  return { remainingSeconds, restartCountdown };
}
