import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler, Keyboard } from 'react-native';

import { useAppDispatch } from '@/store/hooks';
import { searchSubmitted } from '@/store/recentSearchesSlice';

/** The text being typed in the search field. `draft` is null while the results are showing. */
export function useSearchDraft(onSubmit: (query: string) => void) {
  const dispatch = useAppDispatch();
  const [draft, setDraft] = useState<string | null>(null);
  const isEditing = draft !== null;

  const closeDraft = useCallback(() => {
    Keyboard.dismiss();
    setDraft(null);
  }, []);

  // Android's back button and leaving the screen both end editing.
  useFocusEffect(
    useCallback(() => {
      if (!isEditing) return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        closeDraft();
        return true;
      });
      return () => {
        subscription.remove();
        closeDraft();
      };
    }, [isEditing, closeDraft]),
  );

  const submitQuery = (text: string) => {
    const query = text.trim();
    dispatch(searchSubmitted(query));
    onSubmit(query);
    closeDraft();
  };

  return { draft, setDraft, closeDraft, submitQuery };
}
