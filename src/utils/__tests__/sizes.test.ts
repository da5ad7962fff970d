import { formatLength, formatSize } from '../sizes';

it.each([
  [240, 300, '8′ × 10′'],
  [75, 300, '2′6″ × 10′'],
  [160, 230, '5′3″ × 7′7″'],
])('names %i × %i cm as the trade does', (widthCm, lengthCm, expected) => {
  expect(formatSize({ widthCm, lengthCm }, 'imperial')).toBe(expected);
});

it('writes the unit once in a metric size', () => {
  expect(formatSize({ widthCm: 160, lengthCm: 230 }, 'metric')).toBe('160 × 230 cm');
});

it('names a round rug by its diameter', () => {
  expect(formatSize({ widthCm: 180, lengthCm: 180 }, 'imperial', 'round')).toBe('6′ round');
});

it.each([
  [300, '9′10″'],
  [304.5, '10′'],
  [15, '6″'],
])('converts a measured %d cm exactly', (lengthCm, expected) => {
  expect(formatLength(lengthCm, 'imperial')).toBe(expected);
});
