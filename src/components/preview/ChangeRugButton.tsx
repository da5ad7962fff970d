import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { PressableScale } from '@/components/common/PressableScale';
import { Text } from '@/components/common/Text';
import { useIsNarrowWindow } from '@/hooks/common/useIsNarrowWindow';
import type { PreviewSelection } from '@/hooks/preview/usePreviewSelection';
import { t } from '@/i18n';
import { sizes, spacing } from '@/theme';
import { formatCents } from '@/utils/money';

import { MAX_OVERLAY_FONT_SCALE } from './layout';

export function ChangeRugButton({ rug, variant, onPress }: PreviewSelection & { onPress(): void }) {
  const hasThumbnail = !useIsNarrowWindow();
  const price = formatCents(variant.priceCents);

  return (
    <PressableScale
      aria-label={t('preview.changeRugLabel', { name: rug.name, price })}
      style={styles.button}
      onPress={onPress}
    >
      {hasThumbnail && (
        <Image
          source={rug.imageUrl}
          contentFit="contain"
          accessibilityLabel=""
          style={styles.image}
        />
      )}
      <View style={styles.labels}>
        <Text variant="captionStrong" maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE}>
          {t('preview.changeRug')}
        </Text>
        <Text
          variant="caption"
          color="foregroundMuted"
          maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE}
        >
          {price}
        </Text>
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: sizes.button, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  image: { width: sizes.chip, height: sizes.button },
  labels: { flexShrink: 1 },
});
