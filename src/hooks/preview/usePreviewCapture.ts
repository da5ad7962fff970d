import { useEffect, useState } from 'react';

import { useServices } from '@/hooks/common/useServices';
import { useToast } from '@/hooks/common/useToast';
import { t } from '@/i18n';

export interface CaptureSource {
  /** Writes the picture to a temporary file and returns its URI. */
  captureImage(): Promise<string>;
}

/** Saves a picture of `source` to the gallery and offers to share it. */
export function usePreviewCapture(source: CaptureSource | null) {
  const { gallery, screenshots } = useServices();
  const showToast = useToast();
  const [lastCaptureUri, setLastCaptureUri] = useState<string | null>(null);
  const [isCapturing, setIsCapturing] = useState(false);

  // The temporary file is kept for sharing until the next capture, or until the screen closes.
  useEffect(() => {
    if (lastCaptureUri) return () => screenshots.deleteFile(lastCaptureUri);
  }, [lastCaptureUri, screenshots]);

  function shareCapture(uri: string) {
    screenshots
      .shareFile(uri)
      .catch(() => showToast({ message: t('preview.capture.shareFailed') }));
  }

  async function saveCapture(captureSource: CaptureSource) {
    setIsCapturing(true);
    try {
      const uri = await captureSource.captureImage();
      const saveStatus = await gallery.savePhoto(uri).catch(() => 'saveFailed' as const);
      setLastCaptureUri(uri);
      showToast({
        message: t(`preview.capture.${saveStatus}`),
        actionLabel: t('preview.capture.share'),
        onActionPress: () => shareCapture(uri),
      });
    } catch {
      showToast({ message: t('preview.capture.failed') });
    } finally {
      setIsCapturing(false);
    }
  }

  return {
    /** Null while there is nothing to capture, or a capture is in progress. */
    saveCapture: source && !isCapturing ? () => saveCapture(source) : null,
    shareLastCapture: lastCaptureUri ? () => shareCapture(lastCaptureUri) : null,
  };
}
