import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';

import { photoPicker } from '../photoPicker';

const mockResize = jest.fn();
const mockSave = jest.fn(async () => ({ uri: 'file:///cache/out.jpg', width: 30, height: 40 }));

jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: () => ({
      resize: mockResize,
      release: jest.fn(),
      renderAsync: async () => ({ saveAsync: mockSave, release: jest.fn() }),
    }),
  },
}));

function mockLibrarySelection(...sizes: { width: number; height: number }[]) {
  const assets = sizes.map((size) => ({ uri: 'file:///cache/in.heic', ...size }));
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });
}

beforeEach(() => jest.clearAllMocks());

it('converts a picked HEIC photo to JPEG', async () => {
  mockLibrarySelection({ width: 30, height: 40 });

  expect(await photoPicker.pickPhotos(1)).toEqual([
    { uri: 'file:///cache/out.jpg', width: 30, height: 40 },
  ]);
  expect(mockSave).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
});

it.each([
  [{ width: 4032, height: 3024 }, [[{ width: 2048 }]]],
  [{ width: 3024, height: 4032 }, [[{ height: 2048 }]]],
  [{ width: 2048, height: 1536 }, []],
])('limits the longer side of %o to 2048 px', async (size, expectedCalls) => {
  mockLibrarySelection(size);

  await photoPicker.pickPhotos(1);

  expect(mockResize.mock.calls).toEqual(expectedCalls);
});

it('returns no more than maxCount photos', async () => {
  mockLibrarySelection(...Array(3).fill({ width: 30, height: 40 }));

  expect(await photoPicker.pickPhotos(2)).toHaveLength(2);
});

it('resolves null when the camera is cancelled', async () => {
  jest.mocked(launchCameraAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await photoPicker.takePhoto()).toBeNull();
});
