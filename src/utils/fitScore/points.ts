import type { Material } from '@/services/api/generatedApi';

import type { ScorePart, Traffic } from './types';

export const MAX_POINTS: Record<ScorePart, number> = {
  color: 40,
  size: 25,
  style: 20,
  durability: 15,
};
export const SCORE_PARTS = Object.keys(MAX_POINTS) as ScorePart[];

export const DURABILITY_FACTORS: Record<Traffic, Record<Material, number>> = {
  low: { wool: 1, jute: 1, silk: 1 },
  medium: { wool: 1, jute: 0.9, silk: 0.6 },
  high: { wool: 1, jute: 0.85, silk: 0.2 },
};

const FULL_POINTS_DISTANCE = 5;
const ZERO_POINTS_DISTANCE = 25;
const RELATED_STYLE_POINTS = 10;

export function computeColorPoints(colorDistance: number): number {
  if (colorDistance <= FULL_POINTS_DISTANCE) return MAX_POINTS.color;
  if (colorDistance >= ZERO_POINTS_DISTANCE) return 0;
  const ratio =
    (ZERO_POINTS_DISTANCE - colorDistance) / (ZERO_POINTS_DISTANCE - FULL_POINTS_DISTANCE);
  return Math.round(MAX_POINTS.color * ratio);
}

/** An upper bound of the color distance that earns at least `colorPoints`. */
export function computeMaxColorDistance(colorPoints: number): number {
  if (colorPoints <= 0) return Infinity;
  // One point less allows for the rounding in computeColorPoints.
  const ratio = (colorPoints - 1) / MAX_POINTS.color;
  return ZERO_POINTS_DISTANCE - ratio * (ZERO_POINTS_DISTANCE - FULL_POINTS_DISTANCE);
}

export function computeSizePoints(rugAreaCm2: number, usableAreaCm2: number): number {
  return Math.round((MAX_POINTS.size * rugAreaCm2) / usableAreaCm2);
}

export function computeStylePoints(rugStyles: string[], style: string, relatedStyles: string[]) {
  if (rugStyles.includes(style)) return MAX_POINTS.style;
  return rugStyles.some((rugStyle) => relatedStyles.includes(rugStyle)) ? RELATED_STYLE_POINTS : 0;
}

export function computeDurabilityPoints(materials: Material[], traffic: Traffic): number {
  if (materials.length === 0) return 0;
  const factors = DURABILITY_FACTORS[traffic];
  const factorSum = materials.reduce((sum, material) => sum + factors[material], 0);
  return Math.round((MAX_POINTS.durability * factorSum) / materials.length);
}
