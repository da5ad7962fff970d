import { useState } from 'react';

import { useAnnouncement } from '@/hooks/common/useAnnouncement';
import { useListReviewPagesInfiniteQuery, type ReviewFilter } from '@/services/api/reviewsApi';
import { formatReviewCount } from '@/utils/rugLabels';

/** A rug's reviews under the chosen filter. `reviews` is undefined while the first page loads. */
export function useReviewList(rugId: string) {
  const [filter, setFilter] = useState<ReviewFilter>({ sort: 'newest' });
  const query = useListReviewPagesInfiniteQuery({ rugId, ...filter });
  const pages = query.currentData?.pages;
  useAnnouncement(pages && formatReviewCount(pages[0].totalCount));

  // The previous filter's summary keeps the list header mounted while the next filter loads.
  const summary = (query.isError ? query.currentData : query.data)?.pages[0].summary;

  return {
    filter,
    setFilter,
    summaryQuery: { ...query, currentData: summary },
    reviews: pages?.flatMap((page) => page.items),
    isFetchingNextPage: query.isFetchingNextPage,
    fetchNextPage: query.hasNextPage ? query.fetchNextPage : undefined,
  };
}

export type ReviewListState = ReturnType<typeof useReviewList>;
