import { useImperativeHandle, useRef, type Ref } from 'react';
import type { View } from 'react-native';

import { useServices } from '@/hooks/common/useServices';

import type { CaptureSource } from './usePreviewCapture';

/** Returns a view ref, and exposes that view through `captureRef` while `isEnabled`. */
export function useViewCapture(captureRef: Ref<CaptureSource | null>, isEnabled: boolean) {
  const { screenshots } = useServices();
  const viewRef = useRef<View>(null);

  useImperativeHandle<CaptureSource | null, CaptureSource | null>(
    captureRef,
    () => (isEnabled ? { captureImage: () => screenshots.captureView(viewRef) } : null),
    [isEnabled, screenshots],
  );

  return viewRef;
}
