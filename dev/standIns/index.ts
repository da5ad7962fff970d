import type { Services } from '@/services/types';

import { getPreviewOverrides } from '../previewOverrides';
import { ar } from './ar';
import { cameraPermission } from './cameraPermission';
import { gallery } from './gallery';
import { photoPicker } from '@/services/device/photoPicker';
import { screenshots } from './screenshots';

const DEFAULT_API_URL = process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:8000';

export const standInServices: Services = {
  apiUrl: getPreviewOverrides().apiUrl ?? DEFAULT_API_URL,
  ar,
  cameraPermission,
  gallery,
  photoPicker,
  screenshots,
};
