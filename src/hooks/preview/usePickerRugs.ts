import { useRecentRugs } from '@/hooks/catalog/useRecentRugs';
import { useSimilarRugs } from '@/hooks/catalog/useSimilarRugs';
import { useSavedRugs } from '@/hooks/wishlist/useWishlist';
import type { RugSummary } from '@/utils/rugSummary';

export const PICKER_SOURCES = ['similar', 'wishlist', 'recent'] as const;

export type PickerSource = (typeof PICKER_SOURCES)[number];

/** The rugs that can replace `currentRugId` in Room Preview. `rugs` is undefined while loading. */
export function usePickerRugs(source: PickerSource, currentRugId: string) {
  const similarQuery = useSimilarRugs(currentRugId);
  const savedRugs = useSavedRugs();
  const recentRugs = useRecentRugs();

  const rugsBySource: Record<PickerSource, RugSummary[] | undefined> = {
    similar: similarQuery.currentData?.items,
    wishlist: savedRugs.filter(({ isRetired }) => !isRetired).map(({ rug }) => rug),
    recent: recentRugs,
  };
  const rugs = rugsBySource[source]?.filter(({ id }) => id !== currentRugId);

  return { rugs, hasFailed: !rugs && similarQuery.isError, retry: similarQuery.refetch };
}
