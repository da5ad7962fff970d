import type { Ref } from 'react';

import type { CaptureSource } from '@/hooks/preview/usePreviewCapture';
import type { RugDetail, Variant } from '@/services/api/generatedApi';

export type PreviewMode = 'ar' | 'photo' | 'rooms';

/** The props that the three modes share. */
export interface PreviewModeProps {
  rug: RugDetail;
  variant: Variant;
  /** Set while the mode shows a rug in a room. */
  captureRef: Ref<CaptureSource | null>;
  onModeChange(mode: PreviewMode): void;
}
