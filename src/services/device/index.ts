import type { Services } from '../types';
import { getApiUrl } from './apiUrl';
import { ar } from './ar';
import { createCameraPermission } from './cameraPermission';
import { checkoutBrowser } from './checkoutBrowser';
import { gallery } from './gallery';
import { photoPicker } from './photoPicker';
import { roomPhotos } from './roomPhotos';
import { screenshots } from './screenshots';
import { sharing } from './sharing';
import { uploads } from './uploads';
import { createOrderEvents } from '../orderEvents';
import { push } from './push';
import { secureStorage } from './secureStorage';

const apiUrl = getApiUrl();

export const deviceServices: Services = {
  apiUrl,
  ar,
  cameraPermission: createCameraPermission(),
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
