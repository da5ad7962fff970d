import type { IndexRug } from '@/services/api/generatedApi';
import { matchRug } from '@/testing/matchingBuilders';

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
