import { Camera } from 'expo-camera';
import { Linking } from 'react-native';

import { cameraPermission } from '../cameraPermission';

jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
}));

it('reads the status without prompting', async () => {
  jest.mocked(Camera.getCameraPermissionsAsync).mockResolvedValue({ status: 'denied' } as never);

  expect(await cameraPermission.getStatus()).toBe('denied');
  expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

it("opens the app's page in Settings", async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();

  await cameraPermission.openSettings();

  expect(openSettings).toHaveBeenCalled();
});
