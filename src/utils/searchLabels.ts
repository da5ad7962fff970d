import { t } from '@/i18n';
import type {
  CategoryTile,
  ColorFamily,
  Material,
  QueryInterpretation,
  QueryTerm,
  RoomType,
  SearchResults,
  Shape,
  SizeBand,
  TermKind,
} from '@/services/api/generatedApi';

import { formatCents } from './money';
import {
  LIST_FILTERS,
  TERM_KIND_BY_FILTER,
  type PriceRange,
  type SearchFilters,
} from './searchRequest';
import { formatSize, formatTradeLength, type UnitSystem } from './sizes';
import { preventLineBreaks } from './text';

export interface LabelContext {
  unitSystem: UnitSystem;
  categories: readonly CategoryTile[];
}

const SIZE_BAND_LIMITS = {
  small: { widthCm: 120, lengthCm: 180 },
  medium: { widthCm: 180, lengthCm: 270 },
  large: { widthCm: 270, lengthCm: 360 },
};

export function describeSizeBand(sizeBand: SizeBand, unitSystem: UnitSystem): string {
  if (sizeBand === 'oversize') {
    return t('search.sizeOver', { size: formatSize(SIZE_BAND_LIMITS.large, unitSystem) });
  }
  return t('search.sizeUpTo', { size: formatSize(SIZE_BAND_LIMITS[sizeBand], unitSystem) });
}

export function formatPriceRange({ minPriceCents, maxPriceCents }: PriceRange): string {
  const min = formatCents(minPriceCents ?? 0);
  if (maxPriceCents === null) return t('search.price.over', { min });
  const max = formatCents(maxPriceCents);
  return minPriceCents ? t('search.price.range', { min, max }) : t('search.price.under', { max });
}

/** Names a filter value or a term's value. The API types both as strings, for every `kind`. */
export function formatValue(kind: TermKind, value: string, { categories }: LabelContext): string {
  switch (kind) {
    case 'color':
      return t(`catalog.color.${value as ColorFamily}`);
    case 'shape':
      return t(`catalog.shape.${value as Shape}`);
    case 'material':
      return t(`catalog.material.${value as Material}`);
    case 'size_band':
      return t(`search.sizeBand.${value as SizeBand}`);
    case 'room':
      return t(`catalog.room.${value as RoomType}`);
    case 'need':
      return t(`search.need.${value as 'durable' | 'soft'}`);
    case 'category':
      return categories.find(({ id }) => id === value)?.name ?? value;
    case 'in_stock':
      return t('search.inStock');
    case 'low_price':
      return t('search.lowPrice');
    default:
      return value;
  }
}

function formatRequestedSize(
  size: Pick<QueryInterpretation, 'widthCm' | 'lengthCm'>,
  unitSystem: UnitSystem,
): string {
  const lengthCm = size.lengthCm ?? 0;
  if (size.widthCm) return formatSize({ widthCm: size.widthCm, lengthCm }, unitSystem);
  return t('search.sizeLong', { length: formatTradeLength(lengthCm, unitSystem) });
}

export function formatTerm(
  term: QueryTerm,
  parsedQuery: QueryInterpretation,
  context: LabelContext,
): string {
  if (term.kind === 'size') return formatRequestedSize(parsedQuery, context.unitSystem);
  if (term.kind === 'price') return formatPriceRange(parsedQuery);
  const label = formatValue(term.kind, term.value, context);
  return term.isNegated ? t('search.negated', { label: label.toLowerCase() }) : label;
}

function isRepeatedByFilter({ kind, value }: QueryTerm, filters: SearchFilters): boolean {
  const filter = LIST_FILTERS.find((name) => TERM_KIND_BY_FILTER[name] === kind);
  return filter ? filters[filter].includes(value) : kind === 'in_stock';
}

/** Returns one sentence for each way in which the results differ from what was typed. */
export function describeAdjustments(
  { parsedQuery, nearestSize }: SearchResults,
  filters: SearchFilters,
  context: LabelContext,
): string[] {
  const quoteTerms = (terms: QueryTerm[]) =>
    terms
      .map((term) => t('search.notices.quoted', { label: formatTerm(term, parsedQuery, context) }))
      .join(', ');
  const droppedTerms = parsedQuery.terms.filter((term) => term.status === 'dropped');
  const overriddenTerms = parsedQuery.terms.filter(
    (term) => term.status === 'overridden' && !isRepeatedByFilter(term, filters),
  );

  const sentences = parsedQuery.corrections.map((item) => t('search.notices.corrected', item));
  if (nearestSize) {
    const [requested, sold] = [parsedQuery, nearestSize].map((size) =>
      preventLineBreaks(formatRequestedSize(size, context.unitSystem)),
    );
    sentences.push(t('search.notices.nearestSize', { requested, sold }));
  }
  if (droppedTerms.length > 0) {
    sentences.push(t('search.notices.dropped', { labels: quoteTerms(droppedTerms) }));
  }
  if (overriddenTerms.length > 0) {
    sentences.push(t('search.notices.overridden', { labels: quoteTerms(overriddenTerms) }));
  }
  return sentences;
}
