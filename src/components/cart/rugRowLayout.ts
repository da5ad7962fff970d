import { useIsCompactLayout } from '@/hooks/common/useIsCompactLayout';

export const RUG_ROW_GAP = 14;

const IMAGE_WIDTH = 92;
const COMPACT_IMAGE_WIDTH = 64;

export function useRugRowImageWidth(): number {
  return useIsCompactLayout() ? COMPACT_IMAGE_WIDTH : IMAGE_WIDTH;
}
