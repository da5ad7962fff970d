import { useWindowDimensions } from 'react-native';

import { useScreenInsets } from '@/hooks/common/useScreenInsets';

/** Leaves the rug's name on the first screen of a short phone. */
const MAX_WINDOW_SHARE = 0.48;

/** The gallery runs under the status bar; `height` includes `topInset`. */
export function useGalleryLayout() {
  const { width, height: windowHeight } = useWindowDimensions();
  const { top: topInset } = useScreenInsets();
  const height = topInset + Math.round(Math.min(width, windowHeight * MAX_WINDOW_SHARE));
  return { width, height, topInset };
}
