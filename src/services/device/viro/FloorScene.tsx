import {
  ViroARScene,
  ViroARTrackingReasonConstants,
  ViroTrackingStateConstants,
  type ViroTrackingReason,
  type ViroTrackingState,
} from '@reactvision/react-viro';
import { createContext, use, type Ref } from 'react';

import { toPlaneHits } from './hitTest';
import { MeasurementNode } from './MeasurementNode';
import { RugNode } from './RugNode';
import type { ArViewProps, TrackingStatus } from '../../ar';

const ANCHOR_DETECTION_TYPES = ['planesHorizontal'];

type FloorSceneProps = Omit<ArViewProps, 'ref'> & { sceneRef: Ref<ViroARScene> };

/** The navigator reads `initialScene` once, so changing props reach the scene through context. */
export const FloorSceneContext = createContext<FloorSceneProps | null>(null);

function toTrackingStatus(state: ViroTrackingState, reason: ViroTrackingReason): TrackingStatus {
  if (state === ViroTrackingStateConstants.TRACKING_NORMAL) return 'normal';
  switch (reason) {
    case ViroARTrackingReasonConstants.TRACKING_REASON_EXCESSIVE_MOTION:
      return 'excessiveMotion';
    case ViroARTrackingReasonConstants.TRACKING_REASON_INSUFFICIENT_FEATURES:
      return 'insufficientFeatures';
    default:
      return 'initializing';
  }
}

export function FloorScene() {
  const props = use(FloorSceneContext);
  if (!props) throw new Error('FloorScene must be rendered inside FloorSceneContext');
  const { sceneRef, rug, measurementPoints, onTrackingChange, onCenterHitTest, ...rugHandlers } =
    props;

  return (
    <ViroARScene
      ref={sceneRef}
      anchorDetectionTypes={ANCHOR_DETECTION_TYPES}
      // The default tone curve draws white at about 0.77, which changes the rug's colors.
      toneMappingEnabled={false}
      onTrackingUpdated={(state, reason) => onTrackingChange(toTrackingStatus(state, reason))}
      onCameraARHitTest={({ hitTestResults, cameraOrientation }) =>
        onCenterHitTest({
          planeHits: toPlaneHits(hitTestResults),
          cameraPosition: cameraOrientation.position,
        })
      }
    >
      <MeasurementNode points={measurementPoints} />
      {/* Viro 3.0.1 can crash on iOS unless the only conditional child is the last one. */}
      {rug && <RugNode rug={rug} {...rugHandlers} />}
    </ViroARScene>
  );
}
