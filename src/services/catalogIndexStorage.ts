/**
 * The catalog index in AsyncStorage. Android cannot read back a value over 2 MB and gives all values
 * 6 MB together, so the rugs are stored in pages, up to a budget that leaves room for the cart.
 */

import AsyncStorage from '@react-native-async-storage/async-storage';

import { splitIntoBatches } from '@/utils/collections';

import type { CatalogIndex, CategoryTile, IndexRug } from './api/generatedApi';

export interface StoredCatalogIndex {
  index: CatalogIndex;
  /** Null when rugs were left out, so that the copy never passes for the whole index. */
  etag: string | null;
}

interface Manifest {
  etag: string | null;
  categories: CategoryTile[];
  pageCount: number;
}

const KEY_PREFIX = 'catalogIndex:';
/** Raise the version in this key when the index changes shape; older copies are then ignored. */
const MANIFEST_KEY = `${KEY_PREFIX}v1`;
const RUGS_PER_PAGE = 200;
export const MAX_INDEX_CHARACTERS = 3_500_000;

const getPageKey = (pageIndex: number) => `${MANIFEST_KEY}:${pageIndex}`;

async function readJson<Value>(key: string): Promise<Value> {
  const json = await AsyncStorage.getItem(key);
  if (json === null) throw new Error(`AsyncStorage has no value for key ${key}`);
  return JSON.parse(json);
}

/** Returns null when there is no copy, or when any part of it is missing or corrupt. */
export async function readCatalogIndex(): Promise<StoredCatalogIndex | null> {
  try {
    const { etag, categories, pageCount } = await readJson<Manifest>(MANIFEST_KEY);
    if (!Array.isArray(categories)) return null;
    const rugs: IndexRug[] = [];
    for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
      rugs.push(...(await readJson<IndexRug[]>(getPageKey(pageIndex))));
    }
    return { etag, index: { categories, rugs } };
  } catch {
    return null;
  }
}

async function deleteCatalogIndex(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(KEY_PREFIX)));
}

/** Returns the number of pages that fitted the budget. */
async function writePages(pages: IndexRug[][]): Promise<number> {
  let characterCount = 0;
  for (const [pageIndex, page] of pages.entries()) {
    const json = JSON.stringify(page);
    characterCount += json.length;
    if (characterCount > MAX_INDEX_CHARACTERS) return pageIndex;
    await AsyncStorage.setItem(getPageKey(pageIndex), json);
  }
  return pages.length;
}

/** The manifest is written last, so an interrupted write leaves no copy rather than a mixed one. */
export async function writeCatalogIndex({ index, etag }: StoredCatalogIndex): Promise<void> {
  await deleteCatalogIndex();
  try {
    const pages = splitIntoBatches(index.rugs, RUGS_PER_PAGE);
    const pageCount = await writePages(pages);
    const manifest: Manifest = {
      etag: pageCount === pages.length ? etag : null,
      categories: index.categories,
      pageCount,
    };
    await AsyncStorage.setItem(MANIFEST_KEY, JSON.stringify(manifest));
  } catch (error) {
    // Pages left in a full database would block the cart's writes.
    await deleteCatalogIndex();
    throw error;
  }
}
