import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Reducer } from '@reduxjs/toolkit';
import { KEY_PREFIX, persistReducer, type Storage } from 'redux-persist';
import type { Schema } from 'yup';

export const CATALOG_CACHE_KEY = 'catalogCache';

/** When storage is full, the catalog cache is evicted to make room for the shopper's own data. */
const storage: Storage = {
  getItem: (key) => AsyncStorage.getItem(key),
  removeItem: (key) => AsyncStorage.removeItem(key),
  async setItem(key, value) {
    try {
      await AsyncStorage.setItem(key, value);
    } catch {
      await AsyncStorage.removeItem(`${KEY_PREFIX}${CATALOG_CACHE_KEY}`);
      await AsyncStorage.setItem(key, value);
    }
  },
};

export const BASE_PERSIST_CONFIG = {
  storage,
  // After its default 5 s timeout, redux-persist 6 overwrites unread data with the initial state.
  timeout: 0,
  writeFailHandler: (error: Error) => console.warn('Persisting state failed', error),
};

/**
 * Persists a slice under its own storage key, so that one corrupt value cannot affect the others.
 * Stored state that does not match `schema` is discarded.
 */
export function persistSlice<State extends object>(
  key: string,
  reducer: Reducer<State>,
  schema: Schema,
): Reducer<State> {
  const persistedReducer = persistReducer<State>(
    {
      ...BASE_PERSIST_CONFIG,
      key,
      migrate: async (storedState) => {
        if (!storedState) return undefined;
        const { _persist, ...sliceState } = storedState;
        return schema.isValidSync(sliceState, { strict: true }) ? storedState : undefined;
      },
    },
    reducer,
  );
  // The `_persist` field is the library's own; no selector reads it.
  return persistedReducer as unknown as Reducer<State>;
}
