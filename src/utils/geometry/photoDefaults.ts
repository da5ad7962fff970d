import type { Size } from '../sizes';
import { createPhotoCamera, projectToImage, unprojectToFloor } from './photoCamera';
import type { Dimensions } from './primitives';

/** A phone held at chest height. */
export const DEFAULT_CAMERA_HEIGHT_CM = 140;
/** The lowest default position of the rug's near edge, as a fraction of the photo's height. */
const MAX_NEAR_EDGE_Y_RATIO = 0.96;
/** People point an upright phone at the floor, and hold a sideways one nearly level. */
const PORTRAIT_DEFAULTS = { pitchDegrees: 22, centerYRatio: 0.7, yawDegrees: 0 };
const LANDSCAPE_DEFAULTS = { pitchDegrees: 1, centerYRatio: 0.9, yawDegrees: 90 };

/** The assumed camera pitch for `photo`, and a rug pose that keeps the near edge in the photo. */
export function computePhotoDefaults(photo: Dimensions, rugSize: Size) {
  const defaults = photo.width > photo.height ? LANDSCAPE_DEFAULTS : PORTRAIT_DEFAULTS;
  const camera = createPhotoCamera(photo, defaults.pitchDegrees, DEFAULT_CAMERA_HEIGHT_CM);
  const rugDepthCm = defaults.yawDegrees === 0 ? rugSize.lengthCm : rugSize.widthCm;

  const nearEdgeCm = unprojectToFloor(camera, { x: 0, y: MAX_NEAR_EDGE_Y_RATIO * photo.height }).y;
  const maxCenterY = projectToImage(camera, { x: 0, y: nearEdgeCm + rugDepthCm / 2 }).y;
  return { ...defaults, centerYRatio: Math.min(defaults.centerYRatio, maxCenterY / photo.height) };
}
