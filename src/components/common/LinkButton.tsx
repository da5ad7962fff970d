import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { sizes, spacing, type ColorToken } from '@/theme';

import { Icon } from './Icon';
import { PressableScale, type PressableScaleProps } from './PressableScale';
import { Text } from './Text';

interface LinkButtonProps extends Omit<PressableScaleProps, 'children' | 'onPress'> {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  color?: ColorToken;
  /** Draws a smaller label inside the same touch target. */
  compact?: boolean;
}

export function LinkButton({
  label,
  onPress,
  icon,
  color = 'link',
  compact = false,
  style,
  ...props
}: LinkButtonProps) {
  return (
    <PressableScale onPress={() => onPress()} style={[styles.button, style]} {...props}>
      {icon && <Icon icon={icon} size={18} color={color} />}
      <Text variant={compact ? 'captionStrong' : 'bodyStrong'} color={color} style={styles.label}>
        {label}
      </Text>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  label: { flexShrink: 1 },
});
