import { t } from '@/i18n';
import type { ColorFamily, TermKind } from '@/services/api/generatedApi';

import { formatPriceRange, formatTerm, formatValue, type LabelContext } from './searchLabels';
import {
  ANY_PRICE,
  hasPriceLimit,
  LIST_FILTERS,
  setPriceRange,
  TERM_KIND_BY_FILTER,
  toggleInStock,
  toggleValue,
  type InterpretedRequest,
  type SearchRequest,
} from './searchRequest';

export interface ActiveChip {
  kind: TermKind;
  label: string;
  swatch?: ColorFamily;
  requestWithoutChip: SearchRequest;
}

const getSwatch = (kind: TermKind, value: string) =>
  kind === 'color' ? (value as ColorFamily) : undefined;

function listTermChips({ request, parsedQuery }: InterpretedRequest, context: LabelContext) {
  if (!parsedQuery) return [];
  return parsedQuery.terms
    .filter((term) => term.status === 'applied' && term.kind !== 'keyword')
    .map<ActiveChip>((term) => ({
      kind: term.kind,
      label: formatTerm(term, parsedQuery, context),
      swatch: getSwatch(term.kind, term.value),
      requestWithoutChip: { ...request, query: term.queryWithoutTerm },
    }));
}

function listFilterChips(search: InterpretedRequest, context: LabelContext) {
  const { filters } = search.request;
  const chips = LIST_FILTERS.flatMap((filter) => {
    const kind = TERM_KIND_BY_FILTER[filter];
    return filters[filter].map<ActiveChip>((value) => ({
      kind,
      label: formatValue(kind, value, context),
      swatch: getSwatch(kind, value),
      requestWithoutChip: toggleValue(search, filter, value),
    }));
  });
  if (hasPriceLimit(filters)) {
    const requestWithoutChip = setPriceRange(search, ANY_PRICE);
    chips.push({ kind: 'price', label: formatPriceRange(filters), requestWithoutChip });
  }
  if (filters.inStock) {
    const requestWithoutChip = toggleInStock(search);
    chips.push({ kind: 'in_stock', label: t('search.inStock'), requestWithoutChip });
  }
  return chips;
}

/** Lists what shapes the results: the terms understood in the text, then the chosen filters. */
export function listActiveChips(search: InterpretedRequest, context: LabelContext): ActiveChip[] {
  return [...listTermChips(search, context), ...listFilterChips(search, context)];
}
