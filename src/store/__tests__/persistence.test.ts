import AsyncStorage from '@react-native-async-storage/async-storage';

import { api } from '@/services/api/generatedApi';
import { buildHome, buildRug } from '@/testing/catalogBuilders';
import { mockApi } from '@/testing/mockApi';
import { waitForCachedResponse, waitForStoredText } from '@/testing/storage';
import { createTestStore } from '@/testing/store';

import { MAX_CACHE_CHARACTERS } from '../catalogCache';
import { selectThemePreference, themePreferenceChanged } from '../preferencesSlice';

const setItemMock = jest.mocked(AsyncStorage.setItem);
const writeItem = setItemMock.getMockImplementation();
const STORAGE_FULL = new Error('database or disk is full');

beforeEach(() => {
  jest.useFakeTimers();
  mockApi.onGet('/home').reply(200, buildHome());
});

afterEach(() => {
  setItemMock.mockImplementation(writeItem);
});

async function cacheHome() {
  const { store } = await createTestStore();
  await store.dispatch(api.endpoints.getHome.initiate());
  await waitForCachedResponse('getHome');
  return store;
}

it('restores a slice at the next launch', async () => {
  await createTestStore({ actions: [themePreferenceChanged('light')] });
  await waitForStoredText('preferences', 'light');

  const { store } = await createTestStore();

  expect(selectThemePreference(store.getState())).toBe('light');
});

it.each([
  ['truncated JSON', '{"theme":"\\"li'],
  ['a value of the wrong type', '{"theme":"7","unitSystem":"null"}'],
  ['null', 'null'],
])('starts from the defaults when storage holds %s', async (_description, storedValue) => {
  jest.spyOn(console, 'log').mockImplementation();
  await AsyncStorage.setItem('persist:preferences', storedValue);
  await AsyncStorage.setItem('persist:catalogCache', storedValue);

  const { store } = await createTestStore();

  expect(selectThemePreference(store.getState())).toBe('system');
  expect(store.getState().api.queries).toEqual({});
});

it('evicts the catalog cache to save a slice when storage is full', async () => {
  const store = await cacheHome();
  setItemMock.mockImplementation(async (key, value) => {
    if (await AsyncStorage.getItem('persist:catalogCache')) throw STORAGE_FULL;
    return writeItem?.(key, value);
  });

  store.dispatch(themePreferenceChanged('light'));

  await waitForStoredText('preferences', 'light');
  expect(await AsyncStorage.getItem('persist:catalogCache')).toBeNull();
});

it('keeps working in memory when nothing can be written', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  jest.spyOn(console, 'error').mockImplementation();
  setItemMock.mockRejectedValue(STORAGE_FULL);

  const { store } = await createTestStore({ actions: [themePreferenceChanged('light')] });
  await jest.advanceTimersByTimeAsync(1000);

  expect(warn).toHaveBeenCalledWith('Persisting state failed', STORAGE_FULL);
  expect(selectThemePreference(store.getState())).toBe('light');
});

it('bounds the cache by dropping the oldest rugs, never Home', async () => {
  const store = await cacheHome();
  const description = 'x'.repeat(MAX_CACHE_CHARACTERS / 2.5);

  for (const rugId of ['1', '2', '3']) {
    mockApi.onGet(`/rugs/${rugId}`).reply(200, buildRug({ name: `Rug ${rugId}`, description }));
    await jest.advanceTimersByTimeAsync(1);
    await store.dispatch(api.endpoints.getRug.initiate({ rugId }));
  }

  const storedCache = await waitForCachedResponse('Rug 3');
  expect(storedCache.match(/Rug \d|"getHome\(/g)).toEqual(['"getHome(', 'Rug 3', 'Rug 2']);
});

it('stores no response outside the public catalog', async () => {
  const { store } = await createTestStore();
  mockApi.onGet('/addresses').reply(200, { items: [{ line1: '12 Private Lane' }] });

  await store.dispatch(api.endpoints.listAddresses.initiate());
  await store.dispatch(api.endpoints.getHome.initiate());

  expect(await waitForCachedResponse('getHome')).not.toContain('Private Lane');
});
