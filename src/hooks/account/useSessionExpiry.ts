import { addListener } from '@reduxjs/toolkit';
import { useEffect, useEffectEvent } from 'react';

import { sessionExpired } from '@/services/api/sessionExpired';
import { useAppStore } from '@/store/hooks';

/** Calls `onExpired` when the API refuses the token, before any screen renders as signed out. */
export function useSessionExpiry(onExpired: () => void): void {
  const store = useAppStore();
  const handleExpiry = useEffectEvent(onExpired);

  useEffect(() => {
    const effect = () => handleExpiry();
    const removeListener = store.dispatch(addListener({ actionCreator: sessionExpired, effect }));
    return () => removeListener();
  }, [store]);
}
