import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import { sessionExpired } from '@/services/api/sessionExpired';
import { buildSignInAction } from '@/testing/accountBuilders';
import {
  buildCartLine,
  buildGuestCartActions,
  buildRunnerLine,
  mockCartLines,
  toStoredLine,
} from '@/testing/cartBuilders';
import { mockApi } from '@/testing/mockApi';
import { createTestStore } from '@/testing/store';

import { selectCartLines } from '../cartSlice';
import { changeCartLine, synchronizeCart } from '../cartSync';
import type { AppStore } from '../createAppStore';
import { customerDataCleared } from '../sessionSlice';

const LINE_URL = '/cart/items/12';

const setQty = (qty: number) =>
  changeCartLine({ key: '12', item: toStoredLine(buildCartLine({ qty })) });
const listQuantities = (store: AppStore) => selectCartLines(store.getState()).map(({ qty }) => qty);
const listBodies = (method: 'put' | 'post', url: string) =>
  mockApi.history[method]
    .filter((request) => request.url === url)
    .map(({ data }) => JSON.parse(data));

async function createCustomerStore() {
  mockCartLines([buildCartLine()]);
  mockApi.onPut(LINE_URL).reply(({ data }) => [200, buildCartLine(JSON.parse(data))]);
  const { store } = await createTestStore({ actions: [buildSignInAction()] });
  await store.dispatch(synchronizeCart());
  return store;
}

/** Holds the next PUT until the returned function answers it. */
async function startHeldChange(store: AppStore, qty: number) {
  let answer: ((response: [number, unknown]) => void) | undefined;
  mockApi.resetHandlers();
  mockApi.onPut(LINE_URL).replyOnce(() => new Promise((resolve) => (answer = resolve)));
  mockApi.onPut(LINE_URL).reply(({ data }) => [200, buildCartLine(JSON.parse(data))]);
  const result = store.dispatch(setQty(qty));
  await waitFor(() => expect(answer).toBeDefined());
  return (status: number) => {
    answer?.([status, buildCartLine({ qty })]);
    return result;
  };
}

afterEach(() => jest.restoreAllMocks());

describe('a guest cart', () => {
  it('changes without a request', async () => {
    const { store } = await createTestStore();

    await store.dispatch(setQty(2));

    expect([listQuantities(store), mockApi.history.put]).toEqual([[2], []]);
  });

  it('survives a restart', async () => {
    await createTestStore({ actions: buildGuestCartActions([buildCartLine({ qty: 3 })]) });
    await waitFor(async () => expect(await AsyncStorage.getItem('persist:cart')).toContain('Amer'));

    const { store } = await createTestStore();

    expect(listQuantities(store)).toEqual([3]);
  });

  it.each(['{"confirmedItems":"[{\\"qty\\":-1}]"}', '{"confirmedItems":"[{'])(
    'starts empty when storage holds %s',
    async (storedValue) => {
      jest.spyOn(console, 'log').mockImplementation(() => undefined);
      await AsyncStorage.setItem('persist:cart', storedValue);

      const { store } = await createTestStore();

      expect(listQuantities(store)).toEqual([]);
    },
  );

  it('is merged once after sign-in', async () => {
    mockCartLines([buildCartLine({ qty: 10 })]);
    const actions = [...buildGuestCartActions([buildCartLine({ qty: 7 })]), buildSignInAction()];
    const { store } = await createTestStore({ actions });

    await store.dispatch(synchronizeCart());

    expect(listBodies('post', '/cart/merge')).toEqual([{ items: [{ variantId: '12', qty: 7 }] }]);
    expect(listQuantities(store)).toEqual([10]);
  });

  it('is kept for the next attempt when the merge fails', async () => {
    mockApi.onPost('/cart/merge').networkError();
    const actions = [...buildGuestCartActions([buildCartLine({ qty: 7 })]), buildSignInAction()];
    const { store } = await createTestStore({ actions });
    await store.dispatch(synchronizeCart());
    mockApi.resetHistory();

    await store.dispatch(synchronizeCart());

    expect(listBodies('post', '/cart/merge')).toEqual([{ items: [{ variantId: '12', qty: 7 }] }]);
  });
});

describe('a customer cart', () => {
  it('shows a change before the server answers', async () => {
    const store = await createCustomerStore();

    const answer = await startHeldChange(store, 2);
    const quantities = listQuantities(store);
    await answer(200);

    expect(quantities).toEqual([2]);
  });

  it('rolls back a change that fails', async () => {
    const store = await createCustomerStore();
    mockApi.onPut(LINE_URL).networkError();

    await store.dispatch(setQty(2));

    expect(listQuantities(store)).toEqual([1]);
  });

  it('sends only the last of the changes made during a request', async () => {
    const store = await createCustomerStore();
    const answer = await startHeldChange(store, 2);

    await Promise.all([store.dispatch(setQty(3)), store.dispatch(setQty(4)), answer(200)]);

    expect(listBodies('put', LINE_URL)).toEqual([{ qty: 2 }, { qty: 4 }]);
  });

  it('keeps a newer change when an older one fails', async () => {
    const store = await createCustomerStore();
    const answer = await startHeldChange(store, 2);

    await Promise.all([store.dispatch(setQty(3)), answer(500)]);

    expect(listQuantities(store)).toEqual([3]);
  });

  it('sends a change again after the session expired during it', async () => {
    const store = await createCustomerStore();
    await (
      await startHeldChange(store, 2)
    )(401);

    store.dispatch(buildSignInAction('new-token'));
    await store.dispatch(synchronizeCart());

    expect(listBodies('put', LINE_URL)).toEqual([{ qty: 2 }, { qty: 2 }]);
  });

  it('merges only the lines added while the session was expired', async () => {
    const store = await createCustomerStore();
    store.dispatch(sessionExpired());
    await store.dispatch(changeCartLine({ key: '21', item: toStoredLine(buildRunnerLine()) }));

    store.dispatch(buildSignInAction('new-token'));
    await store.dispatch(synchronizeCart());

    expect(listBodies('post', '/cart/merge')).toEqual([{ items: [{ variantId: '21', qty: 1 }] }]);
  });

  it('stays empty when an answer arrives after sign-out', async () => {
    const store = await createCustomerStore();
    const answer = await startHeldChange(store, 2);

    store.dispatch(customerDataCleared());
    await answer(200);

    expect(listQuantities(store)).toEqual([]);
  });
});
