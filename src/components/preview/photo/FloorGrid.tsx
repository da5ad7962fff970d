import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/theme';
import {
  computeFloorTopY,
  projectToImage,
  unprojectToFloor,
  type PhotoCamera,
} from '@/utils/geometry/photoCamera';
import type { Point } from '@/utils/geometry/primitives';

const CELL_SIZE_CM = 50;
const CELL_COUNT = 8;

function buildGridPath(camera: PhotoCamera): string {
  const extentCm = CELL_COUNT * CELL_SIZE_CM;
  const nearCm = unprojectToFloor(camera, { x: 0, y: camera.imageSize.height }).y;
  const visibleCm = unprojectToFloor(camera, { x: 0, y: computeFloorTopY(camera) }).y;
  const farCm = Math.min(nearCm + extentCm, visibleCm);

  const lines: [Point, Point][] = [];
  for (let x = -extentCm; x <= extentCm; x += CELL_SIZE_CM) {
    lines.push([
      { x, y: nearCm },
      { x, y: farCm },
    ]);
  }
  for (let y = nearCm; y <= farCm; y += CELL_SIZE_CM) {
    lines.push([
      { x: -extentCm, y },
      { x: extentCm, y },
    ]);
  }
  return lines
    .map((line) => line.map((point) => projectToImage(camera, point)))
    .map((line) => `M${line.map(({ x, y }) => `${x} ${y}`).join('L')}`)
    .join('');
}

/** Shows the floor that `camera` assumes, so that the shopper can match it to the photo. */
export function FloorGrid({ camera }: { camera: PhotoCamera }) {
  const { colors } = useTheme();
  const path = buildGridPath(camera);

  return (
    <Svg {...camera.imageSize} style={StyleSheet.absoluteFill}>
      <Path d={path} stroke={colors.background} strokeOpacity={0.35} strokeWidth={2.5} />
      <Path d={path} stroke={colors.foreground} strokeWidth={1} />
    </Svg>
  );
}
