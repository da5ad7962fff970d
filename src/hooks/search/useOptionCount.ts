import type { QueryInterpretation } from '@/services/api/generatedApi';
import { useCountRugsQuery } from '@/services/api/searchApi';
import { toApiArguments, type InterpretedRequest, type SearchRequest } from '@/utils/searchRequest';

const countDroppedTerms = (parsedQuery?: QueryInterpretation) =>
  parsedQuery?.terms.filter(({ status }) => status === 'dropped').length ?? 0;

/**
 * Returns the result count of `optionRequest`, which is `search` with a price or stock option
 * selected. These are costly to count, so they have no facet and are requested only when shown.
 */
export function useOptionCount(
  search: InterpretedRequest,
  optionRequest: SearchRequest,
): number | undefined {
  const { data, isError } = useCountRugsQuery(toApiArguments(optionRequest));
  if (!data || isError) return undefined;
  // As in a facet, rugs that match only after a typed term is dropped do not count.
  const isRelaxed = countDroppedTerms(data.parsedQuery) > countDroppedTerms(search.parsedQuery);
  return isRelaxed ? 0 : data.totalCount;
}
