import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { Point } from '@/utils/geometry/primitives';

/** Covers its parent and reports where it is tapped, in the parent's coordinates. */
export function TapSurface({ onTap }: { onTap(point: Point): void }) {
  const tap = Gesture.Tap()
    .withTestId('floor-tap')
    .runOnJS(true)
    .onEnd(({ x, y }, isSuccessful) => {
      if (isSuccessful) onTap({ x, y });
    });

  return (
    <GestureDetector gesture={tap}>
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}
