import { useState } from 'react';

import { computeHeadingDegrees, type WorldPoint } from '@/utils/geometry/worldSpace';

import type { FloorHit } from './useArSession';

interface RugPlacement {
  position: WorldPoint;
  yawDegrees: number;
}

/** The rug's position and yaw in AR. It has no scale: the size comes only from the variant. */
export function useRugPlacement() {
  const [placement, setPlacement] = useState<RugPlacement | null>(null);

  return {
    placement,
    placeRug: ({ position, cameraPosition }: FloorHit) =>
      setPlacement({ position, yawDegrees: computeHeadingDegrees(cameraPosition, position) }),
    moveRug: (position: WorldPoint) =>
      setPlacement((current) => current && { ...current, position }),
    rotateRug: (deltaDegrees: number) =>
      setPlacement(
        (current) => current && { ...current, yawDegrees: current.yawDegrees + deltaDegrees },
      ),
    removeRug: () => setPlacement(null),
  };
}
