import { useSession } from '@/hooks/account/useSession';
import {
  api,
  useListReviewableLinesQuery,
  useListReviewsQuery,
  type RugCard,
} from '@/services/api/generatedApi';

const RECENT_REVIEW_COUNT = 3;
const PHOTO_REVIEW_COUNT = 12;
/** The API's page limit, which is above the 50 lines that an order can have. */
const LINE_COUNT = 100;

export function useRecentReviews(rug: Pick<RugCard, 'id' | 'ratingCount'>) {
  return useListReviewsQuery(
    { rugId: rug.id, limit: RECENT_REVIEW_COUNT },
    { skip: rug.ratingCount === 0 },
  );
}

/** The summary that `useRecentReviews` has cached, if any. Sends no request. */
export function useCachedRatingSummary(rugId: string) {
  const query = api.endpoints.listReviews.useQueryState({ rugId, limit: RECENT_REVIEW_COUNT });
  return query.currentData?.summary;
}

export function usePhotoReviews(rugId: string) {
  return useListReviewsQuery({ rugId, hasPhotos: true, limit: PHOTO_REVIEW_COUNT });
}

/** The customer's delivered lines of one rug or one order. A guest's query never runs. */
export function useReviewableLines(scope: { rugId: string } | { orderId: string }) {
  const { isSignedIn } = useSession();
  return useListReviewableLinesQuery(
    { ...scope, limit: LINE_COUNT },
    { skip: !isSignedIn, refetchOnMountOrArgChange: true },
  );
}
