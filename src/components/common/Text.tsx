import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { typography, useTheme, type ColorToken, type TextVariant } from '@/theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
  align?: TextStyle['textAlign'];
}

const MAX_FONT_SCALE = 2;
// At twice its size, one long word of display text is wider than a small phone.
const MAX_DISPLAY_FONT_SCALE = 1.4;

export function Text({
  variant = 'body',
  color = 'foreground',
  align,
  maxFontSizeMultiplier = variant === 'display' ? MAX_DISPLAY_FONT_SCALE : MAX_FONT_SCALE,
  style,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      role={variant === 'display' || variant === 'title' ? 'heading' : undefined}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
