import {
  computeFloorDistanceCm,
  computeHeadingDegrees,
  selectFloorHit,
  type WorldPoint,
} from '../worldSpace';

const ORIGIN: WorldPoint = [0, 0, 0];

it('measures floor distance without the height difference', () => {
  expect(computeFloorDistanceCm([0, -1.4, 0], [3, -1.3, -4])).toBe(500);
});

it('selects the floor below a table', () => {
  const tableHit: WorldPoint = [0, -0.7, -1];
  const floorHit: WorldPoint = [0, -1.4, -2];

  expect(selectFloorHit([tableHit, floorHit], ORIGIN)).toBe(floorHit);
});

it.each([-0.3, 1])('rejects a plane at %d m relative to the camera', (y) => {
  expect(selectFloorHit([[0, y, -1]], ORIGIN)).toBeNull();
});

it.each<[WorldPoint, number]>([
  [[0, -1, -2], 0],
  [[-2, -1, 0], 90],
  [[2, -1, -2], -45],
])('computes the heading to %j as %d degrees', (target, expected) => {
  expect(computeHeadingDegrees(ORIGIN, target)).toBeCloseTo(expected);
});
