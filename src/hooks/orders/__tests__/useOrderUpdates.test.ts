import { act, waitFor } from '@testing-library/react-native';

import { useGetOrderQuery } from '@/services/api/generatedApi';
import { customerDataCleared } from '@/store/sessionSlice';
import { buildSignInAction } from '@/testing/accountBuilders';
import { createFakeOrderEvents } from '@/testing/fakes/orderEvents';
import { mockApi } from '@/testing/mockApi';
import { renderHookWithProviders } from '@/testing/render';

import { useOrderUpdates } from '../useOrderUpdates';

function useLiveStatus() {
  useOrderUpdates();
  return useGetOrderQuery({ orderId: '7' }).data?.status;
}

async function renderLiveStatus() {
  mockApi.onGet('/orders/7').replyOnce(200, { status: 'paid' });
  mockApi.onGet('/orders/7').reply(200, { status: 'shipped' });
  const orderEvents = createFakeOrderEvents();
  const view = await renderHookWithProviders(useLiveStatus, {
    services: { orderEvents },
    actions: [buildSignInAction()],
  });
  await waitFor(() => expect(view.result.current).toBe('paid'));
  return { ...view, orderEvents };
}

it('refetches the open order on an event', async () => {
  const { result, orderEvents } = await renderLiveStatus();

  act(orderEvents.emitChange);

  await waitFor(() => expect(result.current).toBe('shipped'));
});

it('disconnects when another screen covers this one', async () => {
  const { navigationRef, orderEvents } = await renderLiveStatus();

  await act(async () => navigationRef.navigate('Cart'));

  expect(orderEvents.getSubscriberCount()).toBe(0);
});

it('disconnects at sign-out', async () => {
  const { store, orderEvents } = await renderLiveStatus();

  await act(async () => store.dispatch(customerDataCleared()));

  expect(orderEvents.getSubscriberCount()).toBe(0);
});
