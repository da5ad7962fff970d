import { BLUE, buildStripedPixels, RED } from '@/testing/matchingBuilders';

import { sampleColor } from '../pixels';

it.each([
  [0, 0, RED],
  [0.75, 0.5, BLUE],
  [1, 1, BLUE],
])('samples the color at (%d, %d)', (xRatio, yRatio, expectedHex) => {
  expect(sampleColor(buildStripedPixels([RED, BLUE]), xRatio, yRatio)).toBe(expectedHex);
});
