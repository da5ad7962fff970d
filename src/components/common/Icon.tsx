import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { sizes, useTheme, type ColorToken } from '@/theme';

const STROKE_WIDTH = 1.7;

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorToken;
  fill?: boolean;
}

/** A decorative line icon. The control that contains it carries the label. */
export function Icon({ icon: Glyph, size = sizes.icon, color = 'foreground', fill }: IconProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph
        size={size}
        color={colors[color]}
        fill={fill ? colors[color] : 'none'}
        strokeWidth={STROKE_WIDTH}
      />
    </View>
  );
}
