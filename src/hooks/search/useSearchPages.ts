import { useMemo, useState } from 'react';

import type { RugListPage } from '@/services/api/generatedApi';
import { useSearchMoreRugsInfiniteQuery } from '@/services/api/searchApi';
import { toApiArguments, type SearchRequest } from '@/utils/searchRequest';

/** Appends the following pages of `request` to `firstPage`, one for each call of `loadMore`. */
export function useSearchPages(request: SearchRequest, firstPage: RugListPage) {
  const [hasStarted, setHasStarted] = useState(false);
  const { currentData, isFetching, isError, hasNextPage, fetchNextPage, refetch } =
    useSearchMoreRugsInfiniteQuery(
      { ...toApiArguments(request), cursor: firstPage.nextCursor },
      { skip: !hasStarted || !firstPage.nextCursor },
    );

  const rugs = useMemo(() => {
    const items = [firstPage, ...(currentData?.pages ?? [])].flatMap((page) => page.items);
    // A rug published between two requests shifts the offsets, which repeats one card.
    return [...new Map(items.map((rug) => [rug.id, rug])).values()];
  }, [firstPage, currentData]);

  const loadMore = () => {
    if (!hasStarted) setHasStarted(true);
    else if (hasNextPage && !isFetching && !isError) void fetchNextPage();
  };
  const retry = () => void (hasNextPage ? fetchNextPage() : refetch());

  return { rugs, loadMore, retry, isLoadingMore: isFetching, hasFailed: isError && !isFetching };
}
