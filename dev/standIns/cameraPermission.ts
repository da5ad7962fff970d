import type { CameraPermissionService } from '@/services/photos';

import { getPreviewOverrides } from '../previewOverrides';

let status = getPreviewOverrides().cameraPermission ?? 'undetermined';

export const cameraPermission: CameraPermissionService = {
  getStatus: async () => status,

  async request() {
    if (status === 'undetermined') status = 'granted';
    return status;
  },

  /** Acts as a shopper who allows the camera in Settings and returns to the app. */
  async openSettings() {
    status = 'granted';
    document.dispatchEvent(new Event('visibilitychange'));
  },
};
