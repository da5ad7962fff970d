import { StyleSheet } from 'react-native';
import Svg, { Circle, Polyline } from 'react-native-svg';

import { useTheme } from '@/theme';
import type { Dimensions, Point } from '@/utils/geometry/primitives';

export function SegmentMarkers({ points, imageSize }: { points: Point[]; imageSize: Dimensions }) {
  const { colors } = useTheme();
  const linePoints = points.map(({ x, y }) => `${x},${y}`).join(' ');

  return (
    <Svg width={imageSize.width} height={imageSize.height} style={styles.layer}>
      {points.length > 1 && (
        <>
          <Polyline points={linePoints} stroke={colors.glass} strokeWidth={5} />
          <Polyline points={linePoints} stroke={colors.foreground} strokeWidth={2.5} />
        </>
      )}
      {points.map(({ x, y }, index) => (
        <Circle
          key={index}
          cx={x}
          cy={y}
          r={6}
          fill={colors.primary}
          stroke={colors.foreground}
          strokeWidth={2}
        />
      ))}
    </Svg>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
