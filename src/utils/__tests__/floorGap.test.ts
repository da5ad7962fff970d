import { compareGapWithRug } from '../floorGap';

const RUG_SIZE = { widthCm: 160, lengthCm: 230 };

it.each([
  [260, { kind: 'fitsLength', spareCm: 30 }],
  [230, { kind: 'fitsLength', spareCm: 0 }],
  [160, { kind: 'fitsWidth' }],
  [150, { kind: 'tooNarrow', shortfallCm: 10 }],
])('compares a %d cm gap with a 160 × 230 rug', (gapCm, expected) => {
  expect(compareGapWithRug(gapCm, RUG_SIZE)).toEqual(expected);
});
