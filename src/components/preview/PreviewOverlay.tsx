import { LinearGradient } from 'expo-linear-gradient';
import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { Text } from '@/components/common/Text';
import { useAnnouncement } from '@/hooks/common/useAnnouncement';
import { useGoBack } from '@/hooks/common/useGoBack';
import { useScreenInsets } from '@/hooks/common/useScreenInsets';
import { t } from '@/i18n';
import { createStyles, radii, sizes, spacing, useTheme, withAlpha } from '@/theme';

import { MAX_OVERLAY_FONT_SCALE } from './layout';

interface PreviewOverlayProps extends PropsWithChildren {
  badge?: { icon: LucideIcon; label: string };
  hint?: string | null;
  /** One icon button, opposite Close. */
  action?: ReactNode;
}

/** Controls that float over the room: a top bar, a hint, and `children` along the bottom. */
export function PreviewOverlay({ badge, hint, action, children }: PreviewOverlayProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useScreenInsets();
  const goBack = useGoBack();
  useAnnouncement(hint);

  return (
    <View style={[styles.overlay, { paddingTop: insets.top + spacing.sm }]}>
      {/* Keeps the status bar legible over a bright room. */}
      <LinearGradient
        colors={[withAlpha(colors.background, 0.6), withAlpha(colors.background, 0)]}
        style={[styles.scrim, { height: insets.top + sizes.header }]}
      />
      <View style={styles.topBar}>
        <IconButton icon={X} label={t('common.close')} variant="glass" onPress={goBack} />
        {badge && (
          <View style={styles.badge}>
            <Icon icon={badge.icon} size={14} />
            <Text
              variant="captionStrong"
              maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE}
              style={styles.badgeLabel}
            >
              {badge.label}
            </Text>
          </View>
        )}
        <View style={styles.action}>{action}</View>
      </View>
      {hint && (
        <View style={styles.hint}>
          <Text variant="caption" align="center" maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE}>
            {hint}
          </Text>
        </View>
      )}
      <View style={styles.controls}>{children}</View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  overlay: {
    ...StyleSheet.absoluteFill,
    pointerEvents: 'box-none',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
  },
  scrim: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  topBar: {
    pointerEvents: 'box-none',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.chip,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.glass,
  },
  badgeLabel: { flexShrink: 1 },
  action: { width: sizes.touchTarget },
  hint: {
    pointerEvents: 'none',
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.lg,
    backgroundColor: colors.glass,
  },
  controls: { pointerEvents: 'box-none', flex: 1, justifyContent: 'flex-end', gap: spacing.sm },
}));
