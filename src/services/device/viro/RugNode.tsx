import {
  ViroClickStateTypes,
  ViroImage,
  ViroNode,
  ViroRotateStateTypes,
} from '@reactvision/react-viro';
import { useRef } from 'react';

import type { WorldPoint } from '@/utils/geometry/worldSpace';

import type { ArRug, ArViewProps } from '../../ar';

const MAX_DRAG_DISTANCE_METERS = 10;

type RugNodeProps = Pick<ArViewProps, 'onRugDragEnd' | 'onRugRotate' | 'onTextureError'> & {
  rug: ArRug;
};

export function RugNode({ rug, onRugDragEnd, onRugRotate, onTextureError }: RugNodeProps) {
  // The renderer moves the node itself during a drag; setting `position` as well would lag it.
  const dragPositionRef = useRef<WorldPoint | null>(null);
  const gestureDegreesRef = useRef(0);

  function handleClickState(clickState: ViroClickStateTypes) {
    if (clickState !== ViroClickStateTypes.CLICK_UP || !dragPositionRef.current) return;
    onRugDragEnd?.(dragPositionRef.current);
    dragPositionRef.current = null;
  }

  function handleRotate(rotateState: ViroRotateStateTypes, gestureDegrees: number) {
    if (rotateState === ViroRotateStateTypes.ROTATE_START) gestureDegreesRef.current = 0;
    onRugRotate?.(gestureDegrees - gestureDegreesRef.current);
    gestureDegreesRef.current = gestureDegrees;
  }

  return (
    <ViroNode
      position={rug.position}
      dragType="FixedToPlane"
      dragPlane={{
        planePoint: rug.position,
        planeNormal: [0, 1, 0],
        maxDistance: MAX_DRAG_DISTANCE_METERS,
      }}
      onDrag={(position) => {
        dragPositionRef.current = position;
      }}
      onClickState={handleClickState}
      onRotate={handleRotate}
    >
      {/* A drag restores the dragged node's rotation on every frame, so yaw has its own node. */}
      <ViroNode rotation={[0, rug.yawDegrees, 0]}>
        {/* Without `resizeMode`, the texture is stretched to exactly this size in meters. */}
        <ViroImage
          source={{ uri: rug.textureUrl }}
          width={rug.widthMeters}
          height={rug.lengthMeters}
          rotation={[-90, 0, 0]}
          onError={() => onTextureError?.()}
        />
      </ViroNode>
    </ViroNode>
  );
}
