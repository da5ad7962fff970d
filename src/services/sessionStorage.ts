import AsyncStorage from '@react-native-async-storage/async-storage';
import { object, string, type InferType } from 'yup';

import type { SecureStorageService } from './secureStorage';

const SESSION_KEY = 'session';
const INSTALL_MARKER_KEY = 'installMarker';

const storedSessionSchema = object({
  token: string().nullable().defined(),
  user: object({ id: string().required(), email: string().required() }).required(),
}).required();

/** A null `token` is an expired session, whose user's data is still on the device. */
export type StoredSession = InferType<typeof storedSessionSchema>;

/** Returns null when there is no session, or when it cannot be read. */
export async function loadSession(storage: SecureStorageService): Promise<StoredSession | null> {
  try {
    // The iOS keychain survives an uninstall, and AsyncStorage does not.
    if ((await AsyncStorage.getItem(INSTALL_MARKER_KEY)) === null) {
      await storage.deleteItem(SESSION_KEY);
      await AsyncStorage.setItem(INSTALL_MARKER_KEY, 'true');
      return null;
    }
    const session: unknown = JSON.parse((await storage.getItem(SESSION_KEY)) ?? 'null');
    return storedSessionSchema.isValidSync(session, { strict: true }) ? session : null;
  } catch {
    // The error is not logged: a JSON error quotes the text, which holds the token.
    console.warn('Reading the stored session failed');
    return null;
  }
}

/** If the write fails, the session lasts until the app closes. */
export async function saveSession(
  storage: SecureStorageService,
  session: StoredSession | null,
): Promise<void> {
  try {
    if (session) await storage.setItem(SESSION_KEY, JSON.stringify(session));
    else await storage.deleteItem(SESSION_KEY);
  } catch (error) {
    console.warn('Storing the session failed', error);
  }
}
