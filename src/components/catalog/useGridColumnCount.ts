import { useIsLargeText } from '@/hooks/common/useIsLargeText';
import { useIsNarrowWindow } from '@/hooks/common/useIsNarrowWindow';

/** Half of a narrow window cannot hold one long word of a rug's name in large text. */
export function useGridColumnCount(): number {
  const isLargeText = useIsLargeText();
  return useIsNarrowWindow() && isLargeText ? 1 : 2;
}
