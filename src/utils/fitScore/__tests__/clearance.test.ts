import type { IndexRug } from '@/services/api/generatedApi';
import { matchRug } from '@/testing/matchingBuilders';

import { computeMarginCm } from '../clearance';

const RUNNER: Partial<IndexRug> = { shape: 'runner', variants: [['7', 75, 300, 29_900]] };

it.each([
  [300, 360, '13'],
  [360, 300, '13'],
  [299, 360, '12'],
  [300, 359, '12'],
  [330, 420, '14'],
])('on a %d × %d floor chooses variant %s', async (floorWidthCm, floorLengthCm, expectedId) => {
  const { matches } = await matchRug({}, { floorWidthCm, floorLengthCm });

  expect(matches[0].variant.id).toBe(expectedId);
});

it.each([
  ['runner', 'hallway', 1],
  ['runner', 'kitchen', 0],
  ['rectangle', 'hallway', 0],
] as const)(
  'with 15 cm around a %s in a %s gives %d matches',
  async (shape, roomType, expectedCount) => {
    const answers = { roomType, floorWidthCm: 105, floorLengthCm: 330 };

    expect((await matchRug({ ...RUNNER, shape }, answers)).matches).toHaveLength(expectedCount);
  },
);

it('returns the smallest sufficient floor when no variant fits', async () => {
  const result = await matchRug({}, { floorWidthCm: 100, floorLengthCm: 100 });

  expect(result).toMatchObject({ matches: [], smallestFloor: { widthCm: 120, lengthCm: 150 } });
});

it('uses 15 cm in the smallest floor for a runner in a hallway', async () => {
  const answers = { roomType: 'hallway', floorWidthCm: 100, floorLengthCm: 100 } as const;

  const { smallestFloor } = await matchRug(RUNNER, answers);

  expect(smallestFloor).toEqual({ widthCm: 105, lengthCm: 330 });
});

it.each([
  [320, 500, 40],
  [350, 370, 35],
  [500, 320, 40],
])(
  'computes the narrowest margin on a %d × %d floor as %d cm',
  (floorWidthCm, floorLengthCm, expectedCm) => {
    const room = { roomType: 'bedroom', floorWidthCm, floorLengthCm } as const;

    expect(computeMarginCm(room, { widthCm: 240, lengthCm: 300 })).toBe(expectedCm);
  },
);

it.each([
  [104, 330],
  [105, 329],
])('leaves out a 75 × 300 runner in a %d × %d hallway', async (floorWidthCm, floorLengthCm) => {
  const { matches } = await matchRug(RUNNER, { roomType: 'hallway', floorWidthCm, floorLengthCm });

  expect(matches).toEqual([]);
});
