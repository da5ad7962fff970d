import { Camera } from 'expo-camera';
import { Linking } from 'react-native';

import type { CameraPermissionService } from '../photos';

export function createCameraPermission(): CameraPermissionService {
  let hasRequested = false;

  return {
    async getStatus() {
      const { status, canAskAgain } = await Camera.getCameraPermissionsAsync();
      // Android reports an expired "Only this time" grant as denied, although it would prompt
      // again. One prompt per launch keeps a refusal from being followed by another.
      return status === 'denied' && canAskAgain && !hasRequested ? 'undetermined' : status;
    },
    async request() {
      hasRequested = true;
      return (await Camera.requestCameraPermissionsAsync()).status;
    },
    openSettings: () => Linking.openSettings(),
  };
}
