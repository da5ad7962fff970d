import { useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

const SCROLL_EVENT_INTERVAL_MS = 32;

/** Tracks whether a scroll view that has `scrollProps` is scrolled beyond `thresholdY`. */
export function useScrollThreshold(thresholdY: number) {
  const [isPastThreshold, setIsPastThreshold] = useState(false);
  const scrollProps = {
    scrollEventThrottle: SCROLL_EVENT_INTERVAL_MS,
    onScroll: ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) =>
      setIsPastThreshold(nativeEvent.contentOffset.y > thresholdY),
  };
  return { isPastThreshold, scrollProps };
}
