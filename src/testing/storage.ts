import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { KEY_PREFIX } from 'redux-persist';

import { CATALOG_CACHE_KEY } from '@/store/persistence';

/** Waits until the value persisted under `key` contains `expectedText`, and returns the value. */
export async function waitForStoredText(key: string, expectedText: string): Promise<string> {
  return await waitFor(async () => {
    const storedValue = (await AsyncStorage.getItem(`${KEY_PREFIX}${key}`)) ?? '';
    expect(storedValue).toContain(expectedText);
    return storedValue;
  });
}

export function waitForCachedResponse(expectedText: string): Promise<string> {
  return waitForStoredText(CATALOG_CACHE_KEY, expectedText);
}
