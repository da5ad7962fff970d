import {
  buildAnswers,
  buildIndexRug,
  buildIndexRugs,
  buildMatchableCatalog,
  RED,
} from '@/testing/matchingBuilders';

import { findMatches } from '../matches';

it('returns at most 20 matches', async () => {
  const { matches } = await findMatches(buildMatchableCatalog(buildIndexRugs(21)), buildAnswers());

  expect(matches).toHaveLength(20);
});

it('finds the highest score at the end of a large catalog', async () => {
  const rugs = [...buildIndexRugs(500), buildIndexRug({ id: '999', colors: [[RED, 100]] })];

  const { matches } = await findMatches(
    buildMatchableCatalog(rugs),
    buildAnswers({ palette: [RED] }),
  );

  expect(matches[0].rug.id).toBe('999');
});

it('ranks the nearer color first when scores are equal', async () => {
  const rugs = [buildIndexRug({ id: '1', colors: [['#3d5d8e', 100]] }), buildIndexRug({ id: '2' })];

  const { matches } = await findMatches(buildMatchableCatalog(rugs), buildAnswers());

  expect(matches.map(({ rug, score }) => [rug.id, score])).toEqual([
    ['2', 97],
    ['1', 97],
  ]);
});

it('returns no smallest floor for an empty catalog', async () => {
  expect((await findMatches(buildMatchableCatalog([]), buildAnswers())).smallestFloor).toBeNull();
});
