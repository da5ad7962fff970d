import { api, type SignInResult } from '@/services/api/generatedApi';
import { loadSession } from '@/services/sessionStorage';

import { customerDataCleared, selectIsSignedIn, sessionRestored, signedIn } from './sessionSlice';
import type { AppThunk } from './types';

export const restoreSession =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { services }) => {
    const session = await loadSession(services.secureStorage);
    if (session) dispatch(sessionRestored(session));
  };

export const clearCustomerData = (): AppThunk => (dispatch) => {
  dispatch(customerDataCleared());
  // The whole cache goes, so that no private endpoint can be overlooked.
  dispatch(api.util.resetApiState());
};

export const startSession =
  (result: SignInResult): AppThunk =>
  (dispatch, getState) => {
    const previousUser = getState().session.user;
    if (previousUser && previousUser.id !== result.user.id) dispatch(clearCustomerData());
    dispatch(signedIn(result));
  };

/** A failure is left for the next attempt, when the app returns to the foreground. */
export const registerPushDevice =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { services: { push } }) => {
    try {
      if (!selectIsSignedIn(getState()) || (await push.getPermission()) !== 'granted') return;
      const pushTokenRequest = { token: await push.getToken() };
      await dispatch(
        api.endpoints.registerPushToken.initiate({ pushTokenRequest }, { track: false }),
      );
    } catch (error) {
      console.warn('Getting the push token failed', error);
    }
  };
