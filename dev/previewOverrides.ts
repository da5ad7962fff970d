import type { CameraPermissionStatus } from '../src/services/photos';
import type { PushPermission } from '../src/services/push';

/** Settings that a browser test gives the stand-ins before the preview loads. */
export interface PreviewOverrides {
  apiUrl?: string;
  mockUrl?: string;
  pushPermissionAnswer?: PushPermission;
  ar?: 'unsupported' | 'noFloor';
  photoLibrary?: 'denied' | 'browsable' | 'empty';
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
