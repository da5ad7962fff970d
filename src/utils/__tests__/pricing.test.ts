import { cases, tiers } from '../../../server/tests/cart/discount_cases.json';
import { computeCartPricing } from '../pricing';

describe('computeCartPricing', () => {
  it.each(cases)('matches the server for $name', ({ name: _name, ...expectedPricing }) => {
    expect(computeCartPricing(expectedPricing.subtotalCents, tiers)).toMatchObject(expectedPricing);
  });

  it.each([
    [0, { discountPct: 10, remainingCents: 50_000 }],
    [95_000, { discountPct: 20, remainingCents: 5_000 }],
    [100_000, { discountPct: 30, remainingCents: 100_000 }],
    [200_000, null],
  ])('reports the next tier at a subtotal of %i cents', (subtotalCents, expectedTier) => {
    expect(computeCartPricing(subtotalCents, tiers).nextTier).toEqual(expectedTier);
  });
});
