import { appStarted } from './appActions';
import type { AppThunk } from './types';

/** Runs after rehydration. The splash screen stays until it resolves. */
export const startApp = (): AppThunk<Promise<void>> => async (dispatch) => {
  dispatch(appStarted());
};
