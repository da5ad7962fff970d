import { CommonActions } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { act, fireEvent, screen } from '@testing-library/react-native';

import * as rugImageModule from '@/components/catalog/RugImage';
import type { MainTabParamList } from '@/navigation/types';
import type { SearchResults, SearchRugsApiArg } from '@/services/api/generatedApi';
import { buildHome, buildRugCard } from '@/testing/catalogBuilders';
import { pressButton } from '@/testing/interactions';
import { listRequests, mockApi } from '@/testing/mockApi';
import { renderScreen } from '@/testing/render';
import {
  buildListItem,
  buildParsedQuery,
  buildSearchResults,
  buildTerm,
} from '@/testing/searchBuilders';

import { SearchScreen } from '../SearchScreen';

type GetResults = (params: SearchRugsApiArg) => SearchResults | Promise<SearchResults>;

const { categories } = buildHome();

const buildNamedResults = (name: string, overrides: Partial<SearchResults> = {}) =>
  buildSearchResults({ items: [buildListItem({ id: name, name })], ...overrides });

function mockSearch(getResults: GetResults = () => buildSearchResults()) {
  mockApi.onGet('/search').reply(async ({ params }) => [200, await getResults(params)]);
}

function renderPendingSearch(params?: MainTabParamList['Search']) {
  mockApi.onGet('/categories').reply(200, { items: categories });
  mockApi
    .onGet('/search/suggestions')
    .reply(200, { queries: ['green'], rugs: [buildRugCard({ id: '7', name: 'Neela' })] });
  return renderScreen('Search', SearchScreen, { params });
}

/**
 * Waits for the response to the current request to render. A test that moves on sooner leaves
 * FlashList to mount, and to set its layout state, outside both act() and waitFor().
 */
const waitForResults = () => screen.findByText(/^\d+ rugs?$/, { includeHiddenElements: true });

async function renderSearch(params?: MainTabParamList['Search']) {
  const result = await renderPendingSearch(params);
  await waitForResults();
  return result;
}

const getField = () => screen.getByLabelText('Search rugs');
const reachListEnd = () => fireEvent(screen.UNSAFE_getByType(FlashList), 'endReached');

async function submitQuery(query: string) {
  fireEvent.changeText(getField(), query);
  fireEvent(getField(), 'submitEditing');
  await waitForResults();
}

async function expectLastRequest(expectedParams: SearchRugsApiArg) {
  await waitForResults();
  // A request with `limit` only counts the rugs of an option.
  const request = listRequests('get', '/search').findLast(({ params }) => !params.limit);
  expect(request?.params).toMatchObject(expectedParams);
}

describe('results', () => {
  it('opens Product on the size that matched', async () => {
    const matchedVariant = { id: '13', widthCm: 240, lengthCm: 300 };
    const item = buildListItem({ matchedVariant, fromPriceCents: 109_000 });
    mockSearch(() => buildSearchResults({ items: [item] }));
    const { navigationRef } = await renderSearch();

    await pressButton(/8′ × 10′ · Wool, \$1,090/);

    expect(navigationRef.getCurrentRoute()?.params).toEqual({ rugId: '1', variantId: '13' });
  });

  it('ignores a slow response to an earlier query', async () => {
    let resolveSlowResponse: (results: SearchResults) => void;
    const slowResponse = new Promise<SearchResults>((resolve) => (resolveSlowResponse = resolve));
    mockSearch(({ q }) => (q === 'slow' ? slowResponse : buildNamedResults('Later')));
    await renderPendingSearch({ query: 'slow' });
    await submitQuery('fast');

    await act(async () => resolveSlowResponse(buildNamedResults('Earlier')));

    expect(screen.getByText('Later')).toBeOnTheScreen();
    expect(screen.queryByText('Earlier')).toBeNull();
  });

  it('shows Retry after a network error, and Retry repeats the request', async () => {
    mockApi.onGet('/search').networkErrorOnce();
    mockSearch();
    await renderPendingSearch();

    await pressButton('Retry');

    expect(await screen.findByText('Amer Medallion')).toBeOnTheScreen();
  });

  it('appends the following pages at the end of the list', async () => {
    const nextCursors: Record<string, string> = { first: 'second', second: 'third' };
    mockSearch(({ cursor }) => {
      const name = cursor ?? 'first';
      return buildNamedResults(name, { nextCursor: nextCursors[name] ?? null });
    });
    await renderSearch();

    for (const name of ['first', 'second']) {
      await screen.findByText(name);
      reachListEnd();
    }

    expect(await screen.findByText('third')).toBeOnTheScreen();
  });

  it('keeps the loaded cards and offers Retry when a following page fails', async () => {
    mockApi.onGet('/search').replyOnce(200, buildNamedResults('First', { nextCursor: '24' }));
    mockApi.onGet('/search').networkErrorOnce();
    mockSearch(() => buildNamedResults('Second'));
    await renderSearch();
    reachListEnd();

    await pressButton('Retry');

    expect(await screen.findByText('Second')).toBeOnTheScreen();
    expect(screen.getByText('First')).toBeOnTheScreen();
  });

  it('opens a nearby category from an empty result', async () => {
    mockSearch(() => buildSearchResults({ items: [], nearbyCategories: categories }));
    await renderSearch({ query: 'zzyzx' });

    await pressButton('Oriental');

    await expectLastRequest({ q: '', categoryId: ['oriental'] });
  });
});

describe('filters', () => {
  it('removes the words of a parsed term with its chip', async () => {
    const parsedQuery = buildParsedQuery({ terms: [buildTerm({ queryWithoutTerm: 'runner' })] });
    mockSearch(() => buildSearchResults({ parsedQuery }));
    await renderSearch({ query: 'blue runner' });

    await pressButton('Remove Blue');

    await expectLastRequest({ q: 'runner' });
    expect(getField()).toHaveDisplayValue('runner');
  });

  it('applies a category again when Home links to it a second time', async () => {
    mockSearch();
    const { navigationRef } = await renderSearch({ categoryId: 'oriental' });
    await pressButton('Remove Oriental');
    await waitForResults();

    act(() => navigationRef.dispatch(CommonActions.navigate('Search', { categoryId: 'oriental' })));

    expect(await screen.findByRole('button', { name: 'Remove Oriental' })).toBeOnTheScreen();
  });

  it('counts each value and disables one without rugs', async () => {
    mockSearch();
    await renderSearch();

    await pressButton('Material');

    expect(await screen.findByRole('checkbox', { name: 'Wool, 50 rugs' })).toBeEnabled();
    expect(screen.getByRole('checkbox', { name: 'Silk, 0 rugs' })).toBeDisabled();
  });

  it('counts the rugs that are ready to ship', async () => {
    mockSearch(({ inStock }) => buildSearchResults({ totalCount: inStock ? 31 : 64 }));
    await renderSearch();

    await pressButton('Availability');

    expect(await screen.findByRole('checkbox', { name: /31 rugs$/ })).not.toBeChecked();
  });

  it('counts the rugs in each price range', async () => {
    mockSearch(({ minPriceCents }) =>
      buildSearchResults({ totalCount: minPriceCents === 50_000 ? 12 : 64 }),
    );
    await renderSearch();

    await pressButton('Price');

    expect(await screen.findByRole('radio', { name: '$500 – $1,000, 12 rugs' })).toBeEnabled();
  });

  it('disables an option that has rugs only without a typed term', async () => {
    mockSearch(({ inStock }) => {
      const terms = [buildTerm({ status: inStock ? 'dropped' : 'applied' })];
      return buildSearchResults({ parsedQuery: buildParsedQuery({ terms }) });
    });
    await renderSearch({ query: 'blue' });

    await pressButton('Availability');

    expect(await screen.findByRole('checkbox', { name: /, 0 rugs$/ })).toBeDisabled();
  });

  it('filters by the chosen price range', async () => {
    mockSearch();
    await renderSearch();
    await pressButton('Price');

    await pressButton(/^\$250 – \$500/, 'radio');

    await expectLastRequest({ minPriceCents: 25_000, maxPriceCents: 50_000 });
  });

  it('explains a price range whose bounds are reversed', async () => {
    mockSearch();
    await renderSearch();
    await pressButton('Price');

    fireEvent.changeText(screen.getByLabelText('Lowest price ($)'), '900');
    fireEvent.changeText(screen.getByLabelText('Highest price ($)'), '300');

    expect(await screen.findByText('Enter more than the lowest price.')).toBeOnTheScreen();
  });

  it('sorts by the chosen order', async () => {
    mockSearch();
    await renderSearch();
    await pressButton('Sort by: Relevance');

    fireEvent.press(screen.getByRole('radio', { name: 'Newest' }));

    await expectLastRequest({ sort: 'newest' });
  });
});

describe('typing', () => {
  it('renders no card for a keystroke', async () => {
    const renderImage = jest.spyOn(rugImageModule, 'RugImage');
    const countCardRenders = () =>
      renderImage.mock.calls.filter(([{ rug }]) => rug.imageUrl.includes('/1/')).length;
    mockSearch();
    await renderSearch();
    const initialRenderCount = countCardRenders();

    for (const text of ['g', 'gr', 'gre']) fireEvent.changeText(getField(), text);
    await screen.findByText('Neela');

    expect(initialRenderCount).toBeGreaterThan(0);
    expect(countCardRenders()).toBe(initialRenderCount);
    renderImage.mockRestore();
  });

  it('searches for a suggestion', async () => {
    mockSearch();
    await renderSearch();
    fireEvent.changeText(getField(), 'gre');

    await pressButton('green');

    await expectLastRequest({ q: 'green' });
  });

  it('restores the submitted text on Cancel', async () => {
    mockSearch();
    await renderSearch({ query: 'silk' });
    fireEvent.changeText(getField(), 'jute');

    await pressButton('Cancel');

    expect(getField()).toHaveDisplayValue('silk');
  });

  it('lists each recent search once, latest first', async () => {
    mockSearch();
    await renderSearch();
    for (const query of ['silk', 'jute', ' Silk ']) await submitQuery(query);

    fireEvent.changeText(getField(), '');

    const rows = await screen.findAllByText(/^(silk|jute)$/i);
    expect(rows.map((row) => row.props.children)).toEqual(['Silk', 'jute']);
  });

  it('restores a removed recent search on Undo', async () => {
    mockSearch();
    await renderSearch();
    await submitQuery('silk');
    fireEvent.changeText(getField(), '');
    await pressButton('Remove silk from recent searches');
    expect(screen.queryByText('silk')).toBeNull();

    await pressButton('Undo');

    expect(screen.getByText('silk')).toBeOnTheScreen();
  });
});
