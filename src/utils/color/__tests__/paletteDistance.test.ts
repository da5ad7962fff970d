import { computeCiede2000 } from '../ciede2000';
import { convertRgbToLab, type Lab } from '../lab';
import { createPaletteMetric } from '../paletteDistance';

const CHANNELS = [0, 60, 110, 128, 200, 255];
const COLORS = CHANNELS.flatMap((red) =>
  CHANNELS.flatMap((green) => CHANNELS.map((blue) => convertRgbToLab(red, green, blue))),
);

const computePairDistance = (first: Lab, second: Lab, maxDistance: number) =>
  createPaletteMetric([second])([{ lab: first, share: 1 }], maxDistance);

test('never prunes a distance that equals maxDistance', () => {
  const prunedPairs = COLORS.flatMap((first) =>
    COLORS.filter(
      (second) => computePairDistance(first, second, computeCiede2000(first, second)) === Infinity,
    ).map((second) => [first, second]),
  );

  expect(prunedPairs).toEqual([]);
});

test('returns Infinity when the lower bound exceeds maxDistance', () => {
  const [black, white] = [convertRgbToLab(0, 0, 0), convertRgbToLab(255, 255, 255)];

  expect(computePairDistance(black, white, 10)).toBe(Infinity);
});
