import type { Services } from '../types';
import { getApiUrl } from './apiUrl';
import { ar } from './ar';
import { cameraPermission } from './cameraPermission';
import { gallery } from './gallery';
import { photoPicker } from './photoPicker';
import { screenshots } from './screenshots';
import { sharing } from './sharing';
import { checkoutBrowser } from './checkoutBrowser';

export const deviceServices: Services = {
  apiUrl: getApiUrl(),
  ar,
  cameraPermission,
  checkoutBrowser,
  gallery,
  photoPicker,
  screenshots,
  sharing,
};
