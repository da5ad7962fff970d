import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';

import { gallery } from '../gallery';

jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));

const FILE_URI = 'file:///cache/capture.jpg';

function setUpDevice({ apiLevel, granted }: { apiLevel: number; granted: boolean }) {
  jest.clearAllMocks();
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  jest.mocked(requestPermissionsAsync).mockResolvedValue({ granted } as never);
}

it('saves with write-only access', async () => {
  setUpDevice({ apiLevel: 29, granted: true });

  expect(await gallery.savePhoto(FILE_URI)).toBe('saved');
  expect(requestPermissionsAsync).toHaveBeenCalledWith(true);
  expect(Asset.create).toHaveBeenCalledWith(FILE_URI);
});

it('saves nothing when access is denied', async () => {
  setUpDevice({ apiLevel: 29, granted: false });

  expect(await gallery.savePhoto(FILE_URI)).toBe('denied');
  expect(Asset.create).not.toHaveBeenCalled();
});

it('skips the prompt only on Android, from API level 30', async () => {
  setUpDevice({ apiLevel: 30, granted: true });

  await gallery.savePhoto(FILE_URI);

  expect(requestPermissionsAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 0 : 1);
});
