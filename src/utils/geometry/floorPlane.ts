/**
 * Expresses a camera's floor homography as view transforms that iOS and Android draw alike.
 *
 * React Native 0.86 on Android decomposes every transform into translation, rotation, scale and
 * camera distance, and drops the rest (BaseViewManager.setTransformProperty), so a general `matrix`
 * is drawn wrongly. Three nested views decompose without loss: one that only translates, one with
 * only `perspective` and `rotateX`, and content with a 2D translation, rotation and uniform scale.
 */
import { toRadians } from './angles';
import { computeHorizonY, type PhotoCamera } from './photoCamera';
import type { Point } from './primitives';

/** Any angle between 0 and 90 gives the same picture, because the other values depend on it. */
export const FLOOR_TILT_DEGREES = 45;

export interface FloorPlane {
  /** The image point about which the plane is tilted; the origin of plane coordinates. */
  pivot: Point;
  horizonY: number;
  perspective: number;
  /** Plane units per centimeter of floor. */
  unitsPerCm: number;
}

export function computeFloorPlane(camera: PhotoCamera): FloorPlane {
  const tilt = toRadians(FLOOR_TILT_DEGREES);
  const horizonDistance = camera.focalLength / Math.cos(toRadians(camera.pitchDegrees));
  const horizonY = computeHorizonY(camera);
  return {
    pivot: { x: camera.imageSize.width / 2, y: horizonY + horizonDistance * Math.cos(tilt) },
    horizonY,
    perspective: horizonDistance * Math.sin(tilt),
    unitsPerCm: (camera.focalLength * Math.cos(tilt)) / camera.heightCm,
  };
}

/** The plane coordinates that are drawn at `imagePoint`, which must be below the horizon. */
export function toPlanePoint({ pivot, horizonY }: FloorPlane, imagePoint: Point): Point {
  'worklet';
  const relativeDepth = (pivot.y - horizonY) / (imagePoint.y - horizonY);
  return {
    x: (imagePoint.x - pivot.x) * relativeDepth,
    y: ((imagePoint.y - pivot.y) * relativeDepth) / Math.cos(toRadians(FLOOR_TILT_DEGREES)),
  };
}
