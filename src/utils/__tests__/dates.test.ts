import { formatDate, formatDateRange } from '../dates';

it('keeps the calendar day of a date without a time', () => {
  expect(formatDate('2027-03-01')).toBe('Mar 1, 2027');
});

it.each([
  ['2027-03-14', '2027-03-18', 'Mar\u00a014 – Mar\u00a018'],
  ['2027-03-14', '2027-03-14', 'Mar\u00a014'],
])('formats the range from %s to %s', (startDate, endDate, expected) => {
  expect(formatDateRange(startDate, endDate)).toBe(expected);
});
