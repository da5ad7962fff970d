import { toRadians } from './angles';
import { applyHomography, invertHomography, type Homography } from './homography';
import { computeDistance, type Dimensions, type Point } from './primitives';

/** A phone's main camera: 26 mm on a full-frame sensor, whose diagonal is 43.3 mm. */
const FOCAL_LENGTH_PER_DIAGONAL = 26 / 43.3;
/** Closer to the horizon than this share of the photo's height, distances are meaningless. */
const HORIZON_MARGIN_RATIO = 0.08;

/** A pinhole camera without roll, whose optical axis passes through the photo's center. */
export interface PhotoCamera {
  /** The photo's displayed size. Image points and `focalLength` use the same unit. */
  imageSize: Dimensions;
  focalLength: number;
  /** 0 is level; positive values look down. */
  pitchDegrees: number;
  heightCm: number;
}

/** A segment on the floor, in image points, whose real length is known. */
export interface KnownLength {
  start: Point;
  end: Point;
  lengthCm: number;
}

export function createPhotoCamera(
  imageSize: Dimensions,
  pitchDegrees: number,
  heightCm: number,
): PhotoCamera {
  const focalLength = FOCAL_LENGTH_PER_DIAGONAL * Math.hypot(imageSize.width, imageSize.height);
  return { imageSize, focalLength, pitchDegrees, heightCm };
}

export function computeHorizonY({ imageSize, focalLength, pitchDegrees }: PhotoCamera): number {
  return imageSize.height / 2 - focalLength * Math.tan(toRadians(pitchDegrees));
}

/** The smallest image y that counts as floor. */
export function computeFloorTopY(camera: PhotoCamera): number {
  return Math.max(0, computeHorizonY(camera) + HORIZON_MARGIN_RATIO * camera.imageSize.height);
}

/** Maps floor centimeters (origin below the camera, x right, y forward) to image points. */
function computeFloorHomography(camera: PhotoCamera): Homography {
  const { imageSize, focalLength, heightCm } = camera;
  const sinPitch = Math.sin(toRadians(camera.pitchDegrees));
  const cosPitch = Math.cos(toRadians(camera.pitchDegrees));
  const centerX = imageSize.width / 2;
  const centerY = imageSize.height / 2;
  return [
    [focalLength, centerX * cosPitch, centerX * heightCm * sinPitch],
    [
      0,
      centerY * cosPitch - focalLength * sinPitch,
      heightCm * (centerY * sinPitch + focalLength * cosPitch),
    ],
    [0, cosPitch, heightCm * sinPitch],
  ];
}

export function projectToImage(camera: PhotoCamera, floorPointCm: Point): Point {
  return applyHomography(computeFloorHomography(camera), floorPointCm);
}

export function unprojectToFloor(camera: PhotoCamera, imagePoint: Point): Point {
  return applyHomography(invertHomography(computeFloorHomography(camera)), imagePoint);
}

export function measureFloorDistanceCm(camera: PhotoCamera, start: Point, end: Point): number {
  return computeDistance(unprojectToFloor(camera, start), unprojectToFloor(camera, end));
}

/**
 * Floor distances are proportional to the camera's height, so one known length determines it.
 * Returns null if the segment has no length or an end is not on the floor.
 */
export function calibrateCamera(
  camera: PhotoCamera,
  { start, end, lengthCm }: KnownLength,
): PhotoCamera | null {
  const measuredCm = measureFloorDistanceCm(camera, start, end);
  if (measuredCm === 0 || Math.min(start.y, end.y) < computeFloorTopY(camera)) return null;
  return { ...camera, heightCm: (camera.heightCm * lengthCm) / measuredCm };
}
