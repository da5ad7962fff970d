import { screen } from '@testing-library/react-native';

import { rugViewed } from '@/store/viewedRugsSlice';
import { buildHome, buildRug, buildShop } from '@/testing/catalogBuilders';
import { pressButton } from '@/testing/interactions';
import { mockApi } from '@/testing/mockApi';
import { renderScreen } from '@/testing/render';
import { waitForCachedResponse } from '@/testing/storage';

import { HomeScreen } from '../HomeScreen';

const ONE_HOUR_MS = 3_600_000;

beforeEach(() => {
  mockApi.onGet('/home').reply(200, buildHome());
  mockApi.onGet('/shop').reply(200, buildShop());
});

afterEach(() => jest.useRealTimers());

/** Visits Home, closes the app and moves the clock on, leaving a stale cache in storage. */
async function simulateEarlierLaunch() {
  jest.useFakeTimers();
  const { unmount } = await renderScreen('Home', HomeScreen);
  await waitForCachedResponse('getHome');
  unmount();
  jest.setSystemTime(Date.now() + ONE_HOUR_MS);
}

it('opens Search filtered to a tapped category', async () => {
  const { navigationRef } = await renderScreen('Home', HomeScreen);

  await pressButton('Oriental, 214 rugs');

  expect(navigationRef.getCurrentRoute()?.params).toMatchObject({
    screen: 'Search',
    params: { categoryId: 'oriental' },
  });
});

it.each(['See all', /^Browse all/])('replaces the previous search on %s', async (label) => {
  const { navigationRef } = await renderScreen('Home', HomeScreen);

  await pressButton(label);

  expect(navigationRef.getCurrentRoute()?.params).toMatchObject({
    screen: 'Search',
    params: { query: '' },
  });
});

it('shows the aggregate rating', async () => {
  await renderScreen('Home', HomeScreen);

  expect(await screen.findByText('4.8 from 3,412 verified reviews')).toBeOnTheScreen();
});

it('shows the discount tiers that the server sends', async () => {
  const discountTiers = [{ minSubtotalCents: 75_000, discountPct: 15 }];
  mockApi.onGet('/shop').reply(200, buildShop({ discountTiers }));

  await renderScreen('Home', HomeScreen);

  expect(await screen.findByText('Save up to 15%')).toBeOnTheScreen();
  expect(screen.getByText('from $750')).toBeOnTheScreen();
});

it('lists a recently viewed rug until the list is cleared', async () => {
  const actions = [rugViewed(buildRug({ id: '9', name: 'Neela Garden' }))];
  await renderScreen('Home', HomeScreen, { actions });
  await screen.findByText('Neela Garden');

  await pressButton('Clear');

  expect(screen.queryByText('Neela Garden')).toBeNull();
});

it('restores the recently viewed rugs with Undo', async () => {
  const actions = [rugViewed(buildRug({ id: '9', name: 'Neela Garden' }))];
  await renderScreen('Home', HomeScreen, { actions });
  await pressButton('Clear');

  await pressButton('Undo');

  expect(screen.getByText('Neela Garden')).toBeOnTheScreen();
});

it('explains a shop without rugs', async () => {
  mockApi.onGet('/home').reply(200, buildHome({ hero: null, rugCount: 0 }));

  await renderScreen('Home', HomeScreen);

  expect(await screen.findByText('The looms are being strung')).toBeOnTheScreen();
});

it('shows the skeleton while a shop without rugs refreshes', async () => {
  mockApi.onGet('/home').reply(200, buildHome({ hero: null, rugCount: 0 }));
  await renderScreen('Home', HomeScreen);
  await screen.findByText('The looms are being strung');
  mockApi.onGet('/home').reply(() => new Promise(() => undefined));

  await pressButton('Refresh');

  expect(await screen.findByRole('progressbar')).toBeOnTheScreen();
});

it('shows the cached page on a cold start, before any response arrives', async () => {
  await simulateEarlierLaunch();
  mockApi.reset();
  mockApi.onAny().reply(() => new Promise(() => undefined));

  await renderScreen('Home', HomeScreen);

  expect(screen.getByText('Oriental')).toBeOnTheScreen();
});

it('replaces the cached page with the fresh response', async () => {
  await simulateEarlierLaunch();
  mockApi.onGet('/home').reply(200, buildHome({ ratingAvg: 4.5, ratingCount: 10 }));

  await renderScreen('Home', HomeScreen);

  expect(await screen.findByText('4.5 from 10 verified reviews')).toBeOnTheScreen();
});

it('keeps the cached page under a banner when offline', async () => {
  await simulateEarlierLaunch();
  mockApi.onGet('/home').networkError();

  await renderScreen('Home', HomeScreen);

  expect(await screen.findByText(/Showing what we saved/)).toBeOnTheScreen();
  expect(screen.getByText('Oriental')).toBeOnTheScreen();
});
