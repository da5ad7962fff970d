import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { PressableScale } from '@/components/common/PressableScale';
import { Text } from '@/components/common/Text';
import type { PhotoScene } from '@/hooks/preview/usePhotoScene';
import { t } from '@/i18n';
import { sizes, spacing } from '@/theme';

import { MAX_OVERLAY_FONT_SCALE } from '../layout';
import { PHOTO_TOOLS, TOOL_STEPS, type PhotoTool } from './photoTools';

const TOOLBAR_HEIGHT = 64;
/** Six labels must share one row of a 320 pt screen. */
const MAX_LABEL_FONT_SCALE = 1.15;

interface PhotoToolbarProps extends PropsWithChildren {
  scene: PhotoScene;
  activeTool: PhotoTool | null;
  onToolChange(tool: PhotoTool | null): void;
}

/** Lists the tools, or the active tool's buttons followed by `children`. */
export function PhotoToolbar({ scene, activeTool, onToolChange, children }: PhotoToolbarProps) {
  if (activeTool) {
    return (
      <View style={styles.row}>
        <View style={styles.steps}>
          {TOOL_STEPS[activeTool].map(({ icon, labelKey, apply }) => (
            <IconButton
              key={labelKey}
              icon={icon}
              label={t(labelKey)}
              variant="raised"
              onPress={() => apply(scene)}
            />
          ))}
          {children}
        </View>
        <Button
          label={t('common.done')}
          maxFontScale={MAX_OVERLAY_FONT_SCALE}
          variant="ghost"
          compact
          onPress={() => onToolChange(null)}
        />
      </View>
    );
  }

  return (
    <View style={styles.row}>
      {PHOTO_TOOLS.map(({ name, icon }) => (
        <PressableScale key={name} style={styles.tool} onPress={() => onToolChange(name)}>
          <Icon icon={icon} />
          <Text variant="caption" maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
            {t(`preview.photo.tools.${name}`)}
          </Text>
        </PressableScale>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    height: TOOLBAR_HEIGHT,
    paddingHorizontal: spacing.md,
  },
  steps: { flexDirection: 'row', gap: spacing.sm },
  tool: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
});
