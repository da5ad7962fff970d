import { computeCiede2000 } from './ciede2000';
import type { Lab } from './lab';

export interface RugColor {
  lab: Lab;
  /** Fraction of the rug; a rug's shares add up to 1. */
  share: number;
}

/**
 * The mean of two CIEDE2000 figures: each rug color to its nearest palette color, weighted by
 * share, and each palette color to its nearest rug color. A mean over all pairs would instead rank
 * plain grey above a rug in the palette's own colors.
 */
export function computePaletteDistance(rugColors: RugColor[], palette: Lab[]): number {
  const paletteDistances = palette.map(() => Infinity);
  let rugToPalette = 0;
  for (const { lab, share } of rugColors) {
    let nearestDistance = Infinity;
    for (let index = 0; index < palette.length; index += 1) {
      const distance = computeCiede2000(lab, palette[index]);
      if (distance < nearestDistance) nearestDistance = distance;
      if (distance < paletteDistances[index]) paletteDistances[index] = distance;
    }
    rugToPalette += nearestDistance * share;
  }
  const paletteToRug = paletteDistances.reduce((sum, distance) => sum + distance) / palette.length;
  return (rugToPalette + paletteToRug) / 2;
}
