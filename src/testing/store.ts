import type { UnknownAction } from '@reduxjs/toolkit';

import { baseApi } from '@/services/api/baseApi';
import type { Services } from '@/services/types';
import { createAppStore, restoreAppStore, type AppStore } from '@/store/createAppStore';

import { createFakeServices } from './fakeServices';

export interface TestStoreOptions {
  services?: Partial<Services>;
  /** Dispatched in order once the store has started. */
  actions?: UnknownAction[];
}

const teardowns: (() => unknown)[] = [];

afterEach(async () => {
  for (const tearDown of teardowns.splice(0)) await tearDown();
});

/** Cancels the store's requests and cache timers after the test; they would keep Jest running. */
export function resetApiAfterTest(store: AppStore): void {
  teardowns.push(() => store.dispatch(baseApi.util.resetApiState()));
}

/** Starts the app's real store on fake services and whatever AsyncStorage holds. */
export async function createTestStore({
  services: overrides,
  actions = [],
}: TestStoreOptions = {}) {
  const services = createFakeServices(overrides);
  const store = createAppStore(services);
  // A delayed write would otherwise land in the next test's storage.
  teardowns.push(await restoreAppStore(store));
  resetApiAfterTest(store);
  actions.forEach((action) => store.dispatch(action));
  return { store, services };
}
