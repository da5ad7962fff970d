import type { QueryTerm } from '@/services/api/generatedApi';
import { buildParsedQuery, buildTerm } from '@/testing/searchBuilders';

import {
  clearFilters,
  clearSelections,
  createRequest,
  getSelectedValues,
  setPriceRange,
  toggleInStock,
  toggleValue,
} from '../searchRequest';

function buildSearch(query: string, term: Partial<QueryTerm>) {
  const parsedQuery = buildParsedQuery({ terms: [buildTerm(term)] });
  return { request: createRequest({ query }), parsedQuery };
}

it('keeps a typed value when another value of its filter is selected', () => {
  const request = toggleValue(buildSearch('blue', {}), 'color', 'red');

  expect(request.filters.color).toEqual(['blue', 'red']);
});

it('deletes a typed value from the text when it is deselected', () => {
  const search = buildSearch('blue runner', { queryWithoutTerm: 'runner' });

  expect(toggleValue(search, 'color', 'blue')).toEqual(createRequest({ query: 'runner' }));
});

it.each([{ isNegated: true }, { status: 'dropped' as const }])(
  'does not select the value of a term with %o',
  (term) => {
    expect(getSelectedValues(buildSearch('blue', term), 'color')).toEqual([]);
  },
);

it('deletes a typed "in stock" when ready to ship is deselected', () => {
  const search = buildSearch('wool in stock', { kind: 'in_stock', queryWithoutTerm: 'wool' });

  expect(toggleInStock(search)).toEqual(createRequest({ query: 'wool' }));
});

it('replaces a typed price with the chosen range', () => {
  const search = buildSearch('wool under $500', { kind: 'price', queryWithoutTerm: 'wool' });

  const request = setPriceRange(search, { minPriceCents: null, maxPriceCents: 90_000 });

  expect(request).toMatchObject({ query: 'wool', filters: { maxPriceCents: 90_000 } });
});

it('clears chosen filters before it clears the text', () => {
  const request = clearFilters(createRequest({ query: 'silk', categoryId: 'floral' }));

  expect(request).toEqual(createRequest({ query: 'silk' }));
});

it('clears the text when no filter is chosen', () => {
  expect(clearFilters(createRequest({ query: 'silk' }))).toEqual(createRequest());
});

it.each([
  { query: 'blue', kind: 'color' as const, expectedQuery: '' },
  { query: 'Bhadohi', kind: 'keyword' as const, expectedQuery: 'Bhadohi' },
])(
  'leaves "$expectedQuery" of "$query" when every selection is cleared',
  ({ query, kind, expectedQuery }) => {
    const search = {
      ...buildSearch(query, { kind }),
      request: createRequest({ query, categoryId: 'floral' }),
    };

    expect(clearSelections(search)).toEqual(createRequest({ query: expectedQuery }));
  },
);

it('truncates a linked query to the length that the API accepts', () => {
  expect(createRequest({ query: 'a'.repeat(300) }).query).toHaveLength(200);
});
