import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import { fitInside, type Dimensions } from '@/utils/geometry/primitives';
import { clamp } from '@/utils/numbers';

/** Used until the first layout. */
const INITIAL_BOUNDS = { width: 320, height: 320 };
const MAX_ZOOM = 2;

/**
 * Lays `photo` out across a container's width. A portrait photo is aligned to the bottom, where the
 * floor is. A landscape photo is centered and can be zoomed, which crops its sides.
 */
export function usePhotoLayout(photo: Dimensions) {
  const [bounds, setBounds] = useState<Dimensions>(INITIAL_BOUNDS);
  const [focusXRatio, setFocusXRatio] = useState<number | null>(null);

  const zoomedSize = fitInside(photo, { width: bounds.width * MAX_ZOOM, height: bounds.height });
  const canZoom = photo.width > photo.height && zoomedSize.width > bounds.width;
  const isZoomed = canZoom && focusXRatio !== null;
  const imageSize = isZoomed
    ? zoomedSize
    : fitInside(photo, { width: bounds.width, height: Infinity });
  const maxOffsetX = (imageSize.width - bounds.width) / 2;

  return {
    imageSize,
    /** From the container's center to the photo's center. */
    offset: {
      left: isZoomed ? clamp((0.5 - focusXRatio) * imageSize.width, -maxOffsetX, maxOffsetX) : 0,
      top: canZoom ? 0 : (bounds.height - imageSize.height) / 2,
    },
    canZoom,
    isZoomed,
    /** `xRatio` is the fraction of the photo's width to center when zooming in. */
    toggleZoom: (xRatio: number) => setFocusXRatio(isZoomed ? null : xRatio),
    measureBounds: ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
      // The layout is empty while another screen covers this one.
      if (layout.height > 0) setBounds(layout);
    },
  };
}
