import { toDegrees } from './angles';

export const CM_PER_METER = 100;
/** A plane closer than this below a hand-held phone is furniture. */
const MIN_FLOOR_DROP_METERS = 0.5;

/** AR world coordinates in meters: right-handed, with y up. */
export type WorldPoint = [x: number, y: number, z: number];

/** The horizontal distance, which ignores the height noise between two plane hits. */
export function computeFloorDistanceCm(start: WorldPoint, end: WorldPoint): number {
  return Math.hypot(end[0] - start[0], end[2] - start[2]) * CM_PER_METER;
}

/** A ray through a table also hits the floor below it, so the lowest hit is taken. */
export function selectFloorHit(
  planeHits: WorldPoint[],
  cameraPosition: WorldPoint,
): WorldPoint | null {
  const candidates = planeHits.filter(([, y]) => cameraPosition[1] - y >= MIN_FLOOR_DROP_METERS);
  return candidates.sort((first, second) => first[1] - second[1])[0] ?? null;
}

/** The counter-clockwise rotation about y that turns the −z axis from `origin` to `target`. */
export function computeHeadingDegrees(origin: WorldPoint, target: WorldPoint): number {
  return toDegrees(Math.atan2(origin[0] - target[0], origin[2] - target[2]));
}
