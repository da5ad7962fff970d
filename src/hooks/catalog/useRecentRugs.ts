import { useEffect } from 'react';

import { useToast } from '@/hooks/common/useToast';
import { t } from '@/i18n';
import type { RugCard, RugDetail } from '@/services/api/generatedApi';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import {
  recentRugsCleared,
  recentRugsRestored,
  rugViewed,
  selectRecentRugs,
} from '@/store/viewedRugsSlice';

export function useRecentRugs(): RugCard[] {
  return useAppSelector(selectRecentRugs);
}

export function useClearRecentRugs(): () => void {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const rugs = useRecentRugs();
  return () => {
    dispatch(recentRugsCleared());
    showToast({
      message: t('home.recentCleared'),
      actionLabel: t('common.undo'),
      onActionPress: () => dispatch(recentRugsRestored(rugs)),
    });
  };
}

/** Puts `rug` first among the recently viewed, or removes it if it has been retired. */
export function useRecordRugView(rug: RugDetail | undefined): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    if (rug) dispatch(rugViewed(rug));
  }, [dispatch, rug]);
}
