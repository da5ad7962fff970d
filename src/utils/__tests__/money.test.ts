import { formatAmount, formatCents } from '../money';

it.each([
  [109_000, '$1,090'],
  [49_410, '$494.10'],
])('shows cents in a price only when there are some (%i)', (cents, expected) => {
  expect(formatCents(cents)).toBe(expected);
});

it('always shows cents in an amount', () => {
  expect(formatAmount(95_000)).toBe('$950.00');
});
