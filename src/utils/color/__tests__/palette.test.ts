import { BEIGE, BLUE, buildStripedPixels, RED, ROOM_COLORS } from '@/testing/matchingBuilders';

import { formatColorName } from '../colorNames';
import { convertHexToLab } from '../lab';
import { extractPalette, findAccentColor } from '../palette';
import { sampleColor } from '../pixels';

const listHexColors = (stripes: string[]) =>
  extractPalette(buildStripedPixels(stripes)).map(({ hex }) => hex);

it.each([
  ['#000000', 0, 0, 0],
  ['#ffffff', 100, 0, 0],
  ['#ff0000', 53.24, 80.09, 67.2],
  ['#0000ff', 32.3, 79.19, -107.86],
])('converts %s to Lab', (hex, l, a, b) => {
  expect(convertHexToLab(hex)).toEqual({
    l: expect.closeTo(l, 1),
    a: expect.closeTo(a, 1),
    b: expect.closeTo(b, 1),
  });
});

it('finds the five colors of a five-color photo', () => {
  expect(listHexColors(ROOM_COLORS).sort()).toEqual([...ROOM_COLORS].sort());
});

it('orders swatches by their share of the photo', () => {
  expect(extractPalette(buildStripedPixels([RED, BLUE, BLUE, BLUE]))).toEqual([
    { hex: BLUE, share: 0.75 },
    { hex: RED, share: 0.25 },
  ]);
});

it('merges the two nearest of six colors', () => {
  const hexColors = listHexColors([...ROOM_COLORS, '#4363a0']);

  expect(hexColors).toHaveLength(5);
  expect(hexColors).toEqual(expect.arrayContaining(ROOM_COLORS.slice(1)));
});

it('gives one swatch for a photo of one color with sensor noise', () => {
  expect(listHexColors(['#7f7f7f', '#808080', '#7f8080', '#807f80'])).toHaveLength(1);
});

it('gives the same palette however the pixels are arranged', () => {
  const stripes = [...ROOM_COLORS, RED, '#4363a0', '#222222'];

  expect(listHexColors([...stripes].reverse())).toEqual(listHexColors(stripes));
});

it.each([
  [0, 0, RED],
  [0.75, 0.5, BLUE],
  [1, 1, BLUE],
])('samples the color at (%d, %d)', (xRatio, yRatio, expectedHex) => {
  expect(sampleColor(buildStripedPixels([RED, BLUE]), xRatio, yRatio)).toBe(expectedHex);
});

it('suggests a small vivid area as the accent', () => {
  const pixels = buildStripedPixels([
    ...Array(28).fill(BEIGE),
    '#222222',
    '#222222',
    '#222222',
    RED,
  ]);

  expect(findAccentColor(pixels, [BEIGE])).toBe(RED);
});

it.each([
  ['#2c3e66', 'Blue'],
  ['#cdb896', 'Beige'],
  ['#f7f7f5', 'White'],
])('names %s as %s', (hex, expectedName) => {
  expect(formatColorName(hex)).toBe(expectedName);
});
