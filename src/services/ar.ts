import type { ComponentType, Ref } from 'react';

import type { Point } from '@/utils/geometry/primitives';
import type { WorldPoint } from '@/utils/geometry/worldSpace';

export type TrackingStatus = 'initializing' | 'normal' | 'excessiveMotion' | 'insufficientFeatures';

export interface ArRug {
  /** The rug's body without margin or fringe, with its length along the image's height. */
  textureUrl: string;
  widthMeters: number;
  lengthMeters: number;
  position: WorldPoint;
  /** Counter-clockwise from above. At 0 the rug's length lies along the z axis. */
  yawDegrees: number;
}

export interface CenterHitTest {
  /** Where the ray through the view's center meets detected horizontal planes. */
  planeHits: WorldPoint[];
  cameraPosition: WorldPoint;
}

export interface ArViewHandle {
  /** Plane hits under a point of the view, in density-independent points. Never rejects. */
  findPlaneHits(viewPoint: Point): Promise<WorldPoint[]>;
  /** Writes the camera image and the rug to a temporary file and returns its URI. */
  captureImage(): Promise<string>;
}

export interface ArViewProps {
  ref: Ref<ArViewHandle>;
  rug: ArRug | null;
  /** Up to two points, drawn as markers joined by a line. */
  measurementPoints: WorldPoint[];
  onTrackingChange(status: TrackingStatus): void;
  /** May fire on every frame. */
  onCenterHitTest(hitTest: CenterHitTest): void;
  onRugDragEnd?(position: WorldPoint): void;
  /** The counter-clockwise change since the previous call. */
  onRugRotate?(deltaDegrees: number): void;
  onTextureError?(): void;
}

export interface ArService {
  /** Resolves null on a device without AR. Mount the view only with camera permission. */
  loadView(): Promise<ComponentType<ArViewProps> | null>;
}
