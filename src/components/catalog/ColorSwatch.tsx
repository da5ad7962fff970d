import { LinearGradient } from 'expo-linear-gradient';

import type { ColorFamily } from '@/services/api/generatedApi';
import { radii, useTheme, withAlpha } from '@/theme';

const SOLID_COLORS: Record<Exclude<ColorFamily, 'multi'>, string> = {
  blue: '#3B5B8C',
  teal: '#2F7F80',
  green: '#5C7F50',
  red: '#A3352D',
  orange: '#CF7038',
  yellow: '#DDB04A',
  pink: '#DC9A9F',
  purple: '#6F4A7E',
  brown: '#6E4A31',
  beige: '#D3BF9F',
  white: '#F7F2E6',
  grey: '#8D8C8A',
  black: '#1E1C1B',
};

export const COLOR_FAMILIES = [...Object.keys(SOLID_COLORS), 'multi'] as ColorFamily[];

function getGradientColors(family: ColorFamily): [string, string, ...string[]] {
  if (family !== 'multi') return [SOLID_COLORS[family], SOLID_COLORS[family]];
  return [SOLID_COLORS.red, SOLID_COLORS.yellow, SOLID_COLORS.teal, SOLID_COLORS.purple];
}

export function ColorSwatch({ family, size = 16 }: { family: ColorFamily; size?: number }) {
  const { colors } = useTheme();
  return (
    <LinearGradient
      aria-hidden
      colors={getGradientColors(family)}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={{
        width: size,
        height: size,
        borderRadius: radii.pill,
        borderWidth: 1,
        borderColor: withAlpha(colors.foregroundMuted, 0.4),
      }}
    />
  );
}
