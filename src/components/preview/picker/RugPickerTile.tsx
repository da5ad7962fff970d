import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { RugImage } from '@/components/catalog/RugImage';
import { PressableScale } from '@/components/common/PressableScale';
import { Text } from '@/components/common/Text';
import { t } from '@/i18n';
import { spacing, useTheme } from '@/theme';
import { formatPrice } from '@/utils/money';
import type { RugSummary } from '@/utils/rugSummary';

export const TILE_WIDTH = 128;
/** The 4:5 image and two lines of text at the default text size. */
export const TILE_HEIGHT = 208;

interface RugPickerTileProps {
  rug: RugSummary;
  isLoading: boolean;
  disabled: boolean;
  onPress(): void;
}

export function RugPickerTile({ rug, isLoading, disabled, onPress }: RugPickerTileProps) {
  const { colors } = useTheme();

  return (
    <PressableScale aria-busy={isLoading} disabled={disabled} style={styles.tile} onPress={onPress}>
      <View style={styles.picture}>
        <RugImage rug={rug} />
        {isLoading && (
          <ActivityIndicator
            aria-hidden
            color={colors.foreground}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      <Text variant="heading" numberOfLines={1}>
        {rug.name}
      </Text>
      <Text variant="caption" color="foregroundMuted">
        {t('preview.picker.fromPrice', { price: formatPrice(rug.fromPriceCents) })}
      </Text>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  tile: { width: TILE_WIDTH },
  picture: { marginBottom: spacing.sm },
});
