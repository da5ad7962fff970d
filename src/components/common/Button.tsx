import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator } from 'react-native';

import { createStyles, radii, sizes, spacing, useTheme, type ColorToken } from '@/theme';

import { Icon } from './Icon';
import { PressableScale, type PressableScaleProps } from './PressableScale';
import { Text } from './Text';

const LABEL_COLORS = {
  primary: 'onPrimary',
  /** The next step in a view that already has a filled button. */
  tonal: 'primary',
  secondary: 'foreground',
  ghost: 'foreground',
  danger: 'error',
} satisfies Record<string, ColorToken>;

interface ButtonProps extends Omit<PressableScaleProps, 'children' | 'onPress'> {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  compact?: boolean;
  /** Limits the system text size of the label, where the button cannot grow. */
  maxFontScale?: number;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  loading = false,
  compact = false,
  maxFontScale,
  disabled,
  style,
  ...props
}: ButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const labelColor = LABEL_COLORS[variant];

  return (
    <PressableScale
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], compact && styles.compact, style]}
      {...props}
    >
      {loading && <ActivityIndicator aria-hidden size="small" color={colors[labelColor]} />}
      {!loading && icon && <Icon icon={icon} size={18} color={labelColor} />}
      <Text
        variant={compact ? 'bodyStrong' : 'button'}
        color={labelColor}
        align="center"
        maxFontSizeMultiplier={maxFontScale}
        style={styles.label}
      >
        {label}
      </Text>
    </PressableScale>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
  },
  compact: { minHeight: sizes.touchTarget },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.primary },
  tonal: { backgroundColor: colors.primarySoft },
  secondary: { borderWidth: 1, borderColor: colors.border },
  ghost: {},
  danger: { borderWidth: 1, borderColor: colors.error },
}));
