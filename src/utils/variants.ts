import type { Size } from './sizes';

/** The most common living-room size. */
const DEFAULT_SIZE: Size = { widthCm: 160, lengthCm: 230 };

/** The candidate whose sides differ least from `target`, or undefined for an empty list. */
export function findClosestSize<Candidate extends Size>(
  candidates: Candidate[],
  target: Size,
): Candidate | undefined {
  const computeDifference = ({ widthCm, lengthCm }: Size) =>
    Math.hypot(widthCm - target.widthCm, lengthCm - target.lengthCm);
  return [...candidates].sort((a, b) => computeDifference(a) - computeDifference(b))[0];
}

/** The variant with `variantId`, or else the one closest to `DEFAULT_SIZE`. */
export function selectVariant<Variant extends Size & { id: string }>(
  variants: Variant[],
  variantId: string | undefined,
): Variant | undefined {
  return variants.find(({ id }) => id === variantId) ?? findClosestSize(variants, DEFAULT_SIZE);
}
