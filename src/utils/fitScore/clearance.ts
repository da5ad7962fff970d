/** Which size of a rug fits a floor. A variant's width never exceeds its length. */

import type { RoomType, Shape } from '@/services/api/generatedApi';

import type { Room } from './types';
import type { MatchableRug, MatchableVariant } from '../catalogIndex';
import { findMinimum } from '../collections';
import type { Size } from '../sizes';

const CLEARANCE_CM = 30;
const HALLWAY_RUNNER_CLEARANCE_CM = 15;

export function getClearanceCm(roomType: RoomType | undefined, shape: Shape): number {
  return roomType === 'hallway' && shape === 'runner' ? HALLWAY_RUNNER_CLEARANCE_CM : CLEARANCE_CM;
}

export function computeAreaCm2({ widthCm, lengthCm }: Size, shape?: Shape): number {
  return widthCm * lengthCm * (shape === 'round' ? Math.PI / 4 : 1);
}

/** The floor inside the clearance, with its shorter side as the width. */
export function getUsableFloor(room: Room, shape: Shape): Size {
  const marginsCm = 2 * getClearanceCm(room.roomType, shape);
  return {
    widthCm: Math.min(room.floorWidthCm, room.floorLengthCm) - marginsCm,
    lengthCm: Math.max(room.floorWidthCm, room.floorLengthCm) - marginsCm,
  };
}

/** Returns the largest variant that fits `usableFloor`. */
export function chooseVariant(rug: MatchableRug, usableFloor: Size): MatchableVariant | undefined {
  let largest: MatchableVariant | undefined;
  let largestAreaCm2 = -Infinity;
  for (const variant of rug.variants) {
    if (variant.widthCm > usableFloor.widthCm || variant.lengthCm > usableFloor.lengthCm) continue;
    const areaCm2 = variant.widthCm * variant.lengthCm;
    if (areaCm2 > largestAreaCm2) {
      largest = variant;
      largestAreaCm2 = areaCm2;
    }
  }
  return largest;
}

/** The narrowest strip of floor that shows around a centered rug. */
export function computeMarginCm(room: Room, { widthCm, lengthCm }: Size): number {
  const shortSideCm = Math.min(room.floorWidthCm, room.floorLengthCm);
  const longSideCm = Math.max(room.floorWidthCm, room.floorLengthCm);
  return Math.min(shortSideCm - widthCm, longSideCm - lengthCm) / 2;
}

/** The floor of least area on which one of `rugs` fits. `rugs` must not be empty. */
export function findSmallestFloor(rugs: MatchableRug[], roomType: RoomType): Size {
  const floors = rugs.map(({ shape, variants }) => {
    const marginsCm = 2 * getClearanceCm(roomType, shape);
    const paddedSizes = variants.map(({ widthCm, lengthCm }) => ({
      widthCm: widthCm + marginsCm,
      lengthCm: lengthCm + marginsCm,
    }));
    return findMinimum(paddedSizes, (size) => computeAreaCm2(size));
  });
  return findMinimum(floors, (floor) => computeAreaCm2(floor));
}
