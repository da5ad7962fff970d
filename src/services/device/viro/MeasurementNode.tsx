import { ViroMaterials, ViroNode, ViroPolyline, ViroSphere } from '@reactvision/react-viro';

import type { WorldPoint } from '@/utils/geometry/worldSpace';

const MATERIAL_NAME = 'measurement';
const MARKER_RADIUS_METERS = 0.02;
const LINE_THICKNESS_METERS = 0.01;
/** Keeps the line from z-fighting with a rug on the same plane. */
const ELEVATION_METERS = 0.005;
/** Hidden children still need geometry, and a line needs two distinct points. */
const HIDDEN_START: WorldPoint = [0, 0, 0];
const HIDDEN_END: WorldPoint = [0, 0, -1];

ViroMaterials.createMaterials({
  [MATERIAL_NAME]: { lightingModel: 'Constant', diffuseColor: '#FFFFFF' },
});

/** Its children stay mounted and toggle `visible`; see the note on children in FloorScene. */
export function MeasurementNode({ points }: { points: WorldPoint[] }) {
  const [start = HIDDEN_START, end = HIDDEN_END] = points;

  return (
    <ViroNode position={[0, ELEVATION_METERS, 0]} ignoreEventHandling>
      {[start, end].map((position, index) => (
        <ViroSphere
          key={index}
          position={position}
          radius={MARKER_RADIUS_METERS}
          materials={MATERIAL_NAME}
          visible={index < points.length}
        />
      ))}
      <ViroPolyline
        points={[start, end]}
        thickness={LINE_THICKNESS_METERS}
        materials={MATERIAL_NAME}
        visible={points.length === 2}
      />
    </ViroNode>
  );
}
