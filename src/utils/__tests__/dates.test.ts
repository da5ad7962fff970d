import { formatDate, formatDateRange } from '../dates';

it('keeps the calendar day of a date without a time', () => {
  expect(formatDate('2027-03-01')).toBe('Mar 1, 2027');
});

it.each([
  ['2027-03-14', '2027-03-18', 'Mar 14 – Mar 18'],
  ['2027-03-14', '2027-03-14', 'Mar 14'],
])('formats the range from %s to %s', (startDate, endDate, expected) => {
  expect(formatDateRange(startDate, endDate)).toBe(expected);
});
