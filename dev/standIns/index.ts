import { photoPicker } from '@/services/device/photoPicker';
import type { Services } from '@/services/types';

import { getPreviewOverrides } from '../previewOverrides';
import { ar } from './ar';
import { cameraPermission } from './cameraPermission';
import { checkoutBrowser } from './checkoutBrowser';
import { gallery } from './gallery';
import { screenshots } from './screenshots';
import { sharing } from './sharing';

const DEFAULT_API_URL = process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:8000';

export const standInServices: Services = {
  apiUrl: getPreviewOverrides().apiUrl ?? DEFAULT_API_URL,
  ar,
  cameraPermission,
  checkoutBrowser,
  gallery,
  photoPicker,
  screenshots,
  sharing,
};
