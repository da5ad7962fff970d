import type { IndexRug, Material } from '@/services/api/generatedApi';
import {
  buildAnswers,
  buildIndexRug,
  buildIndexRugs,
  buildMatchableCatalog,
  RED,
} from '@/testing/matchingBuilders';

import { findMatches } from '../matches';
import { computeColorPoints, computeDurabilityPoints } from '../points';
import { describeMatch } from '../reason';
import type { StudioAnswers, Traffic } from '../types';

const RUNNER: Partial<IndexRug> = { shape: 'runner', variants: [['7', 75, 300, 29_900]] };

function matchRug(rug: Partial<IndexRug>, answers: Partial<StudioAnswers> = {}) {
  return findMatches(buildMatchableCatalog([buildIndexRug(rug)]), buildAnswers(answers));
}

describe('size', () => {
  it.each([
    [300, 360, '13'],
    [360, 300, '13'],
    [299, 360, '12'],
    [300, 359, '12'],
    [330, 420, '14'],
  ])('on a %d × %d floor is variant %s', async (floorWidthCm, floorLengthCm, expectedId) => {
    const { matches } = await matchRug({}, { floorWidthCm, floorLengthCm });

    expect(matches[0].variant.id).toBe(expectedId);
  });

  it.each([
    ['runner', 'hallway', 1],
    ['runner', 'kitchen', 0],
    ['rectangle', 'hallway', 0],
  ] as const)('with 15 cm around a %s in a %s gives %d matches', async (shape, roomType, count) => {
    const answers = { roomType, floorWidthCm: 105, floorLengthCm: 330 };

    expect((await matchRug({ ...RUNNER, shape }, answers)).matches).toHaveLength(count);
  });

  it('that fits nowhere names the smallest floor that would do', async () => {
    const result = await matchRug({}, { floorWidthCm: 100, floorLengthCm: 100 });

    expect(result).toMatchObject({ matches: [], smallestFloor: { widthCm: 120, lengthCm: 150 } });
  });

  it('is not blamed for an empty catalog', async () => {
    expect((await findMatches(buildMatchableCatalog([]), buildAnswers())).smallestFloor).toBeNull();
  });
});

describe('points', () => {
  it.each([
    [0, 40],
    [5, 40],
    [15, 20],
    [24, 2],
    [60, 0],
  ])('for a color distance of %d are %d', (distance, expectedPoints) => {
    expect(computeColorPoints(distance)).toBe(expectedPoints);
  });

  it.each([
    ['rectangle', 25],
    ['round', 20],
  ] as const)('for a %s that touches the clearance are %d', async (shape, expectedPoints) => {
    const rug: Partial<IndexRug> = { shape, variants: [['1', 240, 240, 99_900]] };

    const { matches } = await matchRug(rug, { floorWidthCm: 300, floorLengthCm: 300 });

    expect(matches[0].points.size).toBe(expectedPoints);
  });

  it.each([
    [['tribal', 'oriental'], 20],
    [['floral'], 10],
    [['tribal'], 0],
  ])('for styles %j when Oriental is chosen are %d', async (styleCategoryIds, expectedPoints) => {
    expect((await matchRug({ styleCategoryIds })).matches[0].points.style).toBe(expectedPoints);
  });

  it.each<[Material[], Traffic, number]>([
    [['silk'], 'low', 15],
    [['silk'], 'medium', 9],
    [['jute'], 'medium', 14],
    [['wool'], 'high', 15],
    [['jute'], 'high', 13],
    [['silk'], 'high', 3],
    [['wool', 'silk'], 'high', 9],
  ])('for %j under %s traffic are %d', (materials, traffic, expectedPoints) => {
    expect(computeDurabilityPoints(materials, traffic)).toBe(expectedPoints);
  });
});

it('keeps the 20 highest scores of the whole catalog', async () => {
  const rugs = [...buildIndexRugs(500), buildIndexRug({ id: '999', colors: [[RED, 100]] })];

  const { matches } = await findMatches(
    buildMatchableCatalog(rugs),
    buildAnswers({ palette: [RED] }),
  );

  expect([matches[0].rug.id, matches.length]).toEqual(['999', 20]);
});

it.each<[Partial<IndexRug>, Partial<StudioAnswers>, string]>([
  [{}, {}, 'Echoes the blue in your room and leaves 30 cm of floor clear.'],
  [
    {},
    { colorFamily: 'blue', floorWidthCm: 900 },
    'Brings in the blue you chose and has the Oriental style you like.',
  ],
  [
    { materials: ['jute'], styleCategoryIds: ['floral'] },
    { palette: [RED], traffic: 'high', floorWidthCm: 900 },
    'Has jute that stands up to busy days and is close to the Oriental style.',
  ],
  [
    { materials: ['silk'], styleCategoryIds: [] },
    { palette: [RED], traffic: 'high' },
    'Leaves 30 cm of floor clear and has silk that needs gentle use.',
  ],
])('names the two parts with the most points: %#', async (rug, overrides, expectedReason) => {
  const { matches, answers } = await matchRug(rug, overrides);
  const { categories } = buildMatchableCatalog([]);

  expect(describeMatch(matches[0], { answers, categories, unitSystem: 'metric' })).toBe(
    expectedReason,
  );
});
