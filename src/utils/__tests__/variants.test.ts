import { findClosestSize, selectVariant } from '../variants';

const SMALL = { id: '1', widthCm: 60, lengthCm: 90 };
const MEDIUM = { id: '2', widthCm: 150, lengthCm: 210 };

it('prefers similar sides to an equal area', () => {
  const equalArea = { widthCm: 80, lengthCm: 460 };

  expect(findClosestSize([equalArea, MEDIUM], { widthCm: 160, lengthCm: 230 })).toBe(MEDIUM);
});

it('selects the requested variant', () => {
  expect(selectVariant([SMALL, MEDIUM], SMALL.id)).toBe(SMALL);
});

it('selects a living-room size when the requested variant is not for sale', () => {
  expect(selectVariant([SMALL, MEDIUM], 'retired')).toBe(MEDIUM);
});
