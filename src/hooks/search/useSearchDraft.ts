import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';

import { useAndroidBack } from '@/hooks/common/useAndroidBack';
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

  useAndroidBack(closeDraft, isEditing);
  // Leaving the screen also ends editing.
  useFocusEffect(useCallback(() => (isEditing ? closeDraft : undefined), [isEditing, closeDraft]));

  const submitQuery = (text: string) => {
    const query = text.trim();
    dispatch(searchSubmitted(query));
    onSubmit(query);
    closeDraft();
  };

  return { draft, setDraft, closeDraft, submitQuery };
}
