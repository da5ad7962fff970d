import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

import type { ScreenshotService } from '../photos';

/** react-native-view-shot 5.1 on iOS, and Viro 3.0.1 on both platforms, return a bare path. */
export function toFileUri(path: string): string {
  return path.startsWith('file://') ? path : `file://${path}`;
}

export const screenshots: ScreenshotService = {
  async captureView(viewRef) {
    return toFileUri(await captureRef(viewRef, { format: 'jpg', quality: 0.92 }));
  },

  // React Native's Share cannot attach a file on Android.
  shareFile: (fileUri) => shareAsync(fileUri),

  deleteFile(fileUri) {
    const file = new File(fileUri);
    if (file.exists) file.delete();
  },
};
