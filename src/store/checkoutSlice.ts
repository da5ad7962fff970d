import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { boolean, object, string } from 'yup';

import { appStarted } from './appActions';
import { customerDataCleared } from './sessionSlice';

interface CheckoutState {
  /** Persisted, so that a payment is noticed after the app was killed behind the payment page. */
  pendingOrderId: string | null;
  isPaymentPageOpen: boolean;
}

export const checkoutSchema = object({
  pendingOrderId: string().nullable().defined(),
  isPaymentPageOpen: boolean().required(),
});

const initialState: CheckoutState = { pendingOrderId: null, isPaymentPageOpen: false };

function closePaymentPage(state: CheckoutState): void {
  state.isPaymentPageOpen = false;
}

export const checkoutSlice = createSlice({
  name: 'checkout',
  initialState,
  reducers: {
    paymentPageOpened: (_state, action: PayloadAction<{ orderId: string }>) => ({
      pendingOrderId: action.payload.orderId,
      isPaymentPageOpen: true,
    }),
    paymentPageClosed: closePaymentPage,
    pendingOrderChanged(state, action: PayloadAction<{ orderId: string | null }>) {
      state.pendingOrderId = action.payload.orderId;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(appStarted, closePaymentPage).addCase(customerDataCleared, () => initialState),
  selectors: {
    selectPendingOrderId: (state) => state.pendingOrderId,
    selectIsPaymentPageOpen: (state) => state.isPaymentPageOpen,
  },
});

export const { paymentPageOpened, paymentPageClosed, pendingOrderChanged } = checkoutSlice.actions;
export const { selectPendingOrderId, selectIsPaymentPageOpen } = checkoutSlice.selectors;
