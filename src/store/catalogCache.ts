import { QueryStatus } from '@reduxjs/toolkit/query';
import { createTransform, persistReducer } from 'redux-persist';

import { baseApi } from '@/services/api/baseApi';
import { api } from '@/services/api/generatedApi';

import { BASE_PERSIST_CONFIG, CATALOG_CACHE_KEY } from './persistence';

/** Raise this when a persisted response changes shape; older caches are then discarded. */
const CACHE_VERSION = 1;
/** Android cannot read back a value over 2 MB, and all values share 6 MB. */
export const MAX_CACHE_CHARACTERS = 500_000;
const WRITE_INTERVAL_MS = 500;

/** Responses that Home needs; they are kept ahead of all others. */
const STARTUP_ENDPOINTS = ['getHome', 'getShop'];
/** Only public catalog responses belong here, never a customer's data. */
const PERSISTED_ENDPOINTS = [
  ...STARTUP_ENDPOINTS,
  'listCategories',
  'getRug',
  'listSimilarRugs',
  'searchRugs',
];

// RTK Query would otherwise drop a response, and so its stored copy, 60 s after its screen closes.
api.enhanceEndpoints({
  endpoints: Object.fromEntries(
    PERSISTED_ENDPOINTS.map((endpointName) => [endpointName, { keepUnusedDataFor: Infinity }]),
  ),
});

type ApiState = ReturnType<typeof baseApi.reducer>;
type Queries = ApiState['queries'];
type QueryEntry = Queries[string];

function getPriority(entry: QueryEntry): number {
  const isStartupEntry = STARTUP_ENDPOINTS.includes(entry?.endpointName ?? '');
  return isStartupEntry ? Number.MAX_SAFE_INTEGER : (entry?.fulfilledTimeStamp ?? 0);
}

function selectPersistedQueries(queries: Queries): Queries {
  const candidates = Object.entries(queries)
    .filter(([, entry]) => entry?.data && PERSISTED_ENDPOINTS.includes(entry.endpointName ?? ''))
    .sort(([, first], [, second]) => getPriority(second) - getPriority(first));

  const persistedQueries: Queries = {};
  let characterCount = 0;
  for (const [cacheKey, entry] of candidates) {
    // An entry that is being refetched, or whose refetch failed, still holds its last response.
    const settledEntry = { ...entry, status: QueryStatus.fulfilled, error: undefined };
    characterCount += JSON.stringify(settledEntry).length;
    if (characterCount > MAX_CACHE_CHARACTERS) break;
    persistedQueries[cacheKey] = settledEntry as QueryEntry;
  }
  return persistedQueries;
}

const queriesTransform = createTransform(selectPersistedQueries, (queries) => ({ ...queries }), {
  whitelist: ['queries'],
});

/** Creates the API reducer, with recent catalog responses kept across launches. */
export const createCachedApiReducer = () =>
  persistReducer<ApiState>(
    {
      ...BASE_PERSIST_CONFIG,
      key: CATALOG_CACHE_KEY,
      version: CACHE_VERSION,
      whitelist: ['queries'],
      throttle: WRITE_INTERVAL_MS,
      transforms: [queriesTransform],
      migrate: async (storedState) =>
        storedState?._persist?.version === CACHE_VERSION ? storedState : undefined,
    },
    baseApi.reducer,
  );
