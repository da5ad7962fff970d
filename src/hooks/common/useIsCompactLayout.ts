import { useIsLargeText } from './useIsLargeText';
import { useIsNarrowWindow } from './useIsNarrowWindow';

/** True when a row has little room for its labels: in a narrow window or with large text. */
export function useIsCompactLayout(): boolean {
  const isLargeText = useIsLargeText();
  return useIsNarrowWindow() || isLargeText;
}
