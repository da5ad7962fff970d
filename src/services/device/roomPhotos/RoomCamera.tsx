import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { loadPhoto } from './loadPhoto';
import type { RoomCameraProps } from '../../roomPhotos';

export function RoomCamera({ ref, onReady, onError }: RoomCameraProps) {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!cameraRef.current) throw new Error('takePhoto was called without a mounted CameraView');
      // expo-camera 57 writes a file without `pictureRef`, and on Android also with `skipProcessing`.
      const picture = await cameraRef.current.takePictureAsync({ pictureRef: true });
      try {
        return await loadPhoto(picture);
      } finally {
        picture.release();
      }
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      facing="back"
      style={StyleSheet.absoluteFill}
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}
