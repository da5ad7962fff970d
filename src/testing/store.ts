import type { UnknownAction } from '@reduxjs/toolkit';

import type { Services } from '@/services/types';
import { createAppStore, restoreAppStore } from '@/store/createAppStore';

import { createFakeServices } from './fakeServices';

export interface TestStoreOptions {
  services?: Partial<Services>;
  /** Dispatched in order once the store has started. */
  actions?: UnknownAction[];
}

/** Starts the app's real store on fake services and whatever AsyncStorage holds. */
export async function createTestStore({
  services: overrides,
  actions = [],
}: TestStoreOptions = {}) {
  const services = createFakeServices(overrides);
  const store = createAppStore(services);
  await restoreAppStore(store);
  actions.forEach((action) => store.dispatch(action));
  return { store, services };
}
