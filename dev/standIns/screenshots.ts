import type { ScreenshotService } from '@/services/photos';
import { captureRef } from 'react-native-view-shot';

export const screenshots: ScreenshotService = {
  // In a browser, view-shot uses html2canvas, which draws the rug without its perspective.
  async captureView(viewRef) {
    const dataUri = await captureRef(viewRef, { format: 'jpg', result: 'data-uri' });
    return URL.createObjectURL(await (await fetch(dataUri)).blob());
  },

  async shareFile(fileUri) {
    window.open(fileUri);
  },

  deleteFile: (fileUri) => URL.revokeObjectURL(fileUri),
};
