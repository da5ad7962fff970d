import { useNavigation } from '@react-navigation/native';

import { useSubmitRequest } from '@/hooks/common/useSubmitRequest';
import { useToast } from '@/hooks/common/useToast';
import { t } from '@/i18n';
import { getErrorCode, getErrorDetails, type RequestError } from '@/services/api/errors';
import { pendingOrderChanged } from '@/store/checkoutSlice';
import { useAppDispatch } from '@/store/hooks';
import type { SyncResult } from '@/store/syncedList/createListSync';

/** Returns a function that tells the shopper why `POST /checkout` was refused, and what to do. */
export function useCheckoutRefusalHandler(refreshCart: () => Promise<SyncResult>) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const submitRequest = useSubmitRequest();
  const showToast = useToast();

  return async function handleRefusal(error: RequestError): Promise<void> {
    const orderId = String(getErrorDetails(error).orderId);

    switch (getErrorCode(error)) {
      case 'cart_changed':
        await submitRequest(refreshCart);
        showToast({ message: t('cart.checkout.reviewCart') });
        break;
      case 'order_already_paid':
        // `usePaymentWatcher` fetches the order and opens the success screen.
        dispatch(pendingOrderChanged({ orderId }));
        break;
      case 'payment_in_progress':
        dispatch(pendingOrderChanged({ orderId }));
        showToast({
          message: t('cart.checkout.paymentInProgress'),
          actionLabel: t('orders.success.viewOrder'),
          onActionPress: () => navigation.navigate('OrderDetail', { orderId }),
        });
        break;
      case 'address_rejected':
        showToast({
          message: t('cart.checkout.addressRejected'),
          actionLabel: t('cart.checkout.editAddress'),
          onActionPress: () => navigation.navigate('Addresses'),
        });
        break;
      case 'checkout_rejected':
        showToast({
          message: t('cart.checkout.rejected'),
          actionLabel: t('cart.checkout.contact'),
          onActionPress: () => navigation.navigate('Contact'),
        });
        break;
      default:
        showToast({ message: t('cart.checkout.failed') });
    }
  };
}
