import { useState } from 'react';

import { computeFloorDistanceCm, type WorldPoint } from '@/utils/geometry/worldSpace';

import type { FloorHit } from './useArSession';

/** A two-point measurement in AR. `distanceCm` is null until both points exist. */
export function useFloorSegment() {
  const [points, setPoints] = useState<WorldPoint[]>([]);
  const [start, end] = points;

  return {
    points,
    distanceCm: start && end ? computeFloorDistanceCm(start, end) : null,
    hint: start ? ('measureEnd' as const) : ('measureStart' as const),
    addPoint: ({ position }: FloorHit) =>
      setPoints((current) => [...current, position].slice(0, 2)),
    clearPoints: () => setPoints([]),
  };
}
