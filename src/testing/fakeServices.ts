import type { Services } from '@/services/types';
import { createFakeAr } from './fakes/ar';
import {
  createFakeCameraPermission,
  createFakeGallery,
  createFakePhotoPicker,
  createFakeScreenshots,
} from './fakes/photos';

export function createFakeServices(overrides: Partial<Services> = {}): Services {
  return {
    apiUrl: 'https://api.kargha.test',
    ar: createFakeAr(),
    cameraPermission: createFakeCameraPermission(),
    gallery: createFakeGallery(),
    photoPicker: createFakePhotoPicker(),
    screenshots: createFakeScreenshots(),
    ...overrides,
  };
}
