import { decodeCatalogIndex, type MatchableCatalog } from '@/utils/catalogIndex';

import { api, type CatalogIndex } from './generatedApi';
import {
  readCatalogIndex,
  writeCatalogIndex,
  type StoredCatalogIndex,
} from '../catalogIndexStorage';

interface CatalogSnapshot extends MatchableCatalog {
  etag: string | null;
}

const NOT_MODIFIED = 304;
// Structural sharing would compare every rug, on the thread that handles touches.
const CACHE_OPTIONS = { keepUnusedDataFor: Infinity, structuralSharing: false };

/** Immer does not descend into a frozen object, so storing the snapshot takes constant time. */
async function buildSnapshot({ index, etag }: StoredCatalogIndex): Promise<CatalogSnapshot> {
  return Object.freeze({ ...(await decodeCatalogIndex(index)), etag });
}

const storedIndexApi = api.injectEndpoints({
  endpoints: (build) => ({
    readStoredCatalog: build.query<CatalogSnapshot | null, void>({
      ...CACHE_OPTIONS,
      async queryFn() {
        const storedIndex = await readCatalogIndex();
        // A copy that cannot be decoded counts as missing.
        return { data: storedIndex && (await buildSnapshot(storedIndex).catch(() => null)) };
      },
    }),
  }),
});
const { readStoredCatalog } = storedIndexApi.endpoints;

export const { useReadStoredCatalogQuery, useRevalidateCatalogQuery } =
  storedIndexApi.injectEndpoints({
    endpoints: (build) => ({
      /** Replaces `readStoredCatalog`'s data, in memory and in storage, when the index has changed. */
      revalidateCatalog: build.query<null, void>({
        async queryFn(_argument, { dispatch }, _extraOptions, baseQuery) {
          const { data: snapshot } = await dispatch(
            readStoredCatalog.initiate(undefined, { subscribe: false, forceRefetch: false }),
          );
          const headers = { 'If-None-Match': snapshot?.etag ?? undefined };
          const { data, error, meta } = await baseQuery({ url: '/catalog/index', headers });
          if (error) return { error };
          if (meta?.status === NOT_MODIFIED) return { data: null };

          const download = { index: data as CatalogIndex, etag: meta?.etag ?? null };
          const value = await buildSnapshot(download);
          dispatch(
            storedIndexApi.util.upsertQueryEntries([
              { endpointName: 'readStoredCatalog', arg: undefined, value },
            ]),
          );
          await writeCatalogIndex(download).catch((writeError) =>
            console.warn('Storing the catalog index failed', writeError),
          );
          return { data: null };
        },
      }),
    }),
  });
