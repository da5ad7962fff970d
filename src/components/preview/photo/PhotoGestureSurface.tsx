import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import type { PhotoScene } from '@/hooks/preview/usePhotoScene';
import { toDegrees } from '@/utils/geometry/angles';

import type { PhotoTool } from './photoTools';

const PITCH_DEGREES_PER_POINT = 0.12;

interface PhotoGestureSurfaceProps {
  scene: PhotoScene;
  activeTool: PhotoTool | null;
}

/** Gestures work anywhere on the photo, because a distant rug is too small for two fingers. */
export function PhotoGestureSurface({ scene, activeTool }: PhotoGestureSurfaceProps) {
  const { moveRug, rotateRug, scaleRug, tiltCamera, clearCalibration } = scene;
  const isTilting = activeTool === 'perspective';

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
    // Every twist pinches a little, which must not undo a calibrated size.
    .enabled(!scene.isCalibrated || activeTool === 'scale')
    .onStart(() => scheduleOnRN(clearCalibration))
    .onChange(({ scaleChange }) => scaleRug(scaleChange));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pan, rotation, pinch)}>
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}
