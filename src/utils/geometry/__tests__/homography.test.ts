import { applyHomography, invertHomography, type Homography } from '../homography';

const HOMOGRAPHY: Homography = [
  [2, -1, 40],
  [0.5, 3, 10],
  [0.001, 0.002, 1],
];

it('divides by the homogeneous coordinate', () => {
  expect(applyHomography(HOMOGRAPHY, { x: 200, y: 400 })).toEqual({ x: 20, y: 655 });
});

it('maps a projected point back with the inverse', () => {
  const projected = applyHomography(HOMOGRAPHY, { x: -35, y: 120 });

  expect(applyHomography(invertHomography(HOMOGRAPHY), projected)).toEqual({
    x: expect.closeTo(-35),
    y: expect.closeTo(120),
  });
});
