import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { createStyles, radii, sizes, spacing, type ColorToken } from '@/theme';

import { Icon } from './Icon';
import { PressableScale, type PressableScaleProps } from './PressableScale';
import { Text } from './Text';

const MAX_BADGE_COUNT = 99;
const COMPACT_DIAMETER = 34;

export interface IconButtonProps extends Omit<PressableScaleProps, 'children' | 'onPress'> {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: 'plain' | 'glass' | 'raised';
  color?: ColorToken;
  filled?: boolean;
  badgeCount?: number;
  /** Draws a smaller disc inside the same touch target. */
  compact?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color,
  filled,
  badgeCount = 0,
  compact = false,
  style,
  ...props
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <PressableScale
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.target, style]}
      {...props}
    >
      <View style={[styles.disc, styles[variant], compact && styles.compactDisc]}>
        <Icon icon={icon} size={compact ? 18 : 22} color={color} fill={filled} />
      </View>
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <Text
            variant="captionStrong"
            color="onPrimary"
            allowFontScaling={false}
            style={styles.badgeText}
          >
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </Text>
        </View>
      )}
    </PressableScale>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  compactDisc: { width: COMPACT_DIAMETER, height: COMPACT_DIAMETER },
  plain: {},
  glass: { backgroundColor: colors.glass },
  raised: { backgroundColor: colors.surfaceRaised },
  badge: {
    position: 'absolute',
    top: 0,
    right: -spacing.xxs,
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  badgeText: { fontSize: 11 },
}));
