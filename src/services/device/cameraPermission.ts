import { Camera } from 'expo-camera';
import { Linking } from 'react-native';

import type { CameraPermissionService } from '../photos';

export const cameraPermission: CameraPermissionService = {
  getStatus: async () => (await Camera.getCameraPermissionsAsync()).status,
  request: async () => (await Camera.requestCameraPermissionsAsync()).status,
  openSettings: () => Linking.openSettings(),
};
