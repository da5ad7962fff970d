import { CM_PER_INCH, type Size } from './sizes';

/** Estimates the knots in one rug, to two significant digits. */
export function estimateKnotCount(size: Size, shape: string, knotsPerSqIn: number): number {
  const boundingAreaSqIn = (size.widthCm * size.lengthCm) / CM_PER_INCH ** 2;
  const areaSqIn = shape === 'round' ? (boundingAreaSqIn * Math.PI) / 4 : boundingAreaSqIn;
  return Number((areaSqIn * knotsPerSqIn).toPrecision(2));
}
