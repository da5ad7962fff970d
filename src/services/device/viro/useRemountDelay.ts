import { useEffect, useState } from 'react';

export const REMOUNT_DELAY_MS = 700;

let lastUnmountTimeMs = 0;

/**
 * Returns false until the previous navigator has had time to shut down. Viro 3.0.1 crashes on
 * Android when a navigator is created before the previous one is destroyed.
 */
export function useRemountDelay(): boolean {
  const [canMount, setCanMount] = useState(false);

  useEffect(() => {
    const remainingMs = Math.max(0, lastUnmountTimeMs + REMOUNT_DELAY_MS - Date.now());
    const timer = setTimeout(() => setCanMount(true), Math.min(remainingMs, REMOUNT_DELAY_MS));
    return () => {
      clearTimeout(timer);
      lastUnmountTimeMs = Date.now();
    };
  }, []);

  return canMount;
}
