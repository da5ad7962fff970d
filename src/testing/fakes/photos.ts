import type {
  CameraPermissionService,
  CameraPermissionStatus,
  GalleryService,
  Photo,
  PhotoPickerService,
  ScreenshotService,
} from '@/services/photos';

export const FAKE_PHOTO: Photo = { uri: 'file:///cache/photo.jpg', width: 1536, height: 2048 };
const FAKE_SCREENSHOT_URI = 'file:///cache/screenshot.jpg';

/** An undetermined permission is granted when requested. */
export function createFakeCameraPermission(
  status: CameraPermissionStatus = 'granted',
): jest.Mocked<CameraPermissionService> {
  return {
    getStatus: jest.fn().mockResolvedValue(status),
    request: jest.fn().mockResolvedValue(status === 'denied' ? 'denied' : 'granted'),
    openSettings: jest.fn().mockResolvedValue(undefined),
  };
}

export function createFakePhotoPicker(): jest.Mocked<PhotoPickerService> {
  return {
    takePhoto: jest.fn().mockResolvedValue(FAKE_PHOTO),
    pickPhotos: jest.fn().mockResolvedValue([FAKE_PHOTO]),
  };
}

export function createFakeGallery(): jest.Mocked<GalleryService> {
  return { savePhoto: jest.fn().mockResolvedValue('saved') };
}

export function createFakeScreenshots(): jest.Mocked<ScreenshotService> {
  return {
    captureView: jest.fn().mockResolvedValue(FAKE_SCREENSHOT_URI),
    shareFile: jest.fn().mockResolvedValue(undefined),
    deleteFile: jest.fn(),
  };
}
