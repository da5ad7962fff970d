import Svg, { Ellipse, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/theme';
import type { Traffic } from '@/utils/fitScore/types';

type Footprint = [x: number, y: number, degrees: number];

const FOOTPRINTS: Record<Traffic, Footprint[]> = {
  low: [
    [54, 41, -8],
    [66, 39, 8],
  ],
  medium: [
    [32, 47, 86],
    [51, 35, 80],
    [69, 45, 86],
    [88, 33, 80],
  ],
  high: [
    [29, 30, 96],
    [45, 39, 100],
    [61, 28, 84],
    [78, 36, 80],
    [92, 26, 70],
    [30, 53, -80],
    [54, 55, -92],
    [72, 50, -76],
    [91, 53, -100],
  ],
};

const FRINGE_PATH = [18, 24, 30, 36, 42, 48, 54, 60]
  .map((y) => `M9 ${y + 1}h6M105 ${y + 1}h6`)
  .join('');

/** A rug from above, with as many footprints as the traffic leaves. It fills its parent. */
export function TrafficDrawing({ traffic }: { traffic: Traffic }) {
  const { colors } = useTheme();
  return (
    <Svg width="100%" height="100%" viewBox="0 0 120 80">
      <G stroke={colors.primary} strokeWidth={1.1} strokeLinecap="round">
        <Rect x={15} y={14} width={90} height={52} rx={1} fill={colors.primarySoft} />
        <Path d={FRINGE_PATH} />
      </G>
      {FOOTPRINTS[traffic].map(([x, y, degrees]) => (
        <G
          key={`${x} ${y}`}
          fill={colors.foregroundMuted}
          transform={`translate(${x} ${y}) rotate(${degrees})`}
        >
          <Ellipse cy={-2.5} rx={3.2} ry={5} />
          <Ellipse cy={5.8} rx={2.3} ry={2.2} />
        </G>
      ))}
    </Svg>
  );
}
