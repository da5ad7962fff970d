import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { RugImage } from '@/components/catalog/RugImage';
import { PressableScale } from '@/components/common/PressableScale';
import { Text } from '@/components/common/Text';
import { useIsLargeText } from '@/hooks/common/useIsLargeText';
import { spacing, useTheme } from '@/theme';
import { formatFromPrice } from '@/utils/rugLabels';
import type { RugSummary } from '@/utils/rugSummary';

export const TILE_WIDTH = 128;
const LARGE_TEXT_TILE_WIDTH = 168;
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
  const isLargeText = useIsLargeText();

  return (
    <PressableScale
      aria-busy={isLoading}
      disabled={disabled}
      style={{ width: isLargeText ? LARGE_TEXT_TILE_WIDTH : TILE_WIDTH }}
      onPress={onPress}
    >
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
      <Text variant="heading" numberOfLines={isLargeText ? 2 : 1}>
        {rug.name}
      </Text>
      <Text variant="caption" color="foregroundMuted">
        {formatFromPrice(rug)}
      </Text>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  picture: { marginBottom: spacing.sm },
});
