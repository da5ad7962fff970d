import { useIsScreenVisible } from '@/hooks/common/useIsScreenVisible';
import { api, useGetReelQuery, type ReelItem, type RugDetail } from '@/services/api/generatedApi';

import { useRug } from './useRug';

export const CLIP_POLLING_INTERVAL_MS = 3000;

export interface ReelContent {
  rug: RugDetail;
  items: ReelItem[];
}

/** The rug and its reel as one query. It polls for as long as a clip is being rendered. */
export function useReel(rugId: string) {
  const isVisible = useIsScreenVisible();
  const rugQuery = useRug(rugId);
  const items = api.endpoints.getReel.useQueryState({ rugId }).currentData?.items;
  const isRendering = items?.some((item) => item.videoUrl === null) ?? false;
  const reelQuery = useGetReelQuery(
    { rugId },
    { pollingInterval: isRendering && isVisible ? CLIP_POLLING_INTERVAL_MS : 0 },
  );

  const rug = rugQuery.currentData;
  const content: ReelContent | undefined = rug && items ? { rug, items } : undefined;
  return {
    currentData: content,
    // A failed poll must not interrupt playback.
    error: content ? undefined : (reelQuery.error ?? rugQuery.error),
    isFetching: rugQuery.isFetching || reelQuery.isFetching,
    refetch: () => Promise.all([rugQuery.refetch(), reelQuery.refetch()]),
  };
}
