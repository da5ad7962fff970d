import { dismissAuthSession, openAuthSessionAsync, WebBrowserResultType } from 'expo-web-browser';
import { Platform } from 'react-native';

import { checkoutBrowser } from '../checkoutBrowser';

jest.mock('expo-web-browser', () => ({
  ...jest.requireActual('expo-web-browser'),
  openAuthSessionAsync: jest.fn(),
  dismissAuthSession: jest.fn(),
}));

const CHECKOUT_URL = 'https://shop.example.com/invoices/1';

beforeEach(() => jest.clearAllMocks());

describe('checkoutBrowser', () => {
  it('opens the checkout URL in an ephemeral session', async () => {
    await checkoutBrowser.open(CHECKOUT_URL);

    expect(openAuthSessionAsync).toHaveBeenCalledWith(CHECKOUT_URL, null, {
      preferEphemeralSession: true,
    });
  });

  it.each([WebBrowserResultType.CANCEL, WebBrowserResultType.DISMISS])(
    'resolves without a result when the session returns %s',
    async (type) => {
      jest.mocked(openAuthSessionAsync).mockResolvedValueOnce({ type });

      await expect(checkoutBrowser.open(CHECKOUT_URL)).resolves.toBeUndefined();
    },
  );

  it('dismisses the session only on iOS', () => {
    checkoutBrowser.close();

    expect(dismissAuthSession).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
  });
});
