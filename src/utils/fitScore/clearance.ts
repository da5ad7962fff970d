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

/** The area of `floor` that a rug may cover. A side is negative if the floor is too small. */
export function subtractClearance({ widthCm, lengthCm }: Size, clearanceCm: number): Size {
  return { widthCm: widthCm - 2 * clearanceCm, lengthCm: lengthCm - 2 * clearanceCm };
}

/** The floor with its shorter side as the width, like a variant. */
function getOrientedFloor({ floorWidthCm, floorLengthCm }: Room): Size {
  return {
    widthCm: Math.min(floorWidthCm, floorLengthCm),
    lengthCm: Math.max(floorWidthCm, floorLengthCm),
  };
}

export function getUsableFloor(room: Room, shape: Shape): Size {
  return subtractClearance(getOrientedFloor(room), getClearanceCm(room.roomType, shape));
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
  const floor = getOrientedFloor(room);
  return Math.min(floor.widthCm - widthCm, floor.lengthCm - lengthCm) / 2;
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
