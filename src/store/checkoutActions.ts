import { FLUSH } from 'redux-persist';

import { api } from '@/services/api/generatedApi';

import { paymentPageClosed, paymentPageOpened } from './checkoutSlice';
import type { AppDispatch, AppThunk } from './types';

/** redux-persist writes on a timer, and Android stops timers once the browser covers the app. */
const flushPersistedState = (): AppThunk<Promise<unknown>> => (dispatch) => {
  const writes: unknown[] = [];
  dispatch({ type: FLUSH, result: (write: unknown) => writes.push(write) });
  return Promise.all(writes);
};

/** Resolves when the shopper is back in the app. Rejects when the browser cannot open. */
export const showPaymentPage =
  (orderId: string, checkoutUrl: string): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { services }) => {
    dispatch(paymentPageOpened({ orderId }));
    try {
      await dispatch(flushPersistedState());
      await services.checkoutBrowser.open(checkoutUrl);
    } finally {
      dispatch(paymentPageClosed());
    }
  };

/** Waits for a running poll first, because its answer may predate the payment. */
export const refetchOrder = (orderId: string) => async (dispatch: AppDispatch) => {
  await dispatch(api.util.getRunningQueryThunk('getOrder', { orderId }));
  return dispatch(
    api.endpoints.getOrder.initiate({ orderId }, { subscribe: false, forceRefetch: true }),
  );
};
