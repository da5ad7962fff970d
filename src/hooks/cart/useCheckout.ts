import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';

import { useExclusiveAction } from '@/hooks/common/useExclusiveAction';
import { useSubmitRequest } from '@/hooks/common/useSubmitRequest';
import { useToast } from '@/hooks/common/useToast';
import { t } from '@/i18n';
import { getErrorStatus, isConnectionError, type RequestError } from '@/services/api/errors';
import { useCreateCheckoutMutation } from '@/services/api/generatedApi';
import { selectCartLines } from '@/store/cartSlice';
import { acknowledgeCartChanges } from '@/store/cartSync';
import { useAppStore } from '@/store/hooks';
import { selectIsSignedIn } from '@/store/sessionSlice';
import type { SyncResult } from '@/store/syncedList/createListSync';
import { haveSameCheckoutItems, toCheckoutItems, type StoredCartLine } from '@/utils/cartLines';

import { useCheckoutRefusalHandler } from './useCheckoutRefusalHandler';
import type { DeliveryAddress } from './useDeliveryAddress';
import { usePayOrder } from './usePayOrder';

interface CheckoutOptions {
  refreshCart: () => Promise<SyncResult>;
  fetchAddress: DeliveryAddress['fetchAddress'];
}

/**
 * Takes the shopper from Checkout to the payment page, through sign-in and the address form when
 * needed. It stops whenever the cart differs from the one they saw when they tapped.
 */
export function useCheckout({ refreshCart, fetchAddress }: CheckoutOptions) {
  const store = useAppStore();
  const navigation = useNavigation();
  const submitRequest = useSubmitRequest();
  const showToast = useToast();
  const payOrder = usePayOrder();
  const handleRefusal = useCheckoutRefusalHandler(refreshCart);
  const [createCheckout] = useCreateCheckoutMutation();

  const isSignedIn = () => selectIsSignedIn(store.getState());
  const getLines = () => selectCartLines(store.getState());

  /** Resolves when the shopper is back on the cart. */
  function visitScreen(name: 'SignIn' | 'AddressForm'): Promise<void> {
    return new Promise((resolve) => {
      const removeListener = navigation.addListener('focus', () => {
        removeListener();
        resolve();
      });
      navigation.navigate(name);
    });
  }

  async function requireAddress() {
    const result = await submitRequest(fetchAddress);
    if (result.data || result.error) return result;
    await visitScreen('AddressForm');
    return submitRequest(fetchAddress);
  }

  async function placeOrder(reviewedLines: StoredCartLine[]): Promise<RequestError | undefined> {
    const refresh = await submitRequest(refreshCart);
    if (refresh.error) return refresh.error;
    if (!haveSameCheckoutItems(reviewedLines, getLines())) {
      showToast({ message: t('cart.checkout.reviewCart') });
      return undefined;
    }

    const address = await requireAddress();
    if (!address.data) return address.error;

    // Retry repeats the key. A later tap gets a new one, and the server resumes the same order.
    const request = {
      'Idempotency-Key': randomUUID(),
      checkoutRequest: { addressId: address.data.id, items: toCheckoutItems(reviewedLines) },
    };
    const { data, error } = await submitRequest(() => createCheckout(request));
    if (data && navigation.isFocused()) await payOrder(data.orderId, data.checkoutUrl);
    return error;
  }

  const [startCheckout, isCheckingOut] = useExclusiveAction(async () => {
    store.dispatch(acknowledgeCartChanges());
    const reviewedLines = getLines();
    let error: RequestError | undefined;
    do {
      if (!isSignedIn()) await visitScreen('SignIn');
      if (!isSignedIn()) return;
      error = await placeOrder(reviewedLines);
    } while (getErrorStatus(error) === 401 && !isSignedIn());
    // A connection error has already been shown on the Retry screen.
    if (error && !isConnectionError(error)) await handleRefusal(error);
  });

  return { startCheckout, isCheckingOut };
}
