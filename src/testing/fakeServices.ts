import type { Services } from '@/services/types';

import { createFakeAr } from './fakes/ar';
import { createFakeCheckoutBrowser } from './fakes/checkoutBrowser';
import { createFakeOrderEvents } from './fakes/orderEvents';
import {
  createFakeCameraPermission,
  createFakeGallery,
  createFakePhotoPicker,
  createFakeScreenshots,
} from './fakes/photos';
import { createFakePush } from './fakes/push';
import { createFakeRoomPhotos } from './fakes/roomPhotos';
import { createFakeSecureStorage } from './fakes/secureStorage';
import { createFakeSharing } from './fakes/sharing';
import { createFakeUploads } from './fakes/uploads';

export function createFakeServices(overrides: Partial<Services> = {}): Services {
  return {
    apiUrl: 'https://api.kargha.test',
    ar: createFakeAr(),
    cameraPermission: createFakeCameraPermission(),
    checkoutBrowser: createFakeCheckoutBrowser(),
    gallery: createFakeGallery(),
    photoPicker: createFakePhotoPicker(),
    roomPhotos: createFakeRoomPhotos(),
    screenshots: createFakeScreenshots(),
    sharing: createFakeSharing(),
    orderEvents: createFakeOrderEvents(),
    push: createFakePush(),
    secureStorage: createFakeSecureStorage(),
    uploads: createFakeUploads(),
    ...overrides,
  };
}
