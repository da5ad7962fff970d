import { useEffect } from 'react';

import type { RugCard, RugDetail } from '@/services/api/generatedApi';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { recentRugsCleared, rugViewed, selectRecentRugs } from '@/store/viewedRugsSlice';

export function useRecentlyViewed(): RugCard[] {
  return useAppSelector(selectRecentRugs);
}

export function useClearRecentlyViewed(): () => void {
  const dispatch = useAppDispatch();
  return () => dispatch(recentRugsCleared());
}

/** Puts `rug` first among the recently viewed, or removes it if it has been retired. */
export function useRecordRugView(rug: RugDetail | undefined): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    if (rug) dispatch(rugViewed(rug));
  }, [dispatch, rug]);
}
