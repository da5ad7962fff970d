import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { persistStore, type Persistor } from 'redux-persist';

import { baseApi } from '@/services/api/baseApi';
import { createHttpClient } from '@/services/api/httpClient';
import type { Services } from '@/services/types';

import { LISTENER_REGISTRATIONS } from './listeners';
import { createRootReducer } from './rootReducer';
import { startApp } from './startApp';
import type { AppDispatch, RootState, StoreExtra } from './types';

export function createAppStore(services: Services) {
  const extra: StoreExtra = { services, httpClient: createHttpClient(services.apiUrl) };
  const listeners = createListenerMiddleware<RootState, AppDispatch, StoreExtra>({ extra });
  LISTENER_REGISTRATIONS.forEach((addListeners) => addListeners(listeners.startListening));

  return configureStore({
    reducer: createRootReducer(),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: extra },
        // Both development checks walk the whole catalog cache on every action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(baseApi.middleware),
  });
}

export type AppStore = ReturnType<typeof createAppStore>;

/**
 * Restores the persisted slices and the session, and starts persisting changes. It resolves with a
 * function that writes pending changes and stops persisting.
 */
export async function restoreAppStore(store: AppStore): Promise<() => Promise<void>> {
  const persistor = await new Promise<Persistor>((resolve) => {
    const startedPersistor = persistStore(store, null, () => resolve(startedPersistor));
  });
  await store.dispatch(startApp());
  return () => {
    persistor.pause();
    return persistor.flush();
  };
}
