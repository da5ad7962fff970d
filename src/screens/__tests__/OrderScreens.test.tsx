import { act, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Linking, RefreshControl } from 'react-native';

import type { OrderDetail } from '@/services/api/generatedApi';
import type { Services } from '@/services/types';
import { buildSignInAction } from '@/testing/accountBuilders';
import { buildShop } from '@/testing/catalogBuilders';
import { createFakeOrderEvents } from '@/testing/fakes/orderEvents';
import { doubleTapButton, pressButton } from '@/testing/interactions';
import { mockApi } from '@/testing/mockApi';
import { buildOrder, buildOrderEvent, CHECKOUT_URL } from '@/testing/orderBuilders';
import { renderScreen } from '@/testing/render';

import { OrderConfirmedScreen } from '../OrderConfirmedScreen';
import { OrderDetailScreen } from '../OrderDetailScreen';
import { OrdersScreen } from '../OrdersScreen';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const TRACKING_URL = 'https://carrier.example.com/4820193765';
const SHIPPED_ORDER = buildOrder(['paid', 'shipped'], {
  carrier: 'DHL Express',
  trackingNumber: '4820193765',
  trackingUrl: TRACKING_URL,
});
const SCREEN_OPTIONS = { params: { orderId: '7' }, actions: [buildSignInAction()] };

const mockOrder = (order: OrderDetail) => mockApi.onGet('/orders/7').reply(200, order);

function renderOrder(order: OrderDetail, services: Partial<Services> = {}) {
  mockOrder(order);
  return renderScreen('OrderDetail', OrderDetailScreen, { ...SCREEN_OPTIONS, services });
}

beforeEach(() => {
  mockApi.onGet('/shop').reply(200, buildShop());
  jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
});

describe('OrderDetailScreen', () => {
  it('shows the delivery estimate of an open order', async () => {
    await renderOrder(SHIPPED_ORDER);

    expect(await screen.findByText('Arrives Mar 14 – Mar 18')).toBeOnTheScreen();
  });

  it('shows the delivery date of a delivered order', async () => {
    const events = [buildOrderEvent('delivered', { occurredAt: '2027-03-16T12:00:00Z' })];
    await renderOrder(buildOrder(['delivered'], { events }));

    expect(await screen.findByText('Delivered Mar 16, 2027')).toBeOnTheScreen();
  });

  it('shows the note and the photo of an event', async () => {
    const details = { note: 'The warp is set.', photoUrl: 'https://api.kargha.test/loom.jpg' };
    await renderOrder(buildOrder(['weaving'], { events: [buildOrderEvent('weaving', details)] }));

    await screen.findByText('The warp is set.');
    expect(screen.getByLabelText('Photo from the workshop: On the loom')).toBeOnTheScreen();
  });

  it('includes shipping and tax in the total', async () => {
    await renderOrder(buildOrder(['paid'], { shippingCents: 2_500, taxCents: 1_090 }));

    expect(await screen.findByText('$530.00')).toBeOnTheScreen();
  });

  it.each([
    ['expired', /wasn’t finished in time/],
    ['replaced', /started a new checkout/],
  ] as const)('explains why an unpaid order was %s', async (cancellationReason, expectedText) => {
    await renderOrder(buildOrder(['cancelled'], { cancellationReason }));

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('does not say that it waits for a payment that is under review', async () => {
    await renderOrder(buildOrder([], { isPaymentUnderReview: true, checkoutUrl: null }));

    expect(await screen.findByText('Payment in review')).toBeOnTheScreen();
  });

  it('copies the tracking number', async () => {
    await renderOrder(SHIPPED_ORDER);

    await pressButton(/^Copy/);

    await screen.findByText('Tracking number copied');
    expect(setStringAsync).toHaveBeenCalledWith('4820193765');
  });

  it('opens the carrier’s page', async () => {
    await renderOrder(SHIPPED_ORDER);

    await pressButton('Track with DHL Express');

    expect(Linking.openURL).toHaveBeenLastCalledWith(TRACKING_URL);
  });

  it('puts the order number in the subject of a message to the shop', async () => {
    await renderOrder(SHIPPED_ORDER);

    await pressButton(/Ask about this order/);

    expect(Linking.openURL).toHaveBeenLastCalledWith(
      'mailto:care@example.com?subject=Order%20K-10007',
    );
  });

  it('resumes a pending payment', async () => {
    const { services } = await renderOrder(buildOrder());

    await pressButton('Resume payment');

    await waitFor(() => expect(services.checkoutBrowser.open).toHaveBeenCalledWith(CHECKOUT_URL));
  });

  it('opens one payment page for a double tap', async () => {
    const { services } = await renderOrder(buildOrder());

    await doubleTapButton('Resume payment');

    await waitFor(() => expect(services.checkoutBrowser.open).toHaveBeenCalled());
    expect(services.checkoutBrowser.open).toHaveBeenCalledTimes(1);
  });

  it('updates on a socket event', async () => {
    const orderEvents = createFakeOrderEvents();
    await renderOrder(buildOrder(['paid']), { orderEvents });
    await screen.findByText('We have your order');
    mockOrder(SHIPPED_ORDER);

    await act(async () => orderEvents.emitChange());

    expect(await screen.findByText('On its way to you')).toBeOnTheScreen();
  });

  it('asks a guest to sign in', async () => {
    await renderScreen('OrderDetail', OrderDetailScreen, { params: { orderId: '7' } });

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});

describe('OrderConfirmedScreen', () => {
  it('leads to the order', async () => {
    mockOrder(buildOrder(['paid']));
    const { navigationRef } = await renderScreen(
      'OrderConfirmed',
      OrderConfirmedScreen,
      SCREEN_OPTIONS,
    );

    await pressButton('View order');

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'OrderDetail',
      params: { orderId: '7' },
    });
  });

  it('does not confirm an unpaid order', async () => {
    mockOrder(buildOrder());
    await renderScreen('OrderConfirmed', OrderConfirmedScreen, SCREEN_OPTIONS);

    expect(await screen.findByText('Waiting for payment')).toBeOnTheScreen();
  });
});

describe('OrdersScreen', () => {
  const renderOrders = () =>
    renderScreen('Orders', OrdersScreen, { actions: [buildSignInAction()] });

  it('invites a customer without orders to browse', async () => {
    mockApi.onGet('/orders').reply(200, { items: [], totalCount: 0, nextCursor: null });
    await renderOrders();

    expect(await screen.findByText('No orders yet')).toBeOnTheScreen();
  });

  it('labels an order whose payment is under review', async () => {
    const items = [buildOrder([], { isPaymentUnderReview: true })];
    mockApi.onGet('/orders').reply(200, { items, totalCount: 1, nextCursor: null });
    await renderOrders();

    expect(await screen.findByText('Payment in review')).toBeOnTheScreen();
  });

  it('fetches the orders again when pulled down', async () => {
    const mockOrders = (order: OrderDetail) =>
      mockApi.onGet('/orders').reply(200, { items: [order], totalCount: 1, nextCursor: null });
    mockOrders(buildOrder(['paid']));
    await renderOrders();
    await screen.findByText('Paid');
    mockOrders(SHIPPED_ORDER);

    await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

    expect(await screen.findByText('Shipped')).toBeOnTheScreen();
  });

  it('loads the next page at the end of the list', async () => {
    const olderOrder = buildOrder(['paid', 'delivered'], { id: '6' });
    mockApi.onGet('/orders').reply(({ params }) => {
      const items = params.cursor ? [olderOrder] : [SHIPPED_ORDER];
      return [200, { items, totalCount: 2, nextCursor: params.cursor ? null : '1' }];
    });
    await renderOrders();

    expect(await screen.findByText('Delivered')).toBeOnTheScreen();
  });
});
