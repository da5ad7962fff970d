import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import { api } from '@/services/api/generatedApi';
import { sessionExpired } from '@/services/api/sessionExpired';
import type { SecureStorageService } from '@/services/secureStorage';
import { buildAccount, buildSignInAction } from '@/testing/accountBuilders';
import { createFakePush, FAKE_PUSH_TOKEN } from '@/testing/fakes/push';
import { createFakeSecureStorage } from '@/testing/fakes/secureStorage';
import { mockApi } from '@/testing/mockApi';
import { createTestStore } from '@/testing/store';

import { selectExpiredUser, selectIsSignedIn, selectToken } from '../sessionSlice';
import { clearCustomerData, startSession } from '../sessionThunks';

let secureStorage: SecureStorageService;

beforeEach(() => {
  secureStorage = createFakeSecureStorage();
});
afterEach(() => jest.restoreAllMocks());

async function launchApp() {
  return (await createTestStore({ services: { secureStorage } })).store;
}

async function launchAndSignIn() {
  const store = await launchApp();
  store.dispatch(buildSignInAction());
  await waitFor(async () => expect(await secureStorage.getItem('session')).not.toBeNull());
  return store;
}

describe('the stored session', () => {
  it('is restored at the next launch', async () => {
    await launchAndSignIn();

    expect(selectToken((await launchApp()).getState())).toBe('token-1');
  });

  it('keeps its token out of AsyncStorage', async () => {
    await launchAndSignIn();

    const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(JSON.stringify(entries)).not.toContain('token-1');
  });

  it('is discarded after a reinstall, which the iOS keychain survives', async () => {
    await launchAndSignIn();
    await AsyncStorage.clear();

    await launchApp();

    expect(selectIsSignedIn((await launchApp()).getState())).toBe(false);
  });

  it('is deleted at sign-out', async () => {
    (await launchAndSignIn()).dispatch(clearCustomerData());

    await waitFor(async () => expect(await secureStorage.getItem('session')).toBeNull());
  });

  it('remembers whose token expired', async () => {
    (await launchAndSignIn()).dispatch(sessionExpired());

    expect(selectExpiredUser((await launchApp()).getState())?.id).toBe('1');
  });

  it.each(['{"token":', '{"token":7,"user":{}}', '[]'])(
    'is ignored when it is %s',
    async (value) => {
      jest.spyOn(console, 'warn').mockImplementation();
      await launchApp();
      await secureStorage.setItem('session', value);

      expect(selectIsSignedIn((await launchApp()).getState())).toBe(false);
    },
  );

  it('lasts for this launch when it cannot be written', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation();
    jest.spyOn(secureStorage, 'setItem').mockRejectedValue(new Error('storage is full'));
    const store = await launchApp();

    store.dispatch(buildSignInAction());

    await waitFor(() => expect(warn).toHaveBeenCalled());
    expect(selectIsSignedIn(store.getState())).toBe(true);
  });
});

describe('signing in after an expired session', () => {
  it.each([
    ['keeps the data of the same customer', '1', true],
    ['clears the data of another customer', '2', false],
  ])('%s', async (_name, userId, expectedIsKept) => {
    const store = await launchAndSignIn();
    await store.dispatch(api.util.upsertQueryData('getAccount', undefined, buildAccount()));
    store.dispatch(sessionExpired());

    store.dispatch(startSession({ token: 'token-2', user: buildAccount({ id: userId }) }));

    expect(JSON.stringify(store.getState()).includes('Test Customer')).toBe(expectedIsKept);
  });
});

describe('push registration', () => {
  it('sends the device token at sign-in when notifications are allowed', async () => {
    const push = createFakePush({ permission: 'granted' });

    await createTestStore({ services: { push }, actions: [buildSignInAction()] });

    await waitFor(() => expect(mockApi.history.put).toHaveLength(1));
    expect(JSON.parse(mockApi.history.put[0].data)).toEqual({ token: FAKE_PUSH_TOKEN });
  });

  it('never asks for permission at sign-in', async () => {
    const { services } = await createTestStore({ actions: [buildSignInAction()] });

    expect(services.push.requestPermission).not.toHaveBeenCalled();
  });
});
