import { act, screen } from '@testing-library/react-native';

import type { RugDetail } from '@/services/api/generatedApi';
import { selectCartLines } from '@/store/cartSlice';
import { unitSystemChanged } from '@/store/preferencesSlice';
import { rugTapped, selectRecentRugs } from '@/store/viewedRugsSlice';
import { buildRug, buildRugCard, buildShop } from '@/testing/catalogBuilders';
import { pressButton } from '@/testing/interactions';
import { mockApi } from '@/testing/mockApi';
import { renderScreen } from '@/testing/render';
import type { TestStoreOptions } from '@/testing/store';

import { ProductScreen } from '../ProductScreen';

const neverRespond = () => new Promise<never>(() => undefined);

function serveRug(overrides: Partial<RugDetail> = {}) {
  mockApi.onGet('/rugs/1').reply(200, buildRug(overrides));
}

function renderProduct(variantId?: string, options: TestStoreOptions = {}) {
  return renderScreen('Product', ProductScreen, { params: { rugId: '1', variantId }, ...options });
}

beforeEach(() => {
  serveRug();
  mockApi.onGet('/shop').reply(200, buildShop());
  const items = [buildRugCard({ id: '2', name: 'Monsoon' })];
  mockApi.onGet('/rugs/1/similar').reply(200, { items, totalCount: 1, nextCursor: null });
});

afterEach(() => jest.useRealTimers());

describe('sizes', () => {
  it('opens on the requested size', async () => {
    await renderProduct('11');

    expect(await screen.findByRole('radio', { checked: true })).toHaveAccessibleName(
      '2′ × 3′, $89',
    );
  });

  it('falls back to the default size when the requested one is gone', async () => {
    await renderProduct('99');

    expect(await screen.findByRole('radio', { checked: true })).toHaveAccessibleName(/5′3″ × 7′7″/);
  });

  it('updates price and stock with the size', async () => {
    await renderProduct();
    await screen.findByText('In stock · ships in 3–5 days');

    await pressButton(/8′ × 10′/, 'radio');

    expect(screen.getByText('Made to order · ready in about 10 weeks')).toBeOnTheScreen();
    expect(screen.getByText('$872 in cart, 20% off')).toBeOnTheScreen();
  });

  it('shows both unit systems to a metric shopper', async () => {
    await renderProduct('12', { actions: [unitSystemChanged('metric')] });

    expect(await screen.findByRole('radio', { name: /160 × 230 cm/ })).toBeChecked();
    expect(screen.getByText('Size · 5′3″ × 7′7″')).toBeOnTheScreen();
  });

  it('adds the selected size to the cart', async () => {
    const { store } = await renderProduct('13');

    await pressButton('Add to Cart');

    expect(selectCartLines(store.getState())).toMatchObject([{ variantId: '13', qty: 1 }]);
  });

  it('prices a further rug once the selected size is in the cart', async () => {
    await renderProduct('13');

    await pressButton('Add to Cart');

    expect(await screen.findByText('Add another for $763')).toBeOnTheScreen();
  });

  it('opens Room Preview at the selected size', async () => {
    const { navigationRef } = await renderProduct('13');

    await pressButton('See in Room');

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'RoomPreview',
      params: { rugId: '1', variantId: '13' },
    });
  });

  it('selects the size that the size guide suggests', async () => {
    const { navigationRef } = await renderProduct('11');
    await pressButton('Size guide');
    await pressButton('Dining table', 'radio');

    await pressButton('Try 8′ × 10′ · $1,090');

    expect(screen.getByText('A good fit')).toBeOnTheScreen();
    expect(navigationRef.getCurrentRoute()?.params).toMatchObject({ variantId: '13' });
  });
});

describe('content', () => {
  it('shows a tapped card’s name before the response arrives', async () => {
    mockApi.onGet('/rugs/1').reply(neverRespond);

    await renderProduct(undefined, { actions: [rugTapped(buildRugCard())] });

    expect(screen.getByRole('heading', { name: 'Amer Medallion' })).toBeOnTheScreen();
  });

  it('omits the facts that an imported rug lacks', async () => {
    serveRug({ knotsPerSqIn: null, origin: '' });

    await renderProduct();

    await screen.findByText('Material');
    expect(screen.queryByText(/Knot density|Origin|In this size/)).toBeNull();
  });

  it('records the rug as recently viewed', async () => {
    const { store } = await renderProduct();
    await screen.findByText('The making');

    expect(selectRecentRugs(store.getState())).toEqual([buildRugCard()]);
  });

  it('offers similar rugs instead of a purchase for a retired rug', async () => {
    serveRug({ active: false, variants: [] });

    await renderProduct();

    expect(await screen.findByText('Monsoon')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add to Cart' })).toBeNull();
  });

  it('explains an unknown rug', async () => {
    mockApi.onGet('/rugs/1').reply(404, { error: { code: 'not_found', message: 'No such rug.' } });

    await renderProduct();

    expect(await screen.findByText('We couldn’t find that rug')).toBeOnTheScreen();
  });
});

describe('Retry', () => {
  it.each([
    ['a network error', () => mockApi.onGet('/rugs/1').networkError()],
    ['a 5xx', () => mockApi.onGet('/rugs/1').reply(503, '<html>Bad gateway</html>')],
  ])('loads the rug after %s', async (_failureName, failRequest) => {
    failRequest();
    await renderProduct();
    await screen.findByRole('button', { name: 'Retry' });
    serveRug();

    await pressButton('Retry');

    expect(await screen.findByRole('button', { name: 'Add to Cart' })).toBeOnTheScreen();
  });

  it('appears after 10 s without a response, and no sooner', async () => {
    jest.useFakeTimers();
    // The mock adapter ignores abort signals; a real one rejects when its signal fires.
    mockApi
      .onGet('/rugs/1')
      .reply(
        ({ signal }) =>
          new Promise((_resolve, reject) => signal?.addEventListener?.('abort', () => reject())),
      );
    await renderProduct();

    await act(() => jest.advanceTimersByTimeAsync(9_999));
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
    await act(() => jest.advanceTimersByTimeAsync(100));

    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });
});
