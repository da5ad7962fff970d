import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import type { PhotoScene } from '@/hooks/usePhotoScene';
import { toDegrees } from '@/utils/geometry/angles';

const PITCH_DEGREES_PER_POINT = 0.12;

interface PhotoGestureSurfaceProps {
  scene: PhotoScene;
  /** A drag then tilts the floor instead of moving the rug. */
  isTilting: boolean;
}

/** Gestures work anywhere on the photo, because a distant rug is too small for two fingers. */
export function PhotoGestureSurface({ scene, isTilting }: PhotoGestureSurfaceProps) {
  const { moveRug, rotateRug, scaleRug, tiltCamera, clearCalibration } = scene;

  const pan = Gesture.Pan()
    .withTestId('photo-pan')
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      if (isTilting) scheduleOnRN(tiltCamera, -changeY * PITCH_DEGREES_PER_POINT);
      else moveRug(changeX, changeY);
    });
  const rotation = Gesture.Rotation()
    .withTestId('photo-rotation')
    .onChange(({ rotationChange }) => rotateRug(toDegrees(rotationChange)));
  const pinch = Gesture.Pinch()
    .withTestId('photo-pinch')
    .onStart(() => scheduleOnRN(clearCalibration))
    .onChange(({ scaleChange }) => scaleRug(scaleChange));

  // Exclusive of each other, so that turning the rug does not undo its calibrated size.
  return (
    <GestureDetector gesture={Gesture.Simultaneous(pan, Gesture.Race(rotation, pinch))}>
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}
