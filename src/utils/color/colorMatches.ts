import { convertHexToLab } from './lab';
import { computePaletteDistance } from './paletteDistance';
import type { MatchableRug } from '../catalogIndex';
import { processInBatches } from '../collections';

export interface ColorMatch extends MatchableRug {
  colorDistance: number;
}

export const MAX_COLOR_MATCHES = 60;

/** Returns the rugs nearest to `palette`, the nearest first. Ties keep the catalog's order. */
export async function rankByColor(
  rugs: MatchableRug[],
  palette: string[],
  signal?: AbortSignal,
): Promise<ColorMatch[]> {
  const paletteColors = palette.map(convertHexToLab);
  let nearest: { rug: MatchableRug; colorDistance: number }[] = [];
  const rankBatch = (batch: MatchableRug[]) => {
    const candidates = batch.map((rug) => ({
      rug,
      colorDistance: computePaletteDistance(rug.colors, paletteColors),
    }));
    nearest = [...nearest, ...candidates]
      .sort((first, second) => first.colorDistance - second.colorDistance)
      .slice(0, MAX_COLOR_MATCHES);
  };
  await processInBatches(rugs, rankBatch, signal);
  return nearest.map(({ rug, colorDistance }) => ({ ...rug, colorDistance }));
}
