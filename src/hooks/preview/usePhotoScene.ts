import { useEffect, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import {
  calibrateCamera,
  computeFloorTopY,
  createPhotoCamera,
  type KnownLength,
} from '@/utils/geometry/photoCamera';
import { computePhotoDefaults, DEFAULT_CAMERA_HEIGHT_CM } from '@/utils/geometry/photoDefaults';
import type { Dimensions, Point } from '@/utils/geometry/primitives';
import { clamp } from '@/utils/numbers';
import type { Size } from '@/utils/sizes';

const MIN_PITCH_DEGREES = -6;
const MAX_PITCH_DEGREES = 65;
const MIN_SCALE = 0.25;
const MAX_SCALE = 4;
const MIN_BRIGHTNESS = 0.3;

export interface RugPose {
  /** Where the rug's center appears, as fractions of the photo's width and height. */
  center: Point;
  /** Clockwise from above. At 0 the rug's length points away from the camera. */
  yawDegrees: number;
  /** The shopper's correction of the size that the camera model gives. */
  scale: number;
}

export type PhotoScene = ReturnType<typeof usePhotoScene>;

/**
 * The camera model of a photo displayed at `imageSize`, and the rug's pose in it. The pose is a
 * shared value, and `moveRug`, `rotateRug` and `scaleRug` run on either thread.
 */
export function usePhotoScene(imageSize: Dimensions, rugSize: Size) {
  const defaults = computePhotoDefaults(imageSize, rugSize);
  const [pitchDegrees, setPitchDegrees] = useState(defaults.pitchDegrees);
  const [heightCm, setHeightCm] = useState(DEFAULT_CAMERA_HEIGHT_CM);
  const [brightness, setBrightness] = useState(1);
  const [isCalibrated, setIsCalibrated] = useState(false);
  const pose = useSharedValue<RugPose>({
    center: { x: 0.5, y: defaults.centerYRatio },
    yawDegrees: defaults.yawDegrees,
    scale: 1,
  });
  const hasMovedRug = useSharedValue(false);

  // Until the shopper moves the rug, each size gets its own default position.
  useEffect(() => {
    if (hasMovedRug.get()) return;
    pose.set({ ...pose.get(), center: { x: 0.5, y: defaults.centerYRatio } });
  }, [defaults.centerYRatio, hasMovedRug, pose]);

  const camera = createPhotoCamera(imageSize, pitchDegrees, heightCm);
  const floorTopRatio = computeFloorTopY(camera) / imageSize.height;

  function moveRug(deltaX: number, deltaY: number) {
    'worklet';
    const current = pose.get();
    const center = {
      x: clamp(current.center.x + deltaX / imageSize.width, 0, 1),
      y: clamp(current.center.y + deltaY / imageSize.height, floorTopRatio, 1),
    };
    pose.set({ ...current, center });
    hasMovedRug.set(true);
  }

  function rotateRug(deltaDegrees: number) {
    'worklet';
    const current = pose.get();
    pose.set({ ...current, yawDegrees: current.yawDegrees + deltaDegrees });
  }

  function scaleRug(factor: number) {
    'worklet';
    const current = pose.get();
    pose.set({ ...current, scale: clamp(current.scale * factor, MIN_SCALE, MAX_SCALE) });
  }

  function tiltCamera(deltaDegrees: number) {
    setPitchDegrees((current) =>
      clamp(current + deltaDegrees, MIN_PITCH_DEGREES, MAX_PITCH_DEGREES),
    );
    setIsCalibrated(false);
  }

  /** Returns false, and changes nothing, if `knownLength` does not lie on the floor. */
  function calibrateScale(knownLength: KnownLength): boolean {
    const calibratedCamera = calibrateCamera(camera, knownLength);
    if (!calibratedCamera) return false;
    setHeightCm(calibratedCamera.heightCm);
    pose.set({ ...pose.get(), scale: 1 });
    setIsCalibrated(true);
    return true;
  }

  return {
    camera,
    pose,
    brightness,
    isCalibrated,
    moveRug,
    rotateRug,
    scaleRug,
    tiltCamera,
    calibrateScale,
    changeBrightness: (delta: number) =>
      setBrightness((current) => clamp(current + delta, MIN_BRIGHTNESS, 1)),
    clearCalibration: () => setIsCalibrated(false),
  };
}
