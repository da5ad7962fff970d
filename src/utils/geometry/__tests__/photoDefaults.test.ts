import { createPhotoCamera, projectToImage, unprojectToFloor } from '../photoCamera';
import { computePhotoDefaults, DEFAULT_CAMERA_HEIGHT_CM } from '../photoDefaults';

const PORTRAIT = { width: 1200, height: 1600 };
const LANDSCAPE = { width: 1600, height: 1200 };

it.each([
  { orientation: 'portrait', photo: PORTRAIT, depthCm: 360 },
  { orientation: 'landscape', photo: LANDSCAPE, depthCm: 270 },
])('keeps the near edge of a 270 × 360 rug inside a $orientation photo', ({ photo, depthCm }) => {
  const defaults = computePhotoDefaults(photo, { widthCm: 270, lengthCm: 360 });

  const camera = createPhotoCamera(photo, defaults.pitchDegrees, DEFAULT_CAMERA_HEIGHT_CM);
  const centerCm = unprojectToFloor(camera, { x: 0, y: defaults.centerYRatio * photo.height });
  const nearEdge = projectToImage(camera, { x: 0, y: centerCm.y - depthCm / 2 });
  expect(nearEdge.y).toBeLessThan(photo.height);
});

it('does not move a small rug to the bottom of the photo', () => {
  expect(computePhotoDefaults(PORTRAIT, { widthCm: 60, lengthCm: 90 }).centerYRatio).toBe(0.7);
});
