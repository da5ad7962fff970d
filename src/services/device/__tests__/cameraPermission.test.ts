import { Camera } from 'expo-camera';
import { Linking } from 'react-native';

import { createCameraPermission } from '../cameraPermission';

jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
}));

it('reads the status without prompting', async () => {
  jest.mocked(Camera.getCameraPermissionsAsync).mockResolvedValue({ status: 'denied' } as never);

  expect(await createCameraPermission().getStatus()).toBe('denied');
  expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

describe('a refusal that Android would ask about again', () => {
  beforeEach(() => {
    const response = { status: 'denied', canAskAgain: true } as never;
    jest.mocked(Camera.getCameraPermissionsAsync).mockResolvedValue(response);
    jest.mocked(Camera.requestCameraPermissionsAsync).mockResolvedValue(response);
  });

  it('is undetermined after a new launch', async () => {
    expect(await createCameraPermission().getStatus()).toBe('undetermined');
  });

  it('is denied once this launch has asked', async () => {
    const cameraPermission = createCameraPermission();

    await cameraPermission.request();

    expect(await cameraPermission.getStatus()).toBe('denied');
  });
});

it("opens the app's page in Settings", async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();

  await createCameraPermission().openSettings();

  expect(openSettings).toHaveBeenCalled();
});
