import { useToast } from '@/hooks/common/useToast';
import { t } from '@/i18n';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import {
  recentSearchesCleared,
  recentSearchesRestored,
  recentSearchRemoved,
  selectRecentSearches,
} from '@/store/recentSearchesSlice';

export function useQueryHistory() {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const queries = useAppSelector(selectRecentSearches);

  const offerUndo = () =>
    showToast({
      message: t('search.recentRemoved'),
      actionLabel: t('common.undo'),
      onActionPress: () => dispatch(recentSearchesRestored(queries)),
    });

  return {
    queries,
    removeQuery(query: string) {
      dispatch(recentSearchRemoved(query));
      offerUndo();
    },
    clearQueries() {
      dispatch(recentSearchesCleared());
      offerUndo();
    },
  };
}
