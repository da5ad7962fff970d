/** Judges a rug size against standard furniture. All lengths are centimeters. */

import type { Size } from './sizes';

export type Furniture = 'sofa' | 'bed' | 'table';
export type Arrangement = Furniture | 'bedside' | 'roundTable';
export type FitVerdict = 'good' | 'snug' | 'small';

export const FURNITURE_SIZES = {
  sofa: { widthCm: 90, lengthCm: 200 },
  bed: { widthCm: 152, lengthCm: 203 },
  table: { widthCm: 90, lengthCm: 180 },
  roundTable: { widthCm: 110, lengthCm: 110 },
} satisfies Record<string, Size>;

function addMargin({ widthCm, lengthCm }: Size, marginCm: number): Size {
  return { widthCm: widthCm + 2 * marginCm, lengthCm: lengthCm + 2 * marginCm };
}

/**
 * The smallest rug for each verdict. A good fit shows 15 cm beyond a sofa, 45 cm beyond a bed and
 * 60 cm around a table. Under a sofa or bed, the rug's length runs from side to side.
 */
const MINIMUM_SIZES: Record<Arrangement, Record<'good' | 'snug', Size>> = {
  sofa: {
    good: { widthCm: 150, lengthCm: FURNITURE_SIZES.sofa.lengthCm + 2 * 15 },
    snug: { widthCm: 120, lengthCm: 180 },
  },
  bed: {
    good: { widthCm: 180, lengthCm: FURNITURE_SIZES.bed.widthCm + 2 * 45 },
    snug: { widthCm: 150, lengthCm: FURNITURE_SIZES.bed.widthCm + 2 * 25 },
  },
  bedside: {
    good: { widthCm: 60, lengthCm: 180 },
    snug: { widthCm: 60, lengthCm: 90 },
  },
  table: {
    good: addMargin(FURNITURE_SIZES.table, 60),
    snug: addMargin(FURNITURE_SIZES.table, 45),
  },
  roundTable: {
    good: addMargin(FURNITURE_SIZES.roundTable, 60),
    snug: addMargin(FURNITURE_SIZES.roundTable, 35),
  },
};

const VERDICTS_BEST_FIRST = ['good', 'snug'] as const;

/** A runner lies beside a bed, and a round or square rug goes with a round table. */
export function getArrangement(furniture: Furniture, shape: string): Arrangement {
  if (furniture === 'bed' && shape === 'runner') return 'bedside';
  if (furniture === 'table' && (shape === 'round' || shape === 'square')) return 'roundTable';
  return furniture;
}

export function getFitVerdict(size: Size, arrangement: Arrangement): FitVerdict {
  const reachedVerdict = VERDICTS_BEST_FIRST.find((verdict) => {
    const minimumSize = MINIMUM_SIZES[arrangement][verdict];
    return size.widthCm >= minimumSize.widthCm && size.lengthCm >= minimumSize.lengthCm;
  });
  return reachedVerdict ?? 'small';
}

/** Returns the smallest candidate with the best available verdict, if that beats `currentSize`. */
export function findBetterSize<Candidate extends Size>(
  candidates: readonly Candidate[],
  currentSize: Size,
  arrangement: Arrangement,
): Candidate | undefined {
  const currentVerdict = getFitVerdict(currentSize, arrangement);
  const smallestFirst = [...candidates].sort(
    (first, second) => first.widthCm * first.lengthCm - second.widthCm * second.lengthCm,
  );
  for (const verdict of VERDICTS_BEST_FIRST) {
    if (verdict === currentVerdict) return undefined;
    const candidate = smallestFirst.find((size) => getFitVerdict(size, arrangement) === verdict);
    if (candidate) return candidate;
  }
  return undefined;
}
