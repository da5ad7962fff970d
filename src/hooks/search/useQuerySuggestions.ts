import { useDebouncedValue } from '@/hooks/common/useDebouncedValue';
import { useListSuggestionsQuery, type Suggestions } from '@/services/api/generatedApi';

const DEBOUNCE_MS = 150;
const NO_SUGGESTIONS: Suggestions = { queries: [], rugs: [] };

/** The previous suggestions stay until the next arrive. A failure shows none: typing goes on. */
export function useQuerySuggestions(text: string): Suggestions {
  const { data, isError } = useListSuggestionsQuery({ q: useDebouncedValue(text, DEBOUNCE_MS) });
  return data && !isError ? data : NO_SUGGESTIONS;
}
