import { estimateKnotCount } from '../rugFacts';

it.each([
  ['rectangle', 160, 230, 570_000],
  ['round', 180, 180, 390_000],
])('estimates the knots in a %s rug from its area', (shape, widthCm, lengthCm, expected) => {
  expect(estimateKnotCount({ widthCm, lengthCm }, shape, 100)).toBe(expected);
});
