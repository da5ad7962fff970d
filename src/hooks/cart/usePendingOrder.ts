import { skipToken } from '@reduxjs/toolkit/query';

import { useGetOrderQuery } from '@/services/api/generatedApi';
import { selectIsPaymentPageOpen, selectPendingOrderId } from '@/store/checkoutSlice';
import { useAppSelector } from '@/store/hooks';
import { selectIsSignedIn } from '@/store/sessionSlice';

const PAYMENT_POLL_INTERVAL_MS = 2_000;

/** The order whose payment page this device opened last, until it is paid or cancelled. */
export function usePendingOrder() {
  const orderId = useAppSelector(selectPendingOrderId);
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const isPaymentPageOpen = useAppSelector(selectIsPaymentPageOpen);

  return useGetOrderQuery(orderId && isSignedIn ? { orderId } : skipToken, {
    // The hosted checkout never redirects to the app, so only the order shows that it finished.
    pollingInterval: isPaymentPageOpen ? PAYMENT_POLL_INTERVAL_MS : 0,
    refetchOnFocus: true,
    refetchOnMountOrArgChange: true,
  });
}
