import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { durationsMs } from '@/theme';
import { clamp } from '@/utils/numbers';

const MAX_SCALE = 5;
const STEP_SCALE = 3;
const SWIPE_DISTANCE = 60;

/**
 * Pinch, drag and double-tap zoom for a picture that fills a frame. When the picture is not
 * zoomed, a horizontal drag calls `onSwipe` with +1 for the next picture or -1 for the previous.
 */
export function useZoomGesture(onSwipe: (step: number) => void) {
  const [isZoomed, setIsZoomed] = useState(false);
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  /** Keeps the picture's edges from entering the frame. */
  const clampOffset = (offset: number, frameLength: number, atScale: number) => {
    'worklet';
    const limit = (frameLength * (atScale - 1)) / 2;
    return clamp(offset, -limit, limit);
  };

  /** Scales about a point of the frame, which stays in place. */
  const zoomAround = (nextScale: number, x: number, y: number, durationMs: number) => {
    'worklet';
    const ratio = nextScale / scale.get();
    const animate = (value: number) =>
      durationMs > 0 ? withTiming(value, { duration: durationMs }) : value;
    const nextX = offsetX.get() * ratio + (x - frame.width / 2) * (1 - ratio);
    const nextY = offsetY.get() * ratio + (y - frame.height / 2) * (1 - ratio);
    offsetX.set(animate(clampOffset(nextX, frame.width, nextScale)));
    offsetY.set(animate(clampOffset(nextY, frame.height, nextScale)));
    scale.set(animate(nextScale));
    scheduleOnRN(setIsZoomed, nextScale > 1);
  };

  const toggleZoomAround = (x: number, y: number) => {
    'worklet';
    zoomAround(scale.get() > 1 ? 1 : STEP_SCALE, x, y, durationsMs.normal);
  };

  const pinch = Gesture.Pinch()
    .withTestId('gallery-pinch')
    .onChange(({ scaleChange, focalX, focalY }) =>
      zoomAround(clamp(scale.get() * scaleChange, 1, MAX_SCALE), focalX, focalY, 0),
    );
  const drag = Gesture.Pan()
    .withTestId('gallery-drag')
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => {
      offsetX.set(clampOffset(offsetX.get() + changeX, frame.width, scale.get()));
      offsetY.set(clampOffset(offsetY.get() + changeY, frame.height, scale.get()));
    })
    .onEnd(({ translationX }, isCompleted) => {
      const isSwipe = isCompleted && scale.get() === 1 && Math.abs(translationX) > SWIPE_DISTANCE;
      if (isSwipe) scheduleOnRN(onSwipe, -Math.sign(translationX));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(SWIPE_DISTANCE / 2)
    .onEnd(({ x, y }) => toggleZoomAround(x, y));

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return {
    gesture: Gesture.Simultaneous(pinch, drag, doubleTap),
    zoomStyle,
    isZoomed,
    toggleZoom: () => toggleZoomAround(frame.width / 2, frame.height / 2),
    resetZoom: () => zoomAround(1, 0, 0, 0),
    measureFrame: ({ nativeEvent }: LayoutChangeEvent) => setFrame(nativeEvent.layout),
  };
}
