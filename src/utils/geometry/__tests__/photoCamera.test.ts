import {
  calibrateCamera,
  computeHorizonY,
  createPhotoCamera,
  measureFloorDistanceCm,
  projectToImage,
} from '../photoCamera';

const IMAGE_SIZE = { width: 1200, height: 1600 };

describe('projectToImage', () => {
  it('puts the floor point on the optical axis at the image center', () => {
    const camera = createPhotoCamera(IMAGE_SIZE, 45, 150);

    expect(projectToImage(camera, { x: 0, y: 150 })).toEqual({
      x: expect.closeTo(600),
      y: expect.closeTo(800),
    });
  });

  it('follows similar triangles for a level camera', () => {
    const camera = { imageSize: IMAGE_SIZE, focalLength: 1000, pitchDegrees: 0, heightCm: 150 };

    expect(projectToImage(camera, { x: 100, y: 500 })).toEqual({ x: 800, y: 1100 });
  });

  it('converges on the horizon', () => {
    const camera = createPhotoCamera(IMAGE_SIZE, 20, 150);

    expect(projectToImage(camera, { x: 0, y: 1e9 }).y).toBeCloseTo(computeHorizonY(camera));
  });
});

describe('calibrateCamera', () => {
  it.each([
    { pitchDegrees: 0, heightCm: 110 },
    { pitchDegrees: 25, heightCm: 165 },
    { pitchDegrees: 50, heightCm: 95 },
  ])(
    'recovers a 160 × 230 rectangle within 1% at pitch $pitchDegrees and height $heightCm',
    ({ pitchDegrees, heightCm }) => {
      const actualCamera = createPhotoCamera(IMAGE_SIZE, pitchDegrees, heightCm);
      const projectToPixel = (x: number, y: number) => {
        const point = projectToImage(actualCamera, { x, y });
        return { x: Math.round(point.x), y: Math.round(point.y) };
      };
      const corner = projectToPixel(0, 180);

      const camera = calibrateCamera(createPhotoCamera(IMAGE_SIZE, pitchDegrees, 140), {
        start: projectToPixel(-60, 200),
        end: projectToPixel(30, 200),
        lengthCm: 90,
      })!;

      // The rectangle's sides run along (0.8, 0.6) and (-0.6, 0.8).
      const widthCm = measureFloorDistanceCm(camera, corner, projectToPixel(128, 276));
      const lengthCm = measureFloorDistanceCm(camera, corner, projectToPixel(-138, 364));
      expect(Math.abs(widthCm / 160 - 1)).toBeLessThan(0.01);
      expect(Math.abs(lengthCm / 230 - 1)).toBeLessThan(0.01);
    },
  );

  it.each([
    ['an end above the horizon', { x: 600, y: 700 }],
    ['identical ends', { x: 300, y: 1400 }],
  ])('rejects a segment with %s', (_name, end) => {
    const camera = createPhotoCamera(IMAGE_SIZE, 0, 140);

    expect(calibrateCamera(camera, { start: { x: 300, y: 1400 }, end, lengthCm: 90 })).toBeNull();
  });
});
