import { useEffect, useRef, useState } from 'react';

import { useDebouncedValue } from '@/hooks/common/useDebouncedValue';
import { useToast } from '@/hooks/common/useToast';
import { t } from '@/i18n';
import type { ArViewHandle, CenterHitTest, TrackingStatus } from '@/services/ar';
import type { Point } from '@/utils/geometry/primitives';
import { selectFloorHit, type WorldPoint } from '@/utils/geometry/worldSpace';

/** Also covers a declined ARCore install, which Viro does not report. */
export const FLOOR_SEARCH_TIMEOUT_MS = 15_000;
/** Some Android phones alternate their tracking state about ten times a second. */
export const TRACKING_DEBOUNCE_MS = 600;

export type SessionHint = 'scanning' | 'excessiveMotion' | 'insufficientFeatures';

export interface FloorHit {
  position: WorldPoint;
  cameraPosition: WorldPoint;
}

function selectHint(trackingStatus: TrackingStatus, hasFoundFloor: boolean): SessionHint | null {
  if (trackingStatus === 'excessiveMotion' || trackingStatus === 'insufficientFeatures') {
    return trackingStatus;
  }
  return hasFoundFloor ? null : 'scanning';
}

/** Follows one mounted AR view. World coordinates do not outlive that view. */
export function useArSession() {
  const showToast = useToast();
  const viewRef = useRef<ArViewHandle>(null);
  const centerHitTestRef = useRef<CenterHitTest | null>(null);
  const [trackingStatus, setTrackingStatus] = useState<TrackingStatus>('initializing');
  const [hasFoundFloor, setHasFoundFloor] = useState(false);
  const [isTimeoutElapsed, setIsTimeoutElapsed] = useState(false);
  const stableTrackingStatus = useDebouncedValue(trackingStatus, TRACKING_DEBOUNCE_MS);

  useEffect(() => {
    const timer = setTimeout(() => setIsTimeoutElapsed(true), FLOOR_SEARCH_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  function handleCenterHitTest(hitTest: CenterHitTest) {
    centerHitTestRef.current = hitTest;
    if (!hasFoundFloor && selectFloorHit(hitTest.planeHits, hitTest.cameraPosition)) {
      setHasFoundFloor(true);
    }
  }

  async function findFloorHit(viewPoint?: Point): Promise<FloorHit | null> {
    if (!viewRef.current || !centerHitTestRef.current) return null;
    const { cameraPosition, planeHits: centerHits } = centerHitTestRef.current;
    const planeHits = viewPoint ? await viewRef.current.findPlaneHits(viewPoint) : centerHits;
    const position = selectFloorHit(planeHits, cameraPosition);
    return position && { position, cameraPosition };
  }

  /** Passes the floor under `viewPoint` (by default the center) to `onHit`, or reports a miss. */
  async function pickFloorPoint(onHit: (hit: FloorHit) => void, viewPoint?: Point) {
    const hit = await findFloorHit(viewPoint);
    if (hit) onHit(hit);
    else showToast({ message: t('preview.ar.floorMissed') });
  }

  return {
    viewRef,
    viewHandlers: { onTrackingChange: setTrackingStatus, onCenterHitTest: handleCenterHitTest },
    hint: selectHint(stableTrackingStatus, hasFoundFloor),
    hasFoundFloor,
    hasTimedOut: isTimeoutElapsed && !hasFoundFloor,
    pickFloorPoint,
  };
}
