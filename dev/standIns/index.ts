import { photoPicker } from '@/services/device/photoPicker';
import { createOrderEvents } from '@/services/orderEvents';
import type { Services } from '@/services/types';

import { getPreviewOverrides } from '../previewOverrides';
import { ar } from './ar';
import { cameraPermission } from './cameraPermission';
import { checkoutBrowser } from './checkoutBrowser';
import { gallery } from './gallery';
import { push } from './push';
import { roomPhotos } from './roomPhotos';
import { screenshots } from './screenshots';
import { secureStorage } from './secureStorage';
import { sharing } from './sharing';
import { uploads } from './uploads';

const DEFAULT_API_URL = process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:8000';

const apiUrl = getPreviewOverrides().apiUrl ?? DEFAULT_API_URL;

export const standInServices: Services = {
  apiUrl,
  ar,
  cameraPermission,
  checkoutBrowser,
  gallery,
  photoPicker,
  roomPhotos,
  screenshots,
  sharing,
  uploads,
  orderEvents: createOrderEvents(apiUrl),
  push,
  secureStorage,
};
