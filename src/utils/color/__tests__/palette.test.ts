import { BEIGE, BLUE, buildStripedPixels, RED, ROOM_COLORS } from '@/testing/matchingBuilders';

import { extractPalette, findAccentColor } from '../palette';

const listHexColors = (stripes: string[]) =>
  extractPalette(buildStripedPixels(stripes)).map(({ hex }) => hex);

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
