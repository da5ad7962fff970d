import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import { useFeedback } from './useFeedback';

/** Returns the `onLayout` of a bar at the bottom of a screen, which toasts then stay above. */
export function useToastClearance(): (event: LayoutChangeEvent) => void {
  const { registerBottomBar } = useFeedback();
  const isFocused = useIsFocused();
  const [height, setHeight] = useState(0);

  useEffect(() => {
    if (isFocused && height > 0) return registerBottomBar({ height });
  }, [isFocused, height, registerBottomBar]);

  return ({ nativeEvent }) => setHeight(nativeEvent.layout.height);
}
