import { t } from '@/i18n';
import type { CategoryTile } from '@/services/api/generatedApi';

import { computeMarginCm } from './clearance';
import { DURABILITY_FACTORS, MAX_POINTS, SCORE_PARTS } from './points';
import type { Match, ScorePart, StudioAnswers } from './types';
import { findMinimum } from '../collections';
import { computeCiede2000 } from '../color/ciede2000';
import { formatColorName } from '../color/colorNames';
import { convertHexToLab } from '../color/lab';
import { formatLength, type UnitSystem } from '../sizes';

export interface ReasonContext {
  answers: StudioAnswers;
  categories: CategoryTile[];
  unitSystem: UnitSystem;
}

/** Below these a part is described without praise, even when it is one of the top two. */
const MIN_SIMILAR_COLOR_POINTS = 24;
const MIN_SHARED_COLOR_POINTS = 12;
const MIN_DURABLE_FACTOR = 0.8;

function describeColor({ rug, points }: Match, { answers }: ReasonContext): string {
  if (points.color < MIN_SHARED_COLOR_POINTS) return t('studio.reason.contrastingColor');
  if (points.color < MIN_SIMILAR_COLOR_POINTS) return t('studio.reason.sharedColor');
  if (answers.colorFamily === 'multi') return t('studio.reason.multicolor');
  if (answers.colorFamily) {
    const color = t(`catalog.color.${answers.colorFamily}`).toLowerCase();
    return t('studio.reason.familyColor', { color });
  }
  const roomColor = findMinimum(answers.palette, (hex) =>
    computeCiede2000(convertHexToLab(hex), rug.colors[0].lab),
  );
  return t('studio.reason.roomColor', { color: formatColorName(roomColor).toLowerCase() });
}

function describeSize({ variant }: Match, { answers, unitSystem }: ReasonContext): string {
  const margin = formatLength(computeMarginCm(answers, variant), unitSystem);
  return t('studio.reason.margin', { margin });
}

function describeStyle({ points }: Match, { answers, categories }: ReasonContext): string {
  // Only a category in the index can earn points, so the id never shows in practice.
  const style = categories.find(({ id }) => id === answers.style)?.name ?? answers.style;
  const isChosenStyle = points.style === MAX_POINTS.style;
  return t(isChosenStyle ? 'studio.reason.chosenStyle' : 'studio.reason.relatedStyle', { style });
}

function describeDurability({ rug }: Match, { answers: { traffic } }: ReasonContext): string {
  const factors = DURABILITY_FACTORS[traffic];
  const mostDurable = findMinimum(rug.materials, (material) => -factors[material]);
  const material = t(`catalog.material.${mostDurable}`).toLowerCase();
  const wording = factors[mostDurable] < MIN_DURABLE_FACTOR ? 'delicate' : traffic;
  return t(`studio.reason.durability.${wording}`, { material });
}

const DESCRIBERS: Record<ScorePart, (match: Match, context: ReasonContext) => string> = {
  color: describeColor,
  size: describeSize,
  style: describeStyle,
  durability: describeDurability,
};

/** One sentence on the two parts with the most points. */
export function describeMatch(match: Match, context: ReasonContext): string {
  const [first, second] = [...SCORE_PARTS]
    .sort((part, otherPart) => match.points[otherPart] - match.points[part])
    .slice(0, 2)
    .map((part) => DESCRIBERS[part](match, context));
  const sentence = t('studio.reason.sentence', { first, second });
  return sentence[0].toUpperCase() + sentence.slice(1);
}
