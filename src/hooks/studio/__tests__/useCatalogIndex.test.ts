import { act, waitFor } from '@testing-library/react-native';

import { readCatalogIndex, writeCatalogIndex } from '@/services/catalogIndexStorage';
import { buildCatalogIndex, buildIndexRugs } from '@/testing/matchingBuilders';
import { mockApi } from '@/testing/mockApi';
import { renderHookWithProviders } from '@/testing/render';

import { BACKGROUND_SYNC_DELAY_MS, useCatalogIndex, useCatalogIndexSync } from '../useCatalogIndex';

const URL = '/catalog/index';
const STORED_COPY = { index: buildCatalogIndex(buildIndexRugs(1)), etag: 'W/"old"' };
const NEW_COPY = { index: buildCatalogIndex(buildIndexRugs(2)), etag: 'W/"new"' };

jest.useFakeTimers();

const listIndexRequests = () => mockApi.history.get.filter(({ url }) => url === URL);
const serveNewCopy = () => mockApi.onGet(URL).reply(200, NEW_COPY.index, { etag: NEW_COPY.etag });

async function renderSettledIndex() {
  const { result } = await renderHookWithProviders(useCatalogIndex);
  await waitFor(() => expect(result.current.isFetching).toBe(false));
  return result;
}

it('downloads and stores the index in the background after launch', async () => {
  serveNewCopy();
  await renderHookWithProviders(useCatalogIndexSync);
  expect(listIndexRequests()).toEqual([]);

  await act(() => jest.advanceTimersByTimeAsync(BACKGROUND_SYNC_DELAY_MS));

  await waitFor(async () => expect(await readCatalogIndex()).toEqual(NEW_COPY));
});

it('keeps the stored copy when its ETag is still valid', async () => {
  await writeCatalogIndex(STORED_COPY);
  mockApi.onGet(URL).reply(304);

  const result = await renderSettledIndex();

  expect(listIndexRequests()[0].headers?.['If-None-Match']).toBe(STORED_COPY.etag);
  expect(result.current.currentData?.rugs).toHaveLength(1);
});

it('replaces the stored copy when the index has changed', async () => {
  await writeCatalogIndex(STORED_COPY);
  serveNewCopy();

  const result = await renderSettledIndex();

  expect(result.current.currentData?.rugs).toHaveLength(2);
  expect(await readCatalogIndex()).toEqual(NEW_COPY);
});

it('offers the stored copy before the server answers', async () => {
  await writeCatalogIndex(STORED_COPY);
  mockApi.onGet(URL).reply(() => new Promise(() => undefined));

  const { result } = await renderHookWithProviders(useCatalogIndex);

  await waitFor(() => expect(result.current.currentData?.rugs).toHaveLength(1));
});

it('downloads in full when the stored copy cannot be decoded', async () => {
  await writeCatalogIndex({ ...STORED_COPY, index: buildCatalogIndex([{ id: '1' } as never]) });
  serveNewCopy();

  await renderSettledIndex();

  expect(listIndexRequests()[0].headers?.['If-None-Match']).toBeUndefined();
});
