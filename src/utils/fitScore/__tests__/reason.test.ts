import type { IndexRug } from '@/services/api/generatedApi';
import { buildMatchableCatalog, matchRug, RED } from '@/testing/matchingBuilders';

import { describeMatch } from '../reason';
import type { StudioAnswers } from '../types';

it.each<[Partial<IndexRug>, Partial<StudioAnswers>, string]>([
  [{}, {}, 'Echoes the blue in your room and leaves 30 cm of floor clear.'],
  [
    {},
    { colorFamily: 'blue', floorWidthCm: 900 },
    'Brings in the blue you chose and matches your Oriental style.',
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
