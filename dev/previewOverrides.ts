import type { CameraPermissionStatus } from '../src/services/photos';

/** Settings that a browser test gives the stand-ins before the preview loads. */
export interface PreviewOverrides {
  apiUrl?: string;
  ar?: 'unsupported' | 'noFloor';
  cameraPermission?: CameraPermissionStatus;
}

declare global {
  interface Window {
    previewOverrides?: PreviewOverrides;
  }
}

export function getPreviewOverrides(): PreviewOverrides {
  return window.previewOverrides ?? {};
}
