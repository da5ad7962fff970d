import { toRadians } from '../angles';
import {
  computeFloorPlane,
  FLOOR_TILT_DEGREES,
  toPlanePoint,
  type FloorPlane,
} from '../floorPlane';
import { createPhotoCamera, projectToImage } from '../photoCamera';
import type { Point } from '../primitives';

/** `perspective` followed by `rotateX`, as CSS Transforms Level 2 defines them. */
function applyViewTransform(plane: FloorPlane, { x, y }: Point): Point {
  const tilt = toRadians(FLOOR_TILT_DEGREES);
  const w = 1 - (y * Math.sin(tilt)) / plane.perspective;
  return { x: plane.pivot.x + x / w, y: plane.pivot.y + (y * Math.cos(tilt)) / w };
}

it.each([-5, 0, 25, 60])('draws a rug corner where a camera at pitch %d sees it', (pitch) => {
  const camera = createPhotoCamera({ width: 390, height: 520 }, pitch, 140);
  const plane = computeFloorPlane(camera);
  const center = toPlanePoint(plane, projectToImage(camera, { x: 40, y: 300 }));

  const drawnCorner = applyViewTransform(plane, {
    x: center.x + 80 * plane.unitsPerCm,
    y: center.y - 115 * plane.unitsPerCm,
  });

  const expected = projectToImage(camera, { x: 120, y: 415 });
  expect(drawnCorner).toEqual({ x: expect.closeTo(expected.x), y: expect.closeTo(expected.y) });
});
