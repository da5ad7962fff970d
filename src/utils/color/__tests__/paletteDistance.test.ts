import { array, assert, integer, property, tuple } from 'fast-check';

import { computeCiede2000 } from '../ciede2000';
import { convertRgbToLab, type Lab } from '../lab';
import { createPaletteMetric } from '../paletteDistance';

const CHANNELS = [0, 60, 110, 128, 200, 255];
const COLORS = CHANNELS.flatMap((red) =>
  CHANNELS.flatMap((green) => CHANNELS.map((blue) => convertRgbToLab(red, green, blue))),
);

const computePairDistance = (first: Lab, second: Lab, maxDistance: number) =>
  createPaletteMetric([second])([{ lab: first, share: 1 }], maxDistance);

it('never prunes a distance that equals maxDistance', () => {
  const prunedPairs = COLORS.flatMap((first) =>
    COLORS.filter(
      (second) => computePairDistance(first, second, computeCiede2000(first, second)) === Infinity,
    ).map((second) => [first, second]),
  );

  expect(prunedPairs).toEqual([]);
});

it('returns Infinity when the lower bound exceeds maxDistance', () => {
  const [black, white] = [convertRgbToLab(0, 0, 0), convertRgbToLab(255, 255, 255)];

  expect(computePairDistance(black, white, 10)).toBe(Infinity);
});

it('equals the formula computed over every pair of colors', () => {
  const channels = integer({ min: 0, max: 255 });
  const colors = tuple(channels, channels, channels).map((rgb) => convertRgbToLab(...rgb));
  const palettes = array(colors, { minLength: 1, maxLength: 6 });
  const computeMeanNearestDistance = (sources: Lab[], targets: Lab[]) =>
    sources
      .map((source) => Math.min(...targets.map((target) => computeCiede2000(source, target))))
      .reduce((sum, distance) => sum + distance) / sources.length;

  const matchesFormula = property(palettes, palettes, (rugPalette, roomPalette) => {
    const rugColors = rugPalette.map((lab) => ({ lab, share: 1 / rugPalette.length }));
    const rugToRoom = computeMeanNearestDistance(rugPalette, roomPalette);
    const roomToRug = computeMeanNearestDistance(roomPalette, rugPalette);
    const expectedDistance = (rugToRoom + roomToRug) / 2;

    const distance = createPaletteMetric(roomPalette)(rugColors, expectedDistance);

    expect(distance).toBeCloseTo(expectedDistance, 6);
  });
  assert(matchesFormula, { seed: 1979, numRuns: 1000 });
});
