import { act, screen } from '@testing-library/react-native';

import type { CartLine } from '@/services/api/generatedApi';
import { selectCartLines } from '@/store/cartSlice';
import { buildCartLine, buildGuestCartActions } from '@/testing/cartBuilders';
import { buildRug, buildVariant } from '@/testing/catalogBuilders';
import { renderHookWithProviders } from '@/testing/render';
import { MAX_CART_LINES } from '@/utils/cartLines';

import { useAddToCart } from '../useAddToCart';

async function addToCartWith(lines: CartLine[]) {
  const actions = buildGuestCartActions(lines);
  const { result, store } = await renderHookWithProviders(useAddToCart, { actions });
  await act(() => result.current(buildRug(), buildVariant()));
  return selectCartLines(store.getState());
}

describe('useAddToCart', () => {
  it('adds a unit to the existing line of that size', async () => {
    expect(await addToCartWith([buildCartLine({ qty: 2 })])).toMatchObject([{ qty: 3 }]);
  });

  it('refuses an eleventh unit and names the limit', async () => {
    const lines = await addToCartWith([buildCartLine({ qty: 10 })]);

    expect(lines).toMatchObject([{ qty: 10 }]);
    expect(screen.getByText('You can order up to 10 of each size.')).toBeOnTheScreen();
  });

  it('refuses a line over the limit and names the limit', async () => {
    const lines = await addToCartWith(
      Array.from({ length: MAX_CART_LINES }, (_, index) =>
        buildCartLine({ variantId: `${100 + index}` }),
      ),
    );

    expect(lines).toHaveLength(MAX_CART_LINES);
    expect(screen.getByText(/It holds up to 50/)).toBeOnTheScreen();
  });
});
