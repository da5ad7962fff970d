import { View } from 'react-native';

import { PressableScale } from '@/components/common/PressableScale';
import { Text } from '@/components/common/Text';
import { t } from '@/i18n';
import { createStyles, sizes, spacing } from '@/theme';

import { MAX_OVERLAY_FONT_SCALE } from './layout';
import type { PreviewMode } from './types';

interface ModeTabsProps {
  modes: PreviewMode[];
  activeMode: PreviewMode;
  onChange(mode: PreviewMode): void;
}

export function ModeTabs({ modes, activeMode, onChange }: ModeTabsProps) {
  const styles = useStyles();

  return (
    <View role="tablist" aria-label={t('preview.modes.label')} style={styles.row}>
      {modes.map((mode) => (
        <PressableScale
          key={mode}
          role="tab"
          aria-selected={mode === activeMode}
          style={styles.tab}
          onPress={() => onChange(mode)}
        >
          <Text
            variant="captionStrong"
            color={mode === activeMode ? 'foreground' : 'foregroundMuted'}
            maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE}
            numberOfLines={1}
          >
            {t(`preview.modes.${mode}`)}
          </Text>
          <View style={[styles.indicator, mode === activeMode && styles.activeIndicator]} />
        </PressableScale>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flex: 1, flexDirection: 'row', gap: spacing.page },
  tab: {
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingTop: spacing.sm,
  },
  indicator: { alignSelf: 'stretch', height: spacing.xxs, borderRadius: spacing.xxs },
  activeIndicator: { backgroundColor: colors.primary },
}));
