import type { IndexRug, Material } from '@/services/api/generatedApi';
import { matchRug } from '@/testing/matchingBuilders';

import { computeColorPoints, computeDurabilityPoints } from '../points';
import type { Traffic } from '../types';

it.each([
  [0, 40],
  [5, 40],
  [15, 20],
  [24, 2],
  [60, 0],
])('maps a color distance of %d to %d points', (distance, expectedPoints) => {
  expect(computeColorPoints(distance)).toBe(expectedPoints);
});

it.each([
  ['rectangle', 25],
  ['round', 20],
] as const)('gives a %s that fills the usable floor %d points', async (shape, expectedPoints) => {
  const rug: Partial<IndexRug> = { shape, variants: [['1', 240, 240, 99_900]] };

  const { matches } = await matchRug(rug, { floorWidthCm: 300, floorLengthCm: 300 });

  expect(matches[0].points.size).toBe(expectedPoints);
});

it.each([
  [['tribal', 'oriental'], 20],
  [['floral'], 10],
  [['tribal'], 0],
])(
  'gives styles %j %d points when Oriental is chosen',
  async (styleCategoryIds, expectedPoints) => {
    expect((await matchRug({ styleCategoryIds })).matches[0].points.style).toBe(expectedPoints);
  },
);

it.each<[Material[], Traffic, number]>([
  [['silk'], 'low', 15],
  [['silk'], 'medium', 9],
  [['jute'], 'medium', 14],
  [['wool'], 'high', 15],
  [['jute'], 'high', 13],
  [['silk'], 'high', 3],
  [['wool', 'silk'], 'high', 9],
])('gives %j under %s traffic %d points', (materials, traffic, expectedPoints) => {
  expect(computeDurabilityPoints(materials, traffic)).toBe(expectedPoints);
});
