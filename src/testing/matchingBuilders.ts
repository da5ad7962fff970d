import type { CatalogIndex, CategoryTile, IndexRug } from '@/services/api/generatedApi';
import { decodeRug, type MatchableCatalog } from '@/utils/catalogIndex';
import { THUMBNAIL_SIZE_PX, type Pixels } from '@/utils/color/pixels';
import { findMatches } from '@/utils/fitScore/matches';
import type { StudioAnswers } from '@/utils/fitScore/types';

export const BLUE = '#3b5b8c';
export const RED = '#a3352d';
export const BEIGE = '#d3bf9f';
export const ROOM_COLORS = [BLUE, BEIGE, '#6e4a31', '#faf8f2', '#5c7f50'];

/** A thumbnail of vertical stripes of equal width. Repeat a color to widen it. */
export function buildStripedPixels(hexColors: string[]): Pixels {
  const size = THUMBNAIL_SIZE_PX;
  const data = new Uint8Array(size * size * 4);
  for (let index = 0; index < size * size; index += 1) {
    const hex = hexColors[Math.floor(((index % size) / size) * hexColors.length)];
    data.set(Buffer.from(`${hex.slice(1)}ff`, 'hex'), index * 4);
  }
  return { width: size, height: size, data };
}

/** A blue wool rug in 60 × 90, 160 × 230, 240 × 300 and 270 × 360. Variant ids end in 1 to 4. */
export function buildIndexRug(overrides: Partial<IndexRug> = {}): IndexRug {
  const id = overrides.id ?? '1';
  return {
    id,
    name: `Rug ${id}`,
    imageUrl: `https://api.kargha.test/media/${id}/card.webp`,
    imagePlaceholder: '1QcSHQRnh493V4dIh4eXh1h4kJUI',
    imageAspectRatio: 0.68,
    shape: 'rectangle',
    materials: ['wool'],
    styleCategoryIds: ['oriental'],
    ratingAvg: 4.9,
    ratingCount: 48,
    colors: [[BLUE, 100]],
    variants: [
      [`${id}1`, 60, 90, 8900],
      [`${id}2`, 160, 230, 54_900],
      [`${id}3`, 240, 300, 109_000],
      [`${id}4`, 270, 360, 159_000],
    ],
    ...overrides,
  };
}

export function buildIndexRugs(rugCount: number): IndexRug[] {
  return Array.from({ length: rugCount }, (_, index) => buildIndexRug({ id: `${index + 1}` }));
}

function buildCategory(name: string, relatedCategoryIds: string[]): CategoryTile {
  const id = name.toLowerCase();
  const heroImageUrl = `https://api.kargha.test/media/${id}/card.webp`;
  return { id, name, sortOrder: 0, heroImageUrl, relatedCategoryIds, rugCount: 1 };
}

export function buildCatalogIndex(rugs: IndexRug[] = [buildIndexRug()]): CatalogIndex {
  const categories = [
    buildCategory('Oriental', ['floral']),
    buildCategory('Floral', ['oriental']),
    buildCategory('Tribal', []),
  ];
  return { categories, rugs };
}

export function buildMatchableCatalog(rugs: IndexRug[]): MatchableCatalog {
  return { categories: buildCatalogIndex().categories, rugs: rugs.map(decodeRug) };
}

export function buildAnswers(overrides: Partial<StudioAnswers> = {}): StudioAnswers {
  return {
    roomType: 'living_room',
    floorWidthCm: 300,
    floorLengthCm: 400,
    traffic: 'low',
    style: 'oriental',
    palette: [BLUE],
    colorFamily: null,
    ...overrides,
  };
}

/** Matches a catalog that holds only `rug`. */
export function matchRug(rug: Partial<IndexRug>, answers: Partial<StudioAnswers> = {}) {
  return findMatches(buildMatchableCatalog([buildIndexRug(rug)]), buildAnswers(answers));
}
