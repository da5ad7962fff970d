import { chooseVariant, computeAreaCm2, findSmallestFloor, getUsableFloor } from './clearance';
import {
  computeColorPoints,
  computeDurabilityPoints,
  computeMaxColorDistance,
  computeSizePoints,
  computeStylePoints,
  MAX_POINTS,
} from './points';
import type { Match, StudioAnswers, StudioResult } from './types';
import type { MatchableCatalog, MatchableRug } from '../catalogIndex';
import { insertSorted, processInBatches } from '../collections';
import { convertHexToLab } from '../color/lab';
import { createPaletteMetric } from '../color/paletteDistance';

const MAX_MATCHES = 20;

function compareMatches(first: Match, second: Match): number {
  return second.score - first.score || first.colorDistance - second.colorDistance;
}

/** Returns the best matches, the highest score first. A rug with no size that fits is left out. */
export async function findMatches(
  { categories, rugs }: MatchableCatalog,
  answers: StudioAnswers,
  signal?: AbortSignal,
): Promise<StudioResult> {
  const computeDistance = createPaletteMetric(answers.palette.map(convertHexToLab));
  const relatedStyles = categories.find(({ id }) => id === answers.style)?.relatedCategoryIds ?? [];

  /** Returns null if no variant fits or the score cannot reach `minScore`. */
  function scoreRug(rug: MatchableRug, minScore: number): Match | null {
    const usableFloor = getUsableFloor(answers, rug.shape);
    const variant = chooseVariant(rug, usableFloor);
    if (!variant) return null;
    const size = computeSizePoints(computeAreaCm2(variant, rug.shape), computeAreaCm2(usableFloor));
    const style = computeStylePoints(rug.styleCategoryIds, answers.style, relatedStyles);
    const durability = computeDurabilityPoints(rug.materials, answers.traffic);
    const minColorPoints = minScore - size - style - durability;
    if (minColorPoints > MAX_POINTS.color) return null;

    const colorDistance = computeDistance(rug.colors, computeMaxColorDistance(minColorPoints));
    const color = computeColorPoints(colorDistance);
    if (color < minColorPoints) return null;
    const score = color + size + style + durability;
    return { rug, variant, score, points: { color, size, style, durability }, colorDistance };
  }

  const matches: Match[] = [];
  const rankBatch = (batch: MatchableRug[]) => {
    for (const rug of batch) {
      const match = scoreRug(rug, matches[MAX_MATCHES - 1]?.score ?? 0);
      if (match) insertSorted(matches, match, compareMatches, MAX_MATCHES);
    }
  };
  await processInBatches(rugs, rankBatch, signal);

  const isFloorTooSmall = matches.length === 0 && rugs.length > 0;
  const smallestFloor = isFloorTooSmall ? findSmallestFloor(rugs, answers.roomType) : null;
  return { answers, matches, smallestFloor };
}
