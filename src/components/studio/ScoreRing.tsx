import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Text } from '@/components/common/Text';
import { useTheme } from '@/theme';

import { getFitColor } from './fitColor';

const DIAMETER = 46;
const STROKE_WIDTH = 3;
const CENTER = DIAMETER / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const MAX_FONT_SCALE = 1.3;

export function ScoreRing({ score }: { score: number }) {
  const { colors } = useTheme();
  const ratio = score / 100;
  const circle = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };

  return (
    <View style={styles.ring}>
      <Svg width={DIAMETER} height={DIAMETER} style={StyleSheet.absoluteFill}>
        <Circle {...circle} stroke={colors.border} />
        <Circle
          {...circle}
          stroke={colors[getFitColor(ratio)]}
          strokeLinecap="round"
          strokeDasharray={[CIRCUMFERENCE * ratio, CIRCUMFERENCE]}
          transform={`rotate(-90 ${CENTER} ${CENTER})`}
        />
      </Svg>
      <Text variant="bodyStrong" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {score}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: DIAMETER, height: DIAMETER, alignItems: 'center', justifyContent: 'center' },
});
