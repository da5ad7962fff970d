import type { Size } from './sizes';

export type GapVerdict =
  | { kind: 'fitsLength'; spareCm: number }
  | { kind: 'fitsWidth' }
  | { kind: 'tooNarrow'; shortfallCm: number };

/** Compares one measured floor distance with a rug whose width is at most its length. */
export function compareGapWithRug(gapCm: number, { widthCm, lengthCm }: Size): GapVerdict {
  if (gapCm >= lengthCm) return { kind: 'fitsLength', spareCm: gapCm - lengthCm };
  if (gapCm >= widthCm) return { kind: 'fitsWidth' };
  return { kind: 'tooNarrow', shortfallCm: widthCm - gapCm };
}
