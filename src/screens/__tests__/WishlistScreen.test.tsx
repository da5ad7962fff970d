import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { SavedRug } from '@/services/api/generatedApi';
import { selectCartLines } from '@/store/cartSlice';
import { changeSavedRug } from '@/store/wishlistSync';
import { buildSignInAction } from '@/testing/accountBuilders';
import { buildCartLine, buildRunnerLine, buildSavedRug } from '@/testing/cartBuilders';
import { buildRug, buildRugCard, buildVariant } from '@/testing/catalogBuilders';
import { doubleTapButton, pressButton } from '@/testing/interactions';
import { listRequests, mockApi } from '@/testing/mockApi';
import { renderScreen } from '@/testing/render';

import { WishlistScreen } from '../WishlistScreen';

function renderWishlist(items: SavedRug[]) {
  mockApi.onGet('/wishlist').reply(200, { items });
  mockApi.onDelete('/wishlist/items/1').reply(204, '');
  return renderScreen('Wishlist', WishlistScreen, { actions: [buildSignInAction()] });
}

async function selectRugs(rugCount: number) {
  const names = ['Amer', 'Bagru', 'Chamba', 'Dausa', 'Erode'];
  const result = await renderWishlist(
    names.map((name, index) => buildSavedRug({ rug: buildRugCard({ id: `${index + 1}`, name }) })),
  );
  await pressButton('Compare');
  for (const name of names.slice(0, rugCount)) {
    fireEvent.press(await screen.findByRole('checkbox', { name: new RegExp(name) }));
  }
  return result;
}

describe('WishlistScreen', () => {
  it('shows the size and price of a saved rug', async () => {
    await renderWishlist([buildSavedRug()]);

    expect(await screen.findByText('$549 · 5′3″ × 7′7″')).toBeOnTheScreen();
  });

  it('does not call the account’s wishlist empty when it could not be fetched', async () => {
    mockApi.onGet('/wishlist').networkError();
    const { store, navigationRef } = await renderScreen('Wishlist', WishlistScreen);
    await pressButton('Sign in to your wishlist');

    await act(async () => store.dispatch(buildSignInAction()));
    await act(async () => navigationRef.goBack());

    expect(await screen.findByText('We lost the connection')).toBeOnTheScreen();
  });

  it('restores a removed rug with its size on Undo', async () => {
    mockApi.onPut('/wishlist/items/1').reply(200, buildSavedRug());
    await renderWishlist([buildSavedRug()]);
    await pressButton('Remove Amer Medallion from wishlist');
    await waitFor(() => expect(mockApi.history.delete).toHaveLength(1));

    await pressButton('Undo');

    await waitFor(() => expect(mockApi.history.put[0]?.data).toBe('{"variantId":"12"}'));
  });

  it('moves a rug to the cart', async () => {
    mockApi.onPut('/cart/items/12').reply(200, buildCartLine());
    const { store } = await renderWishlist([buildSavedRug()]);

    await pressButton('Move to cart: Amer Medallion');

    await screen.findByText('Nothing saved yet');
    expect(selectCartLines(store.getState())).toMatchObject([{ variantId: '12', qty: 1 }]);
  });

  it('adds one unit for a double tap', async () => {
    mockApi.onPut('/cart/items/12').reply(200, buildCartLine());
    await renderWishlist([buildSavedRug()]);

    await doubleTapButton('Move to cart: Amer Medallion');

    await screen.findByText('Nothing saved yet');
    expect(listRequests('put', '/cart/items/12').map(({ data }) => data)).toEqual(['{"qty":1}']);
  });

  it('moves a second rug while the first is being sent', async () => {
    let finishRequest = () => {};
    mockApi.onPut('/cart/items/12').reply(
      () =>
        new Promise((resolve) => {
          finishRequest = () => resolve([200, buildCartLine()]);
        }),
    );
    const runner = buildRunnerLine();
    mockApi.onPut('/cart/items/21').reply(200, runner);
    mockApi.onDelete('/wishlist/items/2').reply(204, '');
    const savedRunner = buildSavedRug({ rug: runner.rug, variant: buildVariant({ id: '21' }) });
    await renderWishlist([buildSavedRug(), savedRunner]);
    await pressButton('Move to cart: Amer Medallion');

    await pressButton('Move to cart: Jaisal Runner');
    await act(async () => finishRequest());

    expect(await screen.findByText('Nothing saved yet')).toBeOnTheScreen();
  });

  it('keeps the rug when the cart refuses it', async () => {
    mockApi.onPut('/cart/items/12').reply(409, { error: { code: 'cart_full' } });
    await renderWishlist([buildSavedRug()]);

    await pressButton('Move to cart: Amer Medallion');

    await screen.findByText(/Your cart is full/);
    expect(screen.getByText('Amer Medallion')).toBeOnTheScreen();
  });

  it('asks for a size when the rug has none', async () => {
    mockApi.onGet('/rugs/1').reply(200, buildRug());
    mockApi.onPut('/cart/items/13').reply(200, buildCartLine({ variantId: '13' }));
    const { store } = await renderWishlist([buildSavedRug({ variant: null })]);

    await pressButton('Move to cart: Amer Medallion');
    await pressButton(/8′ × 10′/);

    await screen.findByText('Nothing saved yet');
    expect(selectCartLines(store.getState())).toMatchObject([{ variantId: '13' }]);
  });

  it('does not offer a retired rug for the cart', async () => {
    await renderWishlist([buildSavedRug({ isRetired: true })]);

    await screen.findByText('No longer available');
    expect(screen.queryByText('Move to cart')).toBeNull();
  });

  it('shares the rug’s public link', async () => {
    const { services } = await renderWishlist([buildSavedRug()]);

    await pressButton('Share Amer Medallion');

    expect(services.sharing.shareText).toHaveBeenCalledWith(
      expect.objectContaining({ url: 'https://kargha.test/products/amer-medallion' }),
    );
  });

  it('compares the selected rugs', async () => {
    const { navigationRef } = await selectRugs(2);

    await pressButton('Compare 2 rugs');

    expect(navigationRef.getCurrentRoute()?.params).toEqual({ rugIds: ['1', '2'] });
  });

  it('deselects a rug that leaves the wishlist', async () => {
    const { store } = await selectRugs(3);

    await act(() => store.dispatch(changeSavedRug({ key: '1', item: null })));

    expect(await screen.findByRole('button', { name: 'Compare 2 rugs' })).toBeOnTheScreen();
  });

  it('refuses a fifth rug for comparison', async () => {
    await selectRugs(5);

    await screen.findByText('You can compare up to 4 rugs at a time.');
    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(4);
  });
});
