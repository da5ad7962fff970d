import { chooseVariant, computeAreaCm2, findSmallestFloor, getUsableFloor } from './clearance';
import {
  computeColorPoints,
  computeDurabilityPoints,
  computeSizePoints,
  computeStylePoints,
} from './points';
import type { Match, StudioAnswers, StudioResult } from './types';
import type { MatchableCatalog, MatchableRug } from '../catalogIndex';
import { processInBatches } from '../collections';
import { convertHexToLab } from '../color/lab';
import { computePaletteDistance } from '../color/paletteDistance';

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
  const palette = answers.palette.map(convertHexToLab);
  const relatedStyles = categories.find(({ id }) => id === answers.style)?.relatedCategoryIds ?? [];

  function scoreRug(rug: MatchableRug): Match | null {
    const usableFloor = getUsableFloor(answers, rug.shape);
    const variant = chooseVariant(rug, usableFloor);
    if (!variant) return null;
    const colorDistance = computePaletteDistance(rug.colors, palette);
    const points = {
      color: computeColorPoints(colorDistance),
      size: computeSizePoints(computeAreaCm2(variant, rug.shape), computeAreaCm2(usableFloor)),
      style: computeStylePoints(rug.styleCategoryIds, answers.style, relatedStyles),
      durability: computeDurabilityPoints(rug.materials, answers.traffic),
    };
    const score = points.color + points.size + points.style + points.durability;
    return { rug, variant, score, points, colorDistance };
  }

  let matches: Match[] = [];
  const rankBatch = (batch: MatchableRug[]) => {
    const candidates = batch.map(scoreRug).filter((match) => match !== null);
    matches = [...matches, ...candidates].sort(compareMatches).slice(0, MAX_MATCHES);
  };
  await processInBatches(rugs, rankBatch, signal);

  const isFloorTooSmall = matches.length === 0 && rugs.length > 0;
  const smallestFloor = isFloorTooSmall ? findSmallestFloor(rugs, answers.roomType) : null;
  return { answers, matches, smallestFloor };
}
