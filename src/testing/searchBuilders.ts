import type {
  QueryInterpretation,
  QueryTerm,
  RugListItem,
  SearchResults,
} from '@/services/api/generatedApi';

import { buildRugCard } from './catalogBuilders';

export function buildListItem(overrides: Partial<RugListItem> = {}): RugListItem {
  return { matchedVariant: null, ...buildRugCard(overrides) };
}

export function buildTerm(overrides: Partial<QueryTerm> = {}): QueryTerm {
  return {
    kind: 'color',
    value: 'blue',
    isNegated: false,
    status: 'applied',
    queryWithoutTerm: '',
    ...overrides,
  };
}

export function buildParsedQuery(
  overrides: Partial<QueryInterpretation> = {},
): QueryInterpretation {
  return {
    colors: [],
    shapes: [],
    materials: [],
    categoryIds: [],
    roomType: null,
    widthCm: null,
    lengthCm: null,
    minPriceCents: null,
    maxPriceCents: null,
    keywords: [],
    terms: [],
    corrections: [],
    ...overrides,
  };
}

export function buildSearchResults(overrides: Partial<SearchResults> = {}): SearchResults {
  const items = overrides.items ?? [buildListItem()];
  return {
    items,
    totalCount: items.length,
    nextCursor: null,
    facets: {
      colors: [{ value: 'blue', count: 64 }],
      shapes: [{ value: 'rectangle', count: 64 }],
      materials: [{ value: 'wool', count: 50 }],
      sizeBands: [{ value: 'large', count: 40 }],
      categoryIds: [{ value: 'oriental', count: 20 }],
    },
    parsedQuery: buildParsedQuery(),
    nearestSize: null,
    nearbyCategories: [],
    ...overrides,
  };
}
