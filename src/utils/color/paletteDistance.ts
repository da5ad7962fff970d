import { computeCiede2000 } from './ciede2000';
import type { Lab } from './lab';

export interface RugColor {
  lab: Lab;
  /** Fraction of the rug; a rug's shares add up to 1. */
  share: number;
}

/** A color's terms in the CIEDE2000 lower bound. A pair's weight is the sum of its two colors'. */
interface BoundTerms extends Lab {
  lightnessWeight: number;
  chromaWeight: number;
  hueSine: number;
}

const { abs, sqrt } = Math;
/** CIEDE2000 stretches the a axis, which raises a pair's mean chroma by less than this. */
const MAX_CHROMA_GAIN = 6.5;
const MAX_SQUARED_A_SCALE = 1.5 ** 2;
/** The rotation term keeps at least this fraction of the squared chroma and hue terms. */
const BLUE_ROTATION_FACTOR = 0.133; // 1 - sin 60°
const NON_BLUE_ROTATION_FACTOR = 0.999;
/** Keeps a bound valid despite floating-point rounding. */
const EPSILON = 1e-6;

function computeBoundTerms({ l, a, b }: Lab): BoundTerms {
  const chroma = sqrt(a * a + b * b);
  return {
    l,
    a,
    b,
    lightnessWeight: (1 + EPSILON + 0.015 * abs(l - 50)) / 2,
    chromaWeight: (1 + 0.045 * (chroma + MAX_CHROMA_GAIN)) / 2,
    hueSine: chroma > 0 ? b / chroma : 0,
  };
}

/** The rotation term is negative only if the hue and chroma differences have the same sign. */
function canRotationSubtract(a1: number, b1: number, a2: number, b2: number): boolean {
  const crossProduct = a1 * b2 - a2 * b1;
  const deltaSquaredA = a2 * a2 - a1 * a1;
  const deltaSquaredB = b2 * b2 - b1 * b1;
  // The chroma difference depends on the stretch of the a axis, so both extremes are checked.
  return (
    crossProduct * (deltaSquaredA + deltaSquaredB) > -EPSILON ||
    crossProduct * (MAX_SQUARED_A_SCALE * deltaSquaredA + deltaSquaredB) > -EPSILON
  );
}

/**
 * Lower bounds of the squared CIEDE2000 difference from `color` to each palette color, without
 * trigonometry. The weights are at least the formula's S_L and S_C, and S_C is at least S_H.
 */
function computeSquaredBounds(color: Lab, paletteTerms: BoundTerms[]): number[] {
  const { l, a, b, lightnessWeight, chromaWeight, hueSine } = computeBoundTerms(color);
  // The rotation term is negligible unless the mean hue is between 180° and 360°, which is where
  // the sines of the two hues have a negative sum.
  const maxBlueSine = EPSILON - hueSine;
  const paletteSize = paletteTerms.length;
  const squaredBounds = new Array<number>(paletteSize);
  for (let index = 0; index < paletteSize; index += 1) {
    const other = paletteTerms[index];
    const lightnessTerm = (l - other.l) / (lightnessWeight + other.lightnessWeight);
    const deltaA = a - other.a;
    const deltaB = b - other.b;
    const pairWeight = chromaWeight + other.chromaWeight;
    const isRotated = other.hueSine < maxBlueSine && canRotationSubtract(a, b, other.a, other.b);
    const factor = isRotated ? BLUE_ROTATION_FACTOR : NON_BLUE_ROTATION_FACTOR;
    squaredBounds[index] =
      lightnessTerm * lightnessTerm +
      (factor * (deltaA * deltaA + deltaB * deltaB)) / (pairWeight * pairWeight);
  }
  return squaredBounds;
}

/** Returns the index of the lowest value below `limit`, or -1 if there is none. */
function findLowestIndex(values: number[], limit: number): number {
  let lowestIndex = -1;
  let lowestValue = limit;
  for (let index = 0; index < values.length; index += 1) {
    if (values[index] < lowestValue) {
      lowestIndex = index;
      lowestValue = values[index];
    }
  }
  return lowestIndex;
}

/**
 * Returns a function for a rug's distance to `palette`, the mean of two CIEDE2000 figures: each rug
 * color to its nearest palette color, weighted by share, and each palette color to its nearest rug
 * color. A mean over all pairs would instead rank plain grey above a rug in the palette's colors.
 *
 * The function returns Infinity as soon as a lower bound exceeds `maxDistance`.
 */
export function createPaletteMetric(palette: Lab[]) {
  const paletteTerms = palette.map(computeBoundTerms);
  const paletteSize = palette.length;

  return function computeDistance(rugColors: RugColor[], maxDistance = Infinity): number {
    if (rugColors.length === 0 || paletteSize === 0) return Infinity;
    const maxSum = 2 * maxDistance + EPSILON;

    // One row of squared bounds per rug color, and one column per palette color.
    const rows: number[][] = [];
    const rowBounds: number[] = [];
    const columnMinima = new Array<number>(paletteSize).fill(Infinity);
    // The lower bound of the terms that are not yet computed exactly.
    let remainingBound = 0;
    for (let rowIndex = 0; rowIndex < rugColors.length; rowIndex += 1) {
      const row = computeSquaredBounds(rugColors[rowIndex].lab, paletteTerms);
      let rowMinimum = Infinity;
      for (let index = 0; index < paletteSize; index += 1) {
        const squaredBound = row[index];
        if (squaredBound < rowMinimum) rowMinimum = squaredBound;
        if (squaredBound < columnMinima[index]) columnMinima[index] = squaredBound;
      }
      rows[rowIndex] = row;
      rowBounds[rowIndex] = sqrt(rowMinimum) * rugColors[rowIndex].share;
      remainingBound += rowBounds[rowIndex];
    }
    for (let index = 0; index < paletteSize; index += 1) {
      remainingBound += sqrt(columnMinima[index]) / paletteSize;
    }

    const columnDistances = new Array<number>(paletteSize).fill(Infinity);
    let rugToPalette = 0;
    for (let rowIndex = 0; rowIndex < rugColors.length; rowIndex += 1) {
      if (rugToPalette + remainingBound > maxSum) return Infinity;
      const { lab, share } = rugColors[rowIndex];
      const row = rows[rowIndex];
      let nearestDistance = Infinity;
      let index = findLowestIndex(row, Infinity);
      while (index >= 0) {
        const distance = computeCiede2000(lab, palette[index]);
        if (distance < nearestDistance) nearestDistance = distance;
        if (distance < columnDistances[index]) columnDistances[index] = distance;
        row[index] = Infinity; // Excludes the pair from later searches.
        index = findLowestIndex(row, nearestDistance * nearestDistance);
      }
      rugToPalette += nearestDistance * share;
      remainingBound -= rowBounds[rowIndex];
    }

    let paletteSum = 0;
    for (let index = 0; index < paletteSize; index += 1) {
      if (rugToPalette + paletteSum / paletteSize + remainingBound > maxSum) return Infinity;
      let nearestDistance = columnDistances[index];
      for (let rowIndex = 0; rowIndex < rugColors.length; rowIndex += 1) {
        if (rows[rowIndex][index] >= nearestDistance * nearestDistance) continue;
        const distance = computeCiede2000(rugColors[rowIndex].lab, palette[index]);
        if (distance < nearestDistance) nearestDistance = distance;
      }
      paletteSum += nearestDistance;
      remainingBound -= sqrt(columnMinima[index]) / paletteSize;
    }
    return (rugToPalette + paletteSum / paletteSize) / 2;
  };
}
