import type { CartLine, SavedRug } from '@/services/api/generatedApi';
import { cartList } from '@/store/cartSlice';
import { getLineTerms, type StoredCartLine } from '@/utils/cartLines';

import { buildRugCard, buildVariant } from './catalogBuilders';
import { mockApi } from './mockApi';

export function buildCartLine(overrides: Partial<CartLine> = {}): CartLine {
  return {
    variantId: '12',
    qty: 1,
    rug: buildRugCard(),
    widthCm: 160,
    lengthCm: 230,
    unitPriceCents: 54_900,
    availableQty: 5,
    leadTimeWeeks: 10,
    isRetired: false,
    addedAt: '2027-01-10T09:00:00Z',
    ...overrides,
  };
}

/** A made-to-order runner, added before the default line. Together they cost $950. */
export function buildRunnerLine(overrides: Partial<CartLine> = {}): CartLine {
  return buildCartLine({
    variantId: '21',
    rug: buildRugCard({ id: '2', name: 'Jaisal Runner', shape: 'runner' }),
    widthCm: 75,
    lengthCm: 300,
    unitPriceCents: 40_100,
    availableQty: 0,
    addedAt: '2027-01-09T09:00:00Z',
    ...overrides,
  });
}

export function toStoredLine(line: CartLine): StoredCartLine {
  return { ...line, acknowledgedTerms: getLineTerms(line) };
}

/** Actions that leave `lines` on the device, as a guest would have added them. */
export function buildGuestCartActions(lines: CartLine[]) {
  return lines.map(toStoredLine).map((item) => {
    const change = { key: item.variantId, item };
    return cartList.actions.changeConfirmed({ change, item, isGuest: true });
  });
}

/** Answers the routes that list the cart with `lines`. A later call replaces them. */
export function mockCartLines(lines: CartLine[]): void {
  mockApi.onGet('/cart').reply(200, { items: lines });
  mockApi.onPost('/cart/quote').reply(200, { items: lines });
  mockApi.onPost('/cart/merge').reply(200, { items: lines, omittedCount: 0 });
}

export function buildSavedRug(overrides: Partial<SavedRug> = {}): SavedRug {
  return {
    rug: buildRugCard(),
    variant: buildVariant(),
    shareUrl: 'https://kargha.test/products/amer-medallion',
    isRetired: false,
    addedAt: '2027-01-10T09:00:00Z',
    ...overrides,
  };
}
