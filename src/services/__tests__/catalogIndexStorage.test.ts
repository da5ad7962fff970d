import AsyncStorage from '@react-native-async-storage/async-storage';

import { buildCatalogIndex, buildIndexRugs } from '@/testing/matchingBuilders';

import { MAX_INDEX_CHARACTERS, readCatalogIndex, writeCatalogIndex } from '../catalogIndexStorage';

const ANDROID_MAX_VALUE_BYTES = 2_000_000;

const buildStoredIndex = (rugCount: number) => ({
  index: buildCatalogIndex(buildIndexRugs(rugCount)),
  etag: 'W/"1"',
});

async function listValueLengths(): Promise<number[]> {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return entries.map(([, value]) => value!.length);
}

it('reads back what it wrote', async () => {
  await writeCatalogIndex(buildStoredIndex(1200));

  expect(await readCatalogIndex()).toEqual(buildStoredIndex(1200));
});

it('stays within Android’s limits for 12,000 rugs', async () => {
  await writeCatalogIndex(buildStoredIndex(12_000));

  const lengths = await listValueLengths();
  expect(Math.max(...lengths)).toBeLessThan(ANDROID_MAX_VALUE_BYTES);
  expect(lengths.reduce((sum, length) => sum + length)).toBeLessThan(MAX_INDEX_CHARACTERS * 1.01);
});

it('drops the ETag of a copy that leaves rugs out', async () => {
  await writeCatalogIndex(buildStoredIndex(12_000));

  expect((await readCatalogIndex())?.etag).toBeNull();
});

it('deletes the pages of a larger previous copy', async () => {
  await writeCatalogIndex(buildStoredIndex(1200));

  await writeCatalogIndex(buildStoredIndex(1));

  expect(await AsyncStorage.getAllKeys()).toHaveLength(2);
});

it('treats a corrupt page as no copy', async () => {
  await writeCatalogIndex(buildStoredIndex(1200));

  await AsyncStorage.setItem('catalogIndex:v1:3', '[{"id"');

  expect(await readCatalogIndex()).toBeNull();
});

it('leaves nothing behind when storage fills up', async () => {
  jest
    .mocked(AsyncStorage.setItem)
    .mockImplementationOnce((key, value) => AsyncStorage.multiSet([[key, value]]))
    .mockRejectedValueOnce(new Error('database or disk is full'));

  await expect(writeCatalogIndex(buildStoredIndex(1200))).rejects.toThrow('full');

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
