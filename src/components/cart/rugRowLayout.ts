import { useWindowDimensions } from 'react-native';

import { useIsLargeText } from '@/hooks/common/useIsLargeText';

export const RUG_ROW_GAP = 14;

const IMAGE_WIDTH = 92;
const COMPACT_IMAGE_WIDTH = 64;
/** In a narrower window, a row's controls fit on one line only beside the compact image. */
const MIN_WINDOW_WIDTH = 360;

export function useRugRowImageWidth(): number {
  const isNarrow = useWindowDimensions().width < MIN_WINDOW_WIDTH;
  return useIsLargeText() || isNarrow ? COMPACT_IMAGE_WIDTH : IMAGE_WIDTH;
}
