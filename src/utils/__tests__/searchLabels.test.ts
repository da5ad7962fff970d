import type { QueryInterpretation, QueryTerm } from '@/services/api/generatedApi';
import { buildParsedQuery, buildSearchResults, buildTerm } from '@/testing/searchBuilders';

import { describeAdjustments, formatTerm, type LabelContext } from '../searchLabels';
import { createRequest } from '../searchRequest';

const context: LabelContext = { unitSystem: 'imperial', categories: [] };
const { filters } = createRequest();

it.each<[string, Partial<QueryTerm>, Partial<QueryInterpretation>]>([
  ['No silk', { kind: 'material', value: 'silk', isNegated: true }, {}],
  ['Hard-wearing', { kind: 'need', value: 'durable' }, {}],
  ['8′ × 10′', { kind: 'size' }, { widthCm: 240, lengthCm: 300 }],
  ['10′ long', { kind: 'size' }, { lengthCm: 300 }],
  ['Under $500', { kind: 'price' }, { maxPriceCents: 50_000 }],
  ['Over $200', { kind: 'price' }, { minPriceCents: 20_000 }],
  ['$200 – $500', { kind: 'price' }, { minPriceCents: 20_000, maxPriceCents: 50_000 }],
])('labels a term as %s', (expectedLabel, term, parsedQuery) => {
  expect(formatTerm(buildTerm(term), buildParsedQuery(parsedQuery), context)).toBe(expectedLabel);
});

it('explains a correction, a substituted size and a dropped term', () => {
  const results = buildSearchResults({
    nearestSize: { widthCm: 240, lengthCm: 300 },
    parsedQuery: buildParsedQuery({
      widthCm: 240,
      lengthCm: 330,
      corrections: [{ original: 'bleu', corrected: 'blue' }],
      terms: [buildTerm({ kind: 'material', value: 'silk', status: 'dropped' })],
    }),
  });

  expect(describeAdjustments(results, filters, context)).toEqual([
    'We read “bleu” as “blue”.',
    'We don’t weave 8′\u00a0×\u00a011′. The nearest size is 8′\u00a0×\u00a010′.',
    'Nothing matched all of that, so we left out “Silk”.',
  ]);
});

it.each([
  [['red'], ['Your filters take the place of “Blue”.']],
  [['blue', 'red'], []],
])('mentions an overridden term only if the filter %j omits it', (color, expectedSentences) => {
  const parsedQuery = buildParsedQuery({ terms: [buildTerm({ status: 'overridden' })] });
  const results = buildSearchResults({ parsedQuery });

  expect(describeAdjustments(results, { ...filters, color }, context)).toEqual(expectedSentences);
});
