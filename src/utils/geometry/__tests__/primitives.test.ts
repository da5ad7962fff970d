import { fitInside } from '../primitives';

it.each([
  [
    { width: 4000, height: 2000 },
    { width: 400, height: 200 },
  ],
  [
    { width: 1000, height: 2000 },
    { width: 250, height: 500 },
  ],
])('fits %o inside 400 × 500', (content, expected) => {
  expect(fitInside(content, { width: 400, height: 500 })).toEqual(expected);
});
