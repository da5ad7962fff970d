import AsyncStorage from '@react-native-async-storage/async-storage';
import type { UnknownAction } from '@reduxjs/toolkit';
import { act, screen, waitFor } from '@testing-library/react-native';
import { openAuthSessionAsync, WebBrowserResultType } from 'expo-web-browser';

import { useSignInOnExpiry } from '@/hooks/account/useSignInOnExpiry';
import { usePaymentWatcher } from '@/hooks/cart/usePaymentWatcher';
import type { OrderStatus } from '@/services/api/generatedApi';
import type { CheckoutBrowser } from '@/services/checkoutBrowser';
import { checkoutBrowser as deviceBrowser } from '@/services/device/checkoutBrowser';
import { selectCartLines } from '@/store/cartSlice';
import { buildSignInAction } from '@/testing/accountBuilders';
import {
  buildCartLine,
  buildGuestCartActions,
  buildRunnerLine,
  mockCartLines,
} from '@/testing/cartBuilders';
import { buildShop } from '@/testing/catalogBuilders';
import { createFakeCheckoutBrowser } from '@/testing/fakes/checkoutBrowser';
import { doubleTapButton, pressButton } from '@/testing/interactions';
import { listRequests, mockApi } from '@/testing/mockApi';
import { buildOrder, CHECKOUT_URL } from '@/testing/orderBuilders';
import { renderScreen } from '@/testing/render';

import { CartScreen } from '../CartScreen';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-web-browser', () => ({
  ...jest.requireActual('expo-web-browser'),
  openAuthSessionAsync: jest.fn(),
  dismissAuthSession: jest.fn(),
}));

const ADDRESS = { ...buildOrder().address, id: '5', isDefault: true };
const CHECKOUT_RESPONSE = { orderId: '7', checkoutUrl: CHECKOUT_URL };
const GUEST_ACTIONS = buildGuestCartActions([buildCartLine()]);

let browser = createFakeCheckoutBrowser();

function CartWithAppEffects() {
  useSignInOnExpiry();
  usePaymentWatcher();
  return <CartScreen />;
}

async function renderCart(
  actions: UnknownAction[] = [buildSignInAction()],
  checkoutBrowser: CheckoutBrowser = browser,
) {
  const { store, navigationRef, unmount } = await renderScreen('Cart', CartWithAppEffects, {
    actions,
    services: { checkoutBrowser },
  });
  const waitForRoute = (name: string) =>
    waitFor(() => expect(navigationRef.getCurrentRoute()?.name).toBe(name));
  const goBack = () => act(async () => navigationRef.goBack());

  async function completeSignIn() {
    await waitForRoute('SignIn');
    await act(async () => store.dispatch(buildSignInAction('new-token')));
    await goBack();
  }

  return { store, unmount, waitForRoute, goBack, completeSignIn };
}

const waitForBrowser = (openCount = 1) =>
  waitFor(() => expect(browser.open).toHaveBeenCalledTimes(openCount));
const listCheckoutRequests = () => listRequests('post', '/checkout');
const mockAddresses = (items: unknown[]) => mockApi.onGet('/addresses').reply(200, { items });
const mockOrder = (...statuses: OrderStatus[]) =>
  mockApi.onGet('/orders/7').reply(200, buildOrder(statuses));

/** Answers the first checkout with an error and later ones with the order. */
function refuseFirstCheckout(status: number, error: object = {}, onRefuse = () => {}) {
  mockApi.onPost('/checkout').reply(() => {
    if (listCheckoutRequests().length > 1) return [200, CHECKOUT_RESPONSE];
    onRefuse();
    return [status, { error }];
  });
}

beforeEach(() => {
  browser = createFakeCheckoutBrowser();
  mockApi.onGet('/shop').reply(200, buildShop());
  mockApi.onPost('/checkout').reply(200, CHECKOUT_RESPONSE);
  mockCartLines([buildCartLine()]);
  mockAddresses([ADDRESS]);
  mockOrder();
});

describe('starting a checkout', () => {
  it('sends the prices and availability that the shopper saw, without retired lines', async () => {
    mockCartLines([buildCartLine({ isRetired: true }), buildRunnerLine({ qty: 2 })]);
    await renderCart();

    await pressButton('Checkout');

    await waitForBrowser();
    expect(JSON.parse(listCheckoutRequests()[0].data)).toEqual({
      addressId: '5',
      items: [{ variantId: '21', qty: 2, unitPriceCents: 40_100, madeToOrderQty: 2 }],
    });
  });

  it('sends one request for a double tap', async () => {
    await renderCart();

    await doubleTapButton('Checkout');

    await waitForBrowser();
    expect(listCheckoutRequests()).toHaveLength(1);
  });

  it('continues after a guest signs in', async () => {
    const { completeSignIn } = await renderCart(GUEST_ACTIONS);

    await pressButton('Checkout');
    await completeSignIn();

    await waitFor(() => expect(browser.open).toHaveBeenCalledWith(CHECKOUT_URL));
  });

  it('stops when the guest leaves sign-in', async () => {
    const { waitForRoute, goBack } = await renderCart(GUEST_ACTIONS);
    await pressButton('Checkout');
    await waitForRoute('SignIn');

    await goBack();

    await screen.findByRole('button', { name: 'Checkout', busy: false });
    expect(listCheckoutRequests()).toEqual([]);
  });

  it('stops for review when signing in adds lines from the account', async () => {
    const { completeSignIn } = await renderCart(GUEST_ACTIONS);
    await pressButton('Checkout');
    mockCartLines([buildCartLine(), buildRunnerLine()]);

    await completeSignIn();

    await screen.findByText(/We’ve updated your cart/);
    expect(listCheckoutRequests()).toEqual([]);
  });

  it('continues after the shopper adds a first address', async () => {
    mockAddresses([]);
    const { waitForRoute, goBack } = await renderCart();
    await pressButton('Checkout');
    await waitForRoute('AddressForm');
    mockAddresses([ADDRESS]);

    await goBack();

    await waitFor(() => expect(browser.open).toHaveBeenCalledWith(CHECKOUT_URL));
  });

  it('continues after the token expires in mid-checkout', async () => {
    refuseFirstCheckout(401);
    const { completeSignIn } = await renderCart();

    await pressButton('Checkout');
    await completeSignIn();

    await waitForBrowser();
    expect(listCheckoutRequests()[1].headers?.Authorization).toBe('Bearer new-token');
  });

  it('repeats the idempotency key on Retry', async () => {
    refuseFirstCheckout(503);
    await renderCart();
    await pressButton('Checkout');

    await pressButton('Retry');

    await waitForBrowser();
    const keys = listCheckoutRequests().map(({ headers }) => headers?.['Idempotency-Key']);
    expect(keys).toEqual([expect.any(String), keys[0]]);
  });

  it('says what changed after a 409', async () => {
    const raisePrice = () => mockCartLines([buildCartLine({ unitPriceCents: 59_900 })]);
    refuseFirstCheckout(409, { code: 'cart_changed' }, raisePrice);
    await renderCart();

    await pressButton('Checkout');

    expect(await screen.findByText(/is now \$599\. It was \$549\./)).toBeOnTheScreen();
  });

  it('shows success when the previous order turns out to be paid', async () => {
    refuseFirstCheckout(409, { code: 'order_already_paid', details: { orderId: '7' } });
    mockOrder('paid');
    const { waitForRoute } = await renderCart();

    await pressButton('Checkout');

    await waitForRoute('OrderConfirmed');
  });

  it('points to the address when the payment service rejects it', async () => {
    refuseFirstCheckout(422, { code: 'address_rejected' });
    await renderCart();

    await pressButton('Checkout');

    expect(await screen.findByRole('button', { name: 'Check address' })).toBeOnTheScreen();
  });

  it('leads to Contact when the payment service rejects the order', async () => {
    refuseFirstCheckout(409, { code: 'checkout_rejected' });
    const { waitForRoute } = await renderCart();
    await pressButton('Checkout');
    await screen.findByText(/can’t accept this order\. You haven’t been charged/);

    await pressButton('Contact us');

    await waitForRoute('Contact');
  });

  it('leads to the previous order while its payment is being processed', async () => {
    refuseFirstCheckout(409, { code: 'payment_in_progress', details: { orderId: '7' } });
    const { waitForRoute } = await renderCart();
    await pressButton('Checkout');
    await screen.findByText('Your last payment is still being processed.');

    await pressButton('View order');

    await waitForRoute('OrderDetail');
  });

  it('says so when the phone has no browser', async () => {
    browser.open.mockRejectedValueOnce(new Error('no matching activity'));
    await renderCart();

    await pressButton('Checkout');

    expect(await screen.findByText(/We couldn’t open the payment page/)).toBeOnTheScreen();
  });
});

describe('finishing a checkout', () => {
  it('closes the browser when polling finds the order paid', async () => {
    await renderCart();
    await pressButton('Checkout');
    await waitFor(() => expect(mockApi.history.get.at(-1)?.url).toBe('/orders/7'));

    mockOrder('paid');

    await waitFor(() => expect(browser.close).toHaveBeenCalled());
  });

  it('shows paid and removes the purchased lines when Android returns dismiss', async () => {
    jest.mocked(openAuthSessionAsync).mockImplementationOnce(async () => {
      mockOrder('paid');
      mockCartLines([]);
      return { type: WebBrowserResultType.DISMISS };
    });
    const { store, waitForRoute } = await renderCart(undefined, deviceBrowser);

    await pressButton('Checkout');

    await waitForRoute('OrderConfirmed');
    await waitFor(() => expect(selectCartLines(store.getState())).toEqual([]));
  });

  it('offers to resume when the browser closes unpaid', async () => {
    await renderCart();
    await pressButton('Checkout');
    await waitForBrowser();
    await act(async () => browser.close());

    await pressButton('Resume payment');

    await waitForBrowser(2);
    expect(listCheckoutRequests()).toHaveLength(1);
  });

  it('stores the order id before the browser opens', async () => {
    let storedState: Promise<string | null> | undefined;
    browser.open.mockImplementationOnce(async () => {
      storedState = AsyncStorage.getItem('persist:checkout');
    });
    await renderCart();

    await pressButton('Checkout');

    await screen.findByText('Payment not finished');
    expect(JSON.parse((await storedState) ?? '{}').pendingOrderId).toBe('"7"');
  });

  it('shows success at the next launch after the app was killed behind the browser', async () => {
    const { unmount } = await renderCart();
    await pressButton('Checkout');
    await waitForBrowser();
    unmount();
    mockOrder('paid');

    const { waitForRoute } = await renderCart();

    await waitForRoute('OrderConfirmed');
  });
});
