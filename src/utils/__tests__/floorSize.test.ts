import { formatFloorSize, formatMinimumFloorSize, parseFloorSide } from '../floorSize';

it.each([
  ['10\'6"', 320],
  ['10’ 6”', 320],
  ['10′6″', 320],
  ["10'6''", 320],
  ['10\'-6"', 320],
  ['10 ft 6', 320],
  ['10 Feet 6 inches', 320],
  ['10 6', 320],
  ['10.5', 320],
  ['10,5', 320],
  ['126 in', 320],
  [' 10 ', 305],
  ['3,2 m', 320],
  ['320cm', 320],
])('reads %j with feet selected as %d cm', (text, expectedCm) => {
  expect(parseFloorSide(text, 'imperial')).toBe(expectedCm);
});

it.each([
  ['320', 320],
  ['320 cm', 320],
  ['3,2 m', 320],
  ['3.2', 320],
  ['3m20', 320],
  ['3 metres', 300],
  ['10\'6"', 320],
])('reads %j with centimeters selected as %d cm', (text, expectedCm) => {
  expect(parseFloorSide(text, 'metric')).toBe(expectedCm);
});

it.each(['', 'wide', '0', '-10', '1', '300', '10\'13"', '10x13', '1.2.3', '1e1'])(
  'rejects %j with feet selected',
  (text) => {
    expect(parseFloorSide(text, 'imperial')).toBeNull();
  },
);

it('converts a floor exactly, not to trade sizes', () => {
  expect(formatFloorSize({ widthCm: 300, lengthCm: 400 }, 'imperial')).toBe('9′10″ × 13′1″');
});

it('rounds a minimum floor up to whole inches', () => {
  expect(formatMinimumFloorSize({ widthCm: 120, lengthCm: 150 }, 'imperial')).toBe('4′ × 5′');
});
