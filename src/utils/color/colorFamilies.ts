import type { ColorFamily } from '@/services/api/generatedApi';

import { computeCiede2000 } from './ciede2000';
import { convertHexToLab, type Lab } from './lab';
import { findMinimum } from '../collections';

/** A dark, a middle and a light shade of each family, as dyed yarn shows them. */
export const FAMILY_SHADES: Record<ColorFamily, string[]> = {
  blue: ['#22324f', '#3b5b8c', '#93adc9'],
  teal: ['#1d4a4f', '#2f7f80', '#8fbcb8'],
  green: ['#2f4a33', '#5c7f50', '#a3b28c'],
  red: ['#641e20', '#a3352d', '#c25a4c'],
  orange: ['#9c4a22', '#cf7038', '#e6a06b'],
  yellow: ['#ad8226', '#ddb04a', '#ecd58e'],
  pink: ['#b36a76', '#dc9a9f', '#eec9c5'],
  purple: ['#3f2a4a', '#6f4a7e', '#ab93b8'],
  brown: ['#3f2b1f', '#6e4a31', '#9a7654'],
  beige: ['#b39d7c', '#d3bf9f', '#e6d9c1'],
  white: ['#e0dcd3', '#eeeadf', '#faf8f2'],
  grey: ['#5a5a5b', '#8d8c8a', '#bfbebb'],
  black: ['#141313', '#252322', '#3a3837'],
  multi: ['#a3352d', '#ddb04a', '#2f6f8c'],
};

const NAMED_SHADES = (Object.keys(FAMILY_SHADES) as ColorFamily[])
  .filter((family) => family !== 'multi')
  .flatMap((family) => FAMILY_SHADES[family].map((hex) => ({ family, lab: convertHexToLab(hex) })));

/** Returns the family that has the nearest shade. */
export function findColorFamily(color: Lab): ColorFamily {
  return findMinimum(NAMED_SHADES, ({ lab }) => computeCiede2000(color, lab)).family;
}
