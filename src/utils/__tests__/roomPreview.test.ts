import { compareGapWithRug, findClosestSize } from '../roomPreview';

const RUG_SIZE = { widthCm: 160, lengthCm: 230 };

it.each([
  [260, { kind: 'fitsLength', spareCm: 30 }],
  [230, { kind: 'fitsLength', spareCm: 0 }],
  [160, { kind: 'fitsWidth' }],
  [150, { kind: 'tooNarrow', shortfallCm: 10 }],
])('compares a %d cm gap with a 160 × 230 rug', (gapCm, expected) => {
  expect(compareGapWithRug(gapCm, RUG_SIZE)).toEqual(expected);
});

it('prefers similar sides to an equal area', () => {
  const similarSides = { widthCm: 150, lengthCm: 210 };
  const equalArea = { widthCm: 80, lengthCm: 460 };

  expect(findClosestSize([equalArea, similarSides], RUG_SIZE)).toBe(similarSides);
});
