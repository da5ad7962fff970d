import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import type { CartLine } from '@/services/api/generatedApi';
import { selectSavedRugs } from '@/store/wishlistSlice';
import { synchronizeWishlist } from '@/store/wishlistSync';
import { buildSignInAction } from '@/testing/accountBuilders';
import {
  buildCartLine,
  buildGuestCartActions,
  buildRunnerLine,
  buildSavedRug,
  mockCartLines,
} from '@/testing/cartBuilders';
import { buildShop, buildVariant } from '@/testing/catalogBuilders';
import { pressButton } from '@/testing/interactions';
import { listRequests, mockApi } from '@/testing/mockApi';
import { renderScreen } from '@/testing/render';

import { CartScreen } from '../CartScreen';

/** Shows `lines` from the device, which the server then describes as `currentLines`. */
function renderGuestCart(lines: CartLine[], currentLines = lines) {
  mockCartLines(currentLines);
  return renderScreen('Cart', CartScreen, { actions: buildGuestCartActions(lines) });
}

beforeEach(() => {
  mockApi.onGet('/shop').reply(200, buildShop());
});

describe('CartScreen', () => {
  it('invites the shopper to browse when the cart is empty', async () => {
    await renderGuestCart([]);

    expect(await screen.findByText('Your cart is empty')).toBeOnTheScreen();
  });

  it('shows the current tier, the next tier and the total', async () => {
    await renderGuestCart([buildCartLine(), buildRunnerLine()]);

    for (const text of ['You’re saving 10%', 'Add $50 to save 20%', '−$95.00', '$855.00']) {
      expect(await screen.findByText(text)).toBeOnTheScreen();
    }
  });

  it('names the highest discount before the first tier', async () => {
    await renderGuestCart([buildRunnerLine()]);

    expect(await screen.findByText('Save up to 30%')).toBeOnTheScreen();
  });

  it('adds the shop’s shipping charge to the total', async () => {
    mockApi.onGet('/shop').reply(200, buildShop({ shippingCents: 2_500 }));
    await renderGuestCart([buildRunnerLine()]);

    expect(await screen.findByText('$426.00')).toBeOnTheScreen();
  });

  it.each([
    [3, 'In stock'],
    [2, '2 in stock, 1 made to order in about 10 weeks'],
    [0, 'Made to order · about 10 weeks'],
  ])('describes 3 units with %i available', async (availableQty, expectedText) => {
    await renderGuestCart([buildCartLine({ qty: 3, availableQty })]);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('announces the new total and discount', async () => {
    await renderGuestCart([buildRunnerLine()]);

    await pressButton('Increase quantity of Jaisal Runner');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      '2 rugs. Total $721.80, with 10% off.',
    );
  });

  it('stops the stepper at 10', async () => {
    await renderGuestCart([buildCartLine({ qty: 9 })]);
    const name = 'Increase quantity of Amer Medallion';

    await pressButton(name);

    expect(await screen.findByRole('button', { name, disabled: true })).toBeOnTheScreen();
  });

  it('restores a removed line at its position on Undo', async () => {
    await renderGuestCart([buildCartLine(), buildRunnerLine()]);

    await pressButton('Remove Jaisal Runner');
    await pressButton('Undo');

    await screen.findByText('Jaisal Runner');
    const names = screen.getAllByText(/^(Amer Medallion|Jaisal Runner)$/);
    expect(names.map((name) => name.props.children)).toEqual(['Amer Medallion', 'Jaisal Runner']);
  });

  it('moves a line to the wishlist with its size', async () => {
    const { store } = await renderGuestCart([buildCartLine()]);

    await pressButton('Save for later: Amer Medallion');

    await screen.findByText('Your cart is empty');
    expect(selectSavedRugs(store.getState())).toMatchObject([{ variantId: '12' }]);
  });

  it('restores the size that was already saved on Undo', async () => {
    const savedRug = buildSavedRug({ variant: buildVariant({ id: '13' }) });
    mockCartLines([buildCartLine()]);
    mockApi.onGet('/wishlist').reply(200, { items: [savedRug] });
    mockApi.onPut('/wishlist/items/1').reply(200, savedRug);
    mockApi.onDelete('/cart/items/12').reply(204, '');
    mockApi.onPut('/cart/items/12').reply(200, buildCartLine());
    const { store } = await renderScreen('Cart', CartScreen, { actions: [buildSignInAction()] });
    await act(() => store.dispatch(synchronizeWishlist()));
    await pressButton('Save for later: Amer Medallion');

    await pressButton('Undo');

    await waitFor(() =>
      expect(listRequests('put', '/wishlist/items/1').at(-1)?.data).toBe('{"variantId":"13"}'),
    );
  });

  it('keeps the line when saving it for later fails', async () => {
    mockCartLines([buildCartLine()]);
    mockApi.onPut('/wishlist/items/1').networkError();
    mockApi.onDelete('/cart/items/12').reply(204, '');
    mockApi.onPut('/cart/items/12').reply(200, buildCartLine());
    await renderScreen('Cart', CartScreen, { actions: [buildSignInAction()] });

    await pressButton('Save for later: Amer Medallion');

    await screen.findByText(/We couldn’t update your wishlist/);
    expect(await screen.findByText('Amer Medallion')).toBeOnTheScreen();
  });

  it('says so when a change fails', async () => {
    mockCartLines([buildCartLine()]);
    mockApi.onPut('/cart/items/12').reply(500);
    await renderScreen('Cart', CartScreen, { actions: [buildSignInAction()] });

    await pressButton('Increase quantity of Amer Medallion');

    expect(await screen.findByText(/We couldn’t update your cart/)).toBeOnTheScreen();
  });

  it('still changes when device storage is full', async () => {
    jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => undefined);
    await renderGuestCart([buildRunnerLine()]);
    const storageError = new Error('database or disk is full');
    jest
      .mocked(AsyncStorage.setItem)
      .mockRejectedValueOnce(storageError)
      .mockRejectedValueOnce(storageError);

    await pressButton('Increase quantity of Jaisal Runner');

    expect(await screen.findByText('$802')).toBeOnTheScreen();
    warn.mockRestore();
  });

  it.each([
    [{ unitPriceCents: 59_900 }, /is now \$599\. It was \$549\./],
    [{ availableQty: 0 }, /has sold out and will be made to order/],
    [{ isRetired: true }, /One rug is no longer available/],
  ])('tells the shopper about the change %o', async (change, expectedText) => {
    await renderGuestCart([buildCartLine()], [buildCartLine(change)]);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('leaves a retired line out of the total', async () => {
    await renderGuestCart([buildCartLine({ isRetired: true }), buildRunnerLine()]);

    expect(await screen.findAllByText('$401.00')).toHaveLength(2);
  });

  it('shows no total, and so no shipping charge, when every line is retired', async () => {
    await renderGuestCart([buildCartLine({ isRetired: true })]);

    await screen.findByText('No longer available');
    expect(screen.queryByText('Total')).toBeNull();
  });

  it('reports guest lines that the merge omitted', async () => {
    mockCartLines([buildCartLine()]);
    mockApi.onPost('/cart/merge').reply(200, { items: [buildCartLine()], omittedCount: 1 });
    const actions = [...buildGuestCartActions([buildRunnerLine()]), buildSignInAction()];
    await renderScreen('Cart', CartScreen, { actions });

    expect(await screen.findByText(/One rug couldn’t be added/)).toBeOnTheScreen();
  });

  it('shows the stored lines under a banner when offline', async () => {
    mockApi.onPost('/cart/quote').networkError();
    await renderScreen('Cart', CartScreen, { actions: buildGuestCartActions([buildCartLine()]) });

    await screen.findByText(/Can’t connect/);
    expect(screen.getByText('Amer Medallion')).toBeOnTheScreen();
  });

  it('loads a customer’s cart on Retry', async () => {
    mockApi.onGet('/cart').networkError();
    await renderScreen('Cart', CartScreen, { actions: [buildSignInAction()] });
    await screen.findByText('We lost the connection');
    mockCartLines([buildCartLine()]);

    await pressButton('Retry');

    expect(await screen.findByText('Amer Medallion')).toBeOnTheScreen();
  });
});
