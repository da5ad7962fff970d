import { useSubmitRequest } from '@/hooks/common/useSubmitRequest';
import { useToast } from '@/hooks/common/useToast';
import { t } from '@/i18n';
import { refetchOrder, showPaymentPage } from '@/store/checkoutActions';
import { useAppDispatch } from '@/store/hooks';

/**
 * Returns a function that shows an order's payment page and fetches the order once the page has
 * closed. `usePaymentWatcher` reacts to the order's status.
 */
export function usePayOrder() {
  const dispatch = useAppDispatch();
  const submitRequest = useSubmitRequest();
  const showToast = useToast();

  return async function payOrder(orderId: string, checkoutUrl: string): Promise<void> {
    try {
      await dispatch(showPaymentPage(orderId, checkoutUrl));
    } catch {
      showToast({ message: t('cart.checkout.browserFailed') });
      return;
    }
    await submitRequest(() => dispatch(refetchOrder(orderId)));
  };
}
