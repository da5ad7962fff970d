import { isAnyOf } from '@reduxjs/toolkit';

import { baseApi } from '@/services/api/baseApi';
import { sessionExpired } from '@/services/api/sessionExpired';
import { saveSession } from '@/services/sessionStorage';
import { createSerialQueue } from '@/utils/serialQueue';

import { appStarted } from './appActions';
import { customerDataCleared, signedIn } from './sessionSlice';
import { registerPushDevice } from './sessionThunks';
import type { AppStartListening } from './types';

export function addSessionListeners(startListening: AppStartListening): void {
  // A change of customer deletes and then writes, and the writes must land in that order.
  const enqueueWrite = createSerialQueue();

  startListening({
    matcher: isAnyOf(signedIn, sessionExpired, customerDataCleared),
    effect(_action, { getState, extra }) {
      const { token, user } = getState().session;
      return enqueueWrite(() => saveSession(extra.services.secureStorage, user && { token, user }));
    },
  });

  const { onFocus, onOnline } = baseApi.internalActions;
  startListening({
    matcher: isAnyOf(appStarted, signedIn, onFocus, onOnline),
    effect: (_action, { dispatch }) => dispatch(registerPushDevice()),
  });
}
