import { BEIGE, BLUE, buildIndexRug, buildIndexRugs, RED } from '@/testing/matchingBuilders';

import { decodeRug } from '../../catalogIndex';
import { computeCiede2000 } from '../ciede2000';
import { MAX_COLOR_MATCHES, rankByColor } from '../colorMatches';
import { convertHexToLab } from '../lab';

const buildRug = (id: string, ...colors: [string, number][]) =>
  decodeRug(buildIndexRug({ id, colors }));

it('averages the share-weighted rug distance and the palette distance', async () => {
  const redToBlue = computeCiede2000(convertHexToLab(RED), convertHexToLab(BLUE));

  const [match] = await rankByColor([buildRug('1', [BLUE, 75], [RED, 25])], [BLUE]);

  expect(match.colorDistance).toBeCloseTo((0.25 * redToBlue + 0) / 2);
});

it('ranks a rug in the palette’s colors above a part of them and above plain grey', async () => {
  const rugs = [
    buildRug('grey', ['#8d8c8a', 100]),
    buildRug('part', [BLUE, 100]),
    buildRug('all', [BLUE, 34], [RED, 33], [BEIGE, 33]),
  ];

  const matches = await rankByColor(rugs, [BLUE, RED, BEIGE]);

  expect(matches.map(({ id }) => id)).toEqual(['all', 'part', 'grey']);
});

it('finds the nearest rug at the end of a large catalog', async () => {
  const rugs = [...buildIndexRugs(700).map(decodeRug), buildRug('red', [RED, 100])];

  const matches = await rankByColor(rugs, [RED]);

  expect(matches[0].id).toBe('red');
});

it('returns at most MAX_COLOR_MATCHES rugs', async () => {
  const rugs = buildIndexRugs(MAX_COLOR_MATCHES + 1).map(decodeRug);

  expect(await rankByColor(rugs, [RED])).toHaveLength(MAX_COLOR_MATCHES);
});

it('lets other work run while it ranks a large catalog', async () => {
  const handleTouch = jest.fn();
  setTimeout(handleTouch, 0);

  await rankByColor(buildIndexRugs(700).map(decodeRug), [RED]);

  expect(handleTouch).toHaveBeenCalled();
});

it('stops ranking once it is aborted', async () => {
  const controller = new AbortController();
  const rugs = [...buildIndexRugs(700).map(decodeRug), buildRug('red', [RED, 100])];

  const ranking = rankByColor(rugs, [RED], controller.signal);
  controller.abort();

  expect((await ranking)[0].id).not.toBe('red');
});
