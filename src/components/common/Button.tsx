import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator } from 'react-native';

import { createStyles, radii, sizes, spacing, useTheme, type ColorToken } from '@/theme';

import { Icon } from './Icon';
import { PressableScale, type PressableScaleProps } from './PressableScale';
import { Text } from './Text';

const LABEL_COLORS = {
  primary: 'onPrimary',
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
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  loading = false,
  compact = false,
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
  secondary: { borderWidth: 1, borderColor: colors.border },
  ghost: {},
  danger: { borderWidth: 1, borderColor: colors.error },
}));
