import type { Size } from './sizes';

export const MIN_COMPARED_RUGS = 2;
export const MAX_COMPARED_RUGS = 4;

const getAreaCm2 = (size: Size) => size.widthCm * size.lengthCm;

export function isSameSize(first: Size, second: Size): boolean {
  return first.widthCm === second.widthCm && first.lengthCm === second.lengthCm;
}

/** The sizes that the most rugs have in common, smallest first. */
export function listComparableSizes(rugs: { variants: Size[] }[]): Size[] {
  const sizes = rugs.flatMap((rug) => rug.variants);
  const countRugs = (size: Size) => sizes.filter((other) => isSameSize(size, other)).length;
  const highestCount = Math.max(...sizes.map(countRugs));
  return sizes
    .filter((size, index) => sizes.findIndex((other) => isSameSize(size, other)) === index)
    .filter((size) => countRugs(size) === highestCount)
    .sort((first, second) => getAreaCm2(first) - getAreaCm2(second));
}
