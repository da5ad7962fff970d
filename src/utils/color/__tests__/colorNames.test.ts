import { formatColorName } from '../colorNames';

it.each([
  ['#2c3e66', 'Blue'],
  ['#cdb896', 'Beige'],
  ['#f7f7f5', 'White'],
])('names %s as %s', (hex, expectedName) => {
  expect(formatColorName(hex)).toBe(expectedName);
});
