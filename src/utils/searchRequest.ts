import type {
  QueryInterpretation,
  QueryTerm,
  SearchRugsApiArg,
  SortOrder,
  TermKind,
} from '@/services/api/generatedApi';

export const MAX_QUERY_LENGTH = 200;

export const TERM_KIND_BY_FILTER = {
  color: 'color',
  sizeBand: 'size_band',
  shape: 'shape',
  material: 'material',
  categoryId: 'category',
} as const satisfies Record<string, TermKind>;

/** A filter that takes any number of values. */
export type ListFilter = keyof typeof TERM_KIND_BY_FILTER;
export const LIST_FILTERS = Object.keys(TERM_KIND_BY_FILTER) as ListFilter[];

export interface PriceRange {
  minPriceCents: number | null;
  maxPriceCents: number | null;
}

export interface SearchFilters extends Record<ListFilter, string[]>, PriceRange {
  inStock: boolean;
}

export interface SearchRequest {
  query: string;
  filters: SearchFilters;
  sort: SortOrder;
}

/** A request and the server's reading of its text, which is absent until the response arrives. */
export interface InterpretedRequest {
  request: SearchRequest;
  parsedQuery?: QueryInterpretation;
}

export const ANY_PRICE: PriceRange = { minPriceCents: null, maxPriceCents: null };

const NO_FILTERS: SearchFilters = {
  color: [],
  sizeBand: [],
  shape: [],
  material: [],
  categoryId: [],
  ...ANY_PRICE,
  inStock: false,
};

export function createRequest(params: { query?: string; categoryId?: string } = {}): SearchRequest {
  return {
    query: (params.query ?? '').slice(0, MAX_QUERY_LENGTH),
    filters: { ...NO_FILTERS, categoryId: params.categoryId ? [params.categoryId] : [] },
    sort: 'relevance',
  };
}

export function toApiArguments({ query, filters, sort }: SearchRequest): SearchRugsApiArg {
  // The list values come from the API's own enums, facets and terms.
  return { q: query, sort, ...filters } as SearchRugsApiArg;
}

export function hasPriceLimit({ minPriceCents, maxPriceCents }: PriceRange): boolean {
  return minPriceCents !== null || maxPriceCents !== null;
}

function hasFilters({ filters }: SearchRequest): boolean {
  const hasValues = LIST_FILTERS.some((filter) => filters[filter].length > 0);
  return hasValues || hasPriceLimit(filters) || filters.inStock;
}

/** Clears the chosen filters or, when there are none, the text that filters in their place. */
export function clearFilters(request: SearchRequest): SearchRequest {
  return hasFilters(request) ? { ...request, filters: NO_FILTERS } : { ...request, query: '' };
}

function listTerms({ parsedQuery }: InterpretedRequest, kind: TermKind): QueryTerm[] {
  const terms = parsedQuery?.terms ?? [];
  return terms.filter((term) => term.kind === kind && !term.isNegated && term.status !== 'dropped');
}

/** Applies `changes` and deletes `term` from the text, where it would otherwise still filter. */
function updateFilters(
  request: SearchRequest,
  changes: Partial<SearchFilters>,
  term?: QueryTerm,
): SearchRequest {
  const query = term?.queryWithoutTerm ?? request.query;
  return { ...request, query, filters: { ...request.filters, ...changes } };
}

export function getSelectedValues(search: InterpretedRequest, filter: ListFilter): string[] {
  const chosenValues = search.request.filters[filter];
  if (chosenValues.length > 0) return chosenValues;
  return listTerms(search, TERM_KIND_BY_FILTER[filter]).map((term) => term.value);
}

export function toggleValue(
  search: InterpretedRequest,
  filter: ListFilter,
  value: string,
): SearchRequest {
  const selectedValues = getSelectedValues(search, filter);
  if (!selectedValues.includes(value)) {
    return updateFilters(search.request, { [filter]: [...selectedValues, value] });
  }
  const remainingValues = selectedValues.filter((selectedValue) => selectedValue !== value);
  const term = listTerms(search, TERM_KIND_BY_FILTER[filter]).find((item) => item.value === value);
  return updateFilters(search.request, { [filter]: remainingValues }, term);
}

export function isInStockSelected(search: InterpretedRequest): boolean {
  return search.request.filters.inStock || listTerms(search, 'in_stock').length > 0;
}

export function toggleInStock(search: InterpretedRequest): SearchRequest {
  const [term] = listTerms(search, 'in_stock');
  return updateFilters(search.request, { inStock: !isInStockSelected(search) }, term);
}

export function getPriceRange({ request, parsedQuery }: InterpretedRequest): PriceRange {
  const source = hasPriceLimit(request.filters) ? request.filters : (parsedQuery ?? NO_FILTERS);
  return { minPriceCents: source.minPriceCents, maxPriceCents: source.maxPriceCents };
}

export function setPriceRange(search: InterpretedRequest, range: PriceRange): SearchRequest {
  const [term] = listTerms(search, 'price');
  return updateFilters(search.request, range, term);
}

/** Whether the filter sheet shows any option as selected, be it chosen there or typed. */
export function hasSelections(search: InterpretedRequest): boolean {
  const hasValues = LIST_FILTERS.some((filter) => getSelectedValues(search, filter).length > 0);
  return hasValues || hasPriceLimit(getPriceRange(search)) || isInStockSelected(search);
}

/** Clears the chosen filters, and also the text if it selects an option. */
export function clearSelections(search: InterpretedRequest): SearchRequest {
  const request = { ...search.request, filters: NO_FILTERS };
  return hasSelections({ ...search, request }) ? { ...request, query: '' } : request;
}
