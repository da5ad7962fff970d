import { convertHexToLab } from './lab';
import { createPaletteMetric } from './paletteDistance';
import type { MatchableRug } from '../catalogIndex';
import { insertSorted, processInBatches } from '../collections';

export interface ColorMatch extends MatchableRug {
  colorDistance: number;
}

export const MAX_COLOR_MATCHES = 60;

interface Candidate {
  rug: MatchableRug;
  colorDistance: number;
}

function compareCandidates(first: Candidate, second: Candidate): number {
  return first.colorDistance - second.colorDistance;
}

/** Returns the rugs nearest to `palette`, the nearest first. Ties keep the catalog's order. */
export async function rankByColor(
  rugs: MatchableRug[],
  palette: string[],
  signal?: AbortSignal,
): Promise<ColorMatch[]> {
  const computeDistance = createPaletteMetric(palette.map(convertHexToLab));
  const nearest: Candidate[] = [];
  const rankBatch = (batch: MatchableRug[]) => {
    for (const rug of batch) {
      const maxDistance = nearest[MAX_COLOR_MATCHES - 1]?.colorDistance ?? Infinity;
      const colorDistance = computeDistance(rug.colors, maxDistance);
      if (colorDistance > maxDistance) continue;
      insertSorted(nearest, { rug, colorDistance }, compareCandidates, MAX_COLOR_MATCHES);
    }
  };
  await processInBatches(rugs, rankBatch, signal);
  return nearest.map(({ rug, colorDistance }) => ({ ...rug, colorDistance }));
}
