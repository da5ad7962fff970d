import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, radii, sizes, spacing } from '@/theme';

import { Icon } from './Icon';
import { PressableScale, type PressableScaleProps } from './PressableScale';
import { Text } from './Text';

interface ChipProps extends Omit<PressableScaleProps, 'children' | 'onPress' | 'role'> {
  label: string;
  onPress: () => void;
  selected?: boolean;
  /** A checkbox or radio chip reports `selected` to screen readers. */
  role?: 'button' | 'checkbox' | 'radio';
  leading?: ReactNode;
  trailingIcon?: LucideIcon;
}

export function Chip({
  label,
  onPress,
  selected = false,
  role = 'button',
  leading,
  trailingIcon,
  style,
  ...props
}: ChipProps) {
  const styles = useStyles();
  const contentColor = selected ? 'background' : 'foreground';
  return (
    <PressableScale
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={() => onPress()}
      style={[styles.target, style]}
      {...props}
    >
      <View style={[styles.pill, selected && styles.selectedPill]}>
        {leading}
        <Text variant={selected ? 'bodyStrong' : 'body'} color={contentColor} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} size={15} color={contentColor} />}
      </View>
    </PressableScale>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  pill: {
    minHeight: sizes.chip,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selectedPill: { backgroundColor: colors.foreground, borderColor: colors.foreground },
  label: { flexShrink: 1, fontSize: 14 },
}));
