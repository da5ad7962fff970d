import { convertHexToLab } from '../lab';

it.each([
  ['#000000', 0, 0, 0],
  ['#ffffff', 100, 0, 0],
  ['#ff0000', 53.24, 80.09, 67.2],
  ['#0000ff', 32.3, 79.19, -107.86],
])('converts %s to Lab', (hex, l, a, b) => {
  expect(convertHexToLab(hex)).toEqual({
    l: expect.closeTo(l, 1),
    a: expect.closeTo(a, 1),
    b: expect.closeTo(b, 1),
  });
});
