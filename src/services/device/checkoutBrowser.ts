import { dismissAuthSession, openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import type { CheckoutBrowser } from '../checkoutBrowser';

export const checkoutBrowser: CheckoutBrowser = {
  async open(checkoutUrl) {
    // Unlike openBrowserAsync, an auth session resolves on return on Android too. The hosted
    // checkout takes no return URL. Without preferEphemeralSession, iOS shows a sign-in alert.
    await openAuthSessionAsync(checkoutUrl, null, { preferEphemeralSession: true });
  },

  close() {
    // expo-web-browser 57 cannot close an Android Custom Tab and throws when asked to.
    if (Platform.OS === 'ios') dismissAuthSession();
  },
};
