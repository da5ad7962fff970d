import {
  array,
  assert,
  asyncProperty,
  constantFrom,
  integer,
  record,
  subarray,
  tuple,
} from 'fast-check';

import type { IndexRug, Material, Shape } from '@/services/api/generatedApi';
import { buildAnswers, buildIndexRug, buildMatchableCatalog } from '@/testing/matchingBuilders';

import { ROOM_TYPES, TRAFFIC_LEVELS } from '../../studioQuestions';
import { findMatches } from '../matches';
import type { Match, StudioAnswers } from '../types';

const STYLES = ['oriental', 'floral', 'tribal'];

const hexColors = integer({ min: 0, max: 0xffffff }).map(
  (value) => `#${value.toString(16).padStart(6, '0')}`,
);
// Multiples of 5 cm often land exactly on the clearance.
const generateSides = (maxCm: number) =>
  integer({ min: 10, max: maxCm / 5 }).map((step) => step * 5);
const variants = tuple(generateSides(400), generateSides(400)).map(
  (sides): IndexRug['variants'][number] => ['1', Math.min(...sides), Math.max(...sides), 9900],
);
const rugs = record({
  shape: constantFrom<Shape>('rectangle', 'round', 'runner', 'square'),
  materials: subarray<Material>(['wool', 'silk', 'jute']),
  styleCategoryIds: subarray(STYLES),
  colors: array(tuple(hexColors, integer({ min: 1, max: 100 })), { minLength: 1, maxLength: 5 }),
  variants: array(variants, { minLength: 1, maxLength: 6 }),
}).map(buildIndexRug);
const catalogs = array(rugs, { minLength: 1, maxLength: 30 }).map(buildMatchableCatalog);
const answerSets = record({
  roomType: constantFrom(...ROOM_TYPES),
  floorWidthCm: generateSides(600),
  floorLengthCm: generateSides(600),
  traffic: constantFrom(...TRAFFIC_LEVELS),
  style: constantFrom(...STYLES),
  palette: array(hexColors, { minLength: 1, maxLength: 6 }),
}).map(buildAnswers);

const RUN_OPTIONS = { seed: 1979, numRuns: 500 };

function assertForEveryMatch(checkMatch: (match: Match, answers: StudioAnswers) => void) {
  const property = asyncProperty(catalogs, answerSets, async (catalog, answers) => {
    const { matches } = await findMatches(catalog, answers);
    matches.forEach((match) => checkMatch(match, answers));
  });
  return assert(property, RUN_OPTIONS);
}

function keepsClearance(size: Match['variant'], shape: Shape, answers: StudioAnswers) {
  const clearanceCm = answers.roomType === 'hallway' && shape === 'runner' ? 15 : 30;
  const fitsAs = (widthCm: number, lengthCm: number) =>
    (answers.floorWidthCm - widthCm) / 2 >= clearanceCm &&
    (answers.floorLengthCm - lengthCm) / 2 >= clearanceCm;
  return fitsAs(size.widthCm, size.lengthCm) || fitsAs(size.lengthCm, size.widthCm);
}

it('gives every match an integer score from 0 to 100', () =>
  assertForEveryMatch(({ score }) => {
    expect(Number.isInteger(score) && score >= 0 && score <= 100).toBe(true);
  }));

it('makes every score the sum of its parts', () =>
  assertForEveryMatch(({ score, points }) => {
    expect(score).toBe(Object.values(points).reduce((sum, partPoints) => sum + partPoints));
  }));

it('never chooses a variant that violates the clearance', () =>
  assertForEveryMatch(({ rug, variant }, answers) => {
    expect(keepsClearance(variant, rug.shape, answers)).toBe(true);
  }));

it('chooses the largest variant that keeps the clearance', () =>
  assertForEveryMatch(({ rug, variant }, answers) => {
    const fittingAreas = rug.variants
      .filter((size) => keepsClearance(size, rug.shape, answers))
      .map((size) => size.widthCm * size.lengthCm);

    expect(variant.widthCm * variant.lengthCm).toBe(Math.max(...fittingAreas));
  }));

it('returns the same scores as matching each rug separately', () => {
  const largeCatalogs = array(rugs, { minLength: 40, maxLength: 60 }).map(buildMatchableCatalog);
  const property = asyncProperty(largeCatalogs, answerSets, async (catalog, answers) => {
    const separateResults = await Promise.all(
      catalog.rugs.map((rug) => findMatches({ ...catalog, rugs: [rug] }, answers)),
    );
    const expectedScores = separateResults
      .flatMap(({ matches }) => matches.map(({ score }) => score))
      .sort((first, second) => second - first)
      .slice(0, 20);

    const { matches } = await findMatches(catalog, answers);

    expect(matches.map(({ score }) => score)).toEqual(expectedScores);
  });
  return assert(property, { ...RUN_OPTIONS, numRuns: 100 });
});

it('finds a match on the floor that it names when nothing fits', () => {
  const property = asyncProperty(catalogs, answerSets, async (catalog, answers) => {
    const tinyRoom = { ...answers, floorWidthCm: 50, floorLengthCm: 50 };
    const { widthCm, lengthCm } = (await findMatches(catalog, tinyRoom)).smallestFloor!;
    const namedRoom = { ...answers, floorWidthCm: widthCm, floorLengthCm: lengthCm };

    expect((await findMatches(catalog, namedRoom)).matches).not.toEqual([]);
  });
  return assert(property, RUN_OPTIONS);
});
