import { buildFloorPlan } from '../floorPlan';
import { findBetterSize, getArrangement, getFitVerdict } from '../sizeGuide';

const createSize = (widthCm: number, lengthCm: number) => ({ widthCm, lengthCm });
const SIZES = [
  createSize(300, 420),
  createSize(60, 90),
  createSize(180, 270),
  createSize(240, 300),
];

it.each([
  ['sofa', 90, 150, 'small'],
  ['sofa', 120, 180, 'snug'],
  ['sofa', 160, 230, 'good'],
  ['sofa', 75, 300, 'small'],
  ['bed', 160, 230, 'snug'],
  ['bed', 180, 270, 'good'],
  ['table', 160, 230, 'small'],
  ['table', 180, 270, 'snug'],
  ['table', 240, 300, 'good'],
  ['roundTable', 240, 240, 'good'],
  ['bedside', 75, 240, 'good'],
] as const)('judges a %s on %i × %i cm as %s', (arrangement, widthCm, lengthCm, expected) => {
  expect(getFitVerdict(createSize(widthCm, lengthCm), arrangement)).toBe(expected);
});

it.each([
  ['bed', 'runner', 'bedside'],
  ['table', 'round', 'roundTable'],
  ['table', 'rectangle', 'table'],
] as const)('arranges a %s with a %s rug as %s', (furniture, shape, expected) => {
  expect(getArrangement(furniture, shape)).toBe(expected);
});

it('suggests the smallest size that fits well', () => {
  expect(findBetterSize(SIZES, createSize(60, 90), 'table')).toEqual(createSize(240, 300));
});

it('suggests a snug size when none fits well', () => {
  const sizes = [createSize(60, 90), createSize(180, 270)];

  expect(findBetterSize(sizes, sizes[0], 'table')).toEqual(createSize(180, 270));
});

it('suggests nothing when the size already fits well', () => {
  expect(findBetterSize(SIZES, createSize(300, 420), 'table')).toBeUndefined();
});

it.each(['sofa', 'bed', 'bedside', 'table', 'roundTable'] as const)(
  'draws the rug at its real size in the %s plan',
  (arrangement) => {
    const { rug } = buildFloorPlan(createSize(160, 230), arrangement);

    expect([rug.width, rug.height].sort()).toEqual([160, 230]);
  },
);
