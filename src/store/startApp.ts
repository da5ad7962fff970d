import { appStarted } from './appActions';
import { restoreSession } from './sessionThunks';
import type { AppThunk } from './types';

/** Runs after rehydration. The splash screen stays until it resolves. */
export const startApp = (): AppThunk<Promise<void>> => async (dispatch) => {
  await dispatch(restoreSession());
  dispatch(appStarted());
};
