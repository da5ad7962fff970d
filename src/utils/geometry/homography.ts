import type { Point } from './primitives';

type MatrixRow = readonly [number, number, number];

/** A row-major 3 × 3 projective map between two planes, defined up to a scale factor. */
export type Homography = readonly [MatrixRow, MatrixRow, MatrixRow];

export function applyHomography([rowX, rowY, rowW]: Homography, { x, y }: Point): Point {
  const w = rowW[0] * x + rowW[1] * y + rowW[2];
  return {
    x: (rowX[0] * x + rowX[1] * y + rowX[2]) / w,
    y: (rowY[0] * x + rowY[1] * y + rowY[2]) / w,
  };
}

/** Returns the adjugate, which equals the inverse up to the scale factor. */
export function invertHomography([[a, b, c], [d, e, f], [g, h, i]]: Homography): Homography {
  return [
    [e * i - f * h, c * h - b * i, b * f - c * e],
    [f * g - d * i, a * i - c * g, c * d - a * f],
    [d * h - e * g, b * g - a * h, a * e - b * d],
  ];
}
