import { LinearGradient } from 'expo-linear-gradient';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import { useGoBack } from '@/hooks/common/useGoBack';
import { useScreenInsets } from '@/hooks/common/useScreenInsets';
import { t } from '@/i18n';
import { sizes, spacing, useTheme, withAlpha } from '@/theme';

// How far the gradient behind the caption rises above it.
const FADE_HEIGHT = 96;

interface ReelOverlayProps extends PropsWithChildren {
  controls?: ReactNode;
  actions?: ReactNode;
}

/** Lays out what floats over the pager. Swipes pass through everything but the buttons. */
export function ReelOverlay({ controls, actions, children }: ReelOverlayProps) {
  const goBack = useGoBack();
  const insets = useScreenInsets();
  const { colors } = useTheme();
  const getShade = (alpha: number) => withAlpha(colors.background, alpha);

  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <LinearGradient
        colors={[getShade(0.55), getShade(0)]}
        style={[styles.topGradient, { height: insets.top + sizes.header * 2 }]}
      />
      <View style={[styles.header, { marginTop: insets.top + spacing.sm }]}>
        <IconButton icon={X} label={t('common.close')} variant="glass" onPress={goBack} />
        {controls}
      </View>
      <View style={styles.actions}>{actions}</View>
      <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.lg }]}>
        <LinearGradient colors={[getShade(0), getShade(0.7)]} style={styles.fade} />
        <LinearGradient colors={[getShade(0.7), getShade(0.92)]} style={styles.captionShade} />
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'box-none' },
  topGradient: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  fade: {
    position: 'absolute',
    top: -FADE_HEIGHT,
    left: 0,
    right: 0,
    height: FADE_HEIGHT,
    pointerEvents: 'none',
  },
  captionShade: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  header: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
  footer: { gap: spacing.lg, paddingHorizontal: spacing.page, pointerEvents: 'box-none' },
  actions: { zIndex: 1, alignSelf: 'flex-end', gap: spacing.md, margin: spacing.lg },
});
