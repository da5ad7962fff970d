import { useEffect, useState } from 'react';

import type { MainTabParamList, TabScreenProps } from '@/navigation/types';
import { useSearchRugsQuery, type QueryInterpretation } from '@/services/api/generatedApi';
import { createRequest, toApiArguments } from '@/utils/searchRequest';

const startsSearch = (params: MainTabParamList['Search']) =>
  params?.query !== undefined || params?.categoryId !== undefined;

/** Holds the request. Route params start a new one, and are cleared so that they can repeat. */
function useSearchRequest({ route: { params }, navigation }: TabScreenProps<'Search'>) {
  const [request, setRequest] = useState(() => createRequest(params));
  const [appliedParams, setAppliedParams] = useState(params);
  if (params !== appliedParams) {
    setAppliedParams(params);
    if (startsSearch(params)) setRequest(createRequest(params));
  }
  useEffect(() => {
    if (startsSearch(params)) navigation.setParams({ query: undefined, categoryId: undefined });
  }, [params, navigation]);

  return [request, setRequest] as const;
}

/** Keeps the reading of `query` while a change of filters loads, so that its chips stay put. */
function useParsedQuery(query: string, currentParsedQuery?: QueryInterpretation) {
  const [latest, setLatest] = useState({ query, parsedQuery: currentParsedQuery });
  if (currentParsedQuery && currentParsedQuery !== latest.parsedQuery) {
    setLatest({ query, parsedQuery: currentParsedQuery });
  }
  return currentParsedQuery ?? (latest.query === query ? latest.parsedQuery : undefined);
}

/** Responses are cached by request, so a slow earlier one cannot replace a later one. */
export function useSearch(screenProps: TabScreenProps<'Search'>) {
  const [request, setRequest] = useSearchRequest(screenProps);
  const resultsQuery = useSearchRugsQuery(toApiArguments(request));
  const parsedQuery = useParsedQuery(request.query, resultsQuery.currentData?.parsedQuery);
  return { search: { request, parsedQuery }, setRequest, resultsQuery };
}
