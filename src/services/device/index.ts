import type { Services } from '../types';
import { getApiUrl } from './apiUrl';
import { ar } from './ar';
import { cameraPermission } from './cameraPermission';
import { checkoutBrowser } from './checkoutBrowser';
import { gallery } from './gallery';
import { photoPicker } from './photoPicker';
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
  cameraPermission,
  checkoutBrowser,
  gallery,
  photoPicker,
  screenshots,
  sharing,
  uploads,
  orderEvents: createOrderEvents(apiUrl),
  push,
  secureStorage,
};
