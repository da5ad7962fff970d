import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Text } from '@/components/common/Text';
import { useAnnouncement } from '@/hooks/common/useAnnouncement';
import { useIsLargeText } from '@/hooks/common/useIsLargeText';
import { useUnitSystem } from '@/hooks/common/useUnitSystem';
import { t } from '@/i18n';
import type { ReelItem, RugDetail } from '@/services/api/generatedApi';
import { spacing } from '@/theme';
import { formatCents } from '@/utils/money';
import { formatFromPrice } from '@/utils/rugLabels';
import { formatSize } from '@/utils/sizes';
import { preventLineBreaks } from '@/utils/text';

/** Beyond this, the caption would cover the rug. */
const MAX_FONT_SCALE = 1.4;

interface ReelCaptionProps {
  rug: RugDetail;
  item: ReelItem;
  index: number;
  itemCount: number;
  onViewRug: () => void;
}

export function ReelCaption({ rug, item, index, itemCount, onViewRug }: ReelCaptionProps) {
  const unitSystem = useUnitSystem();
  const isStacked = useIsLargeText();
  const variant = rug.variants.find(({ id }) => id === item.variantId);
  const setting = t(item.roomType ? `catalog.room.${item.roomType}` : 'reel.filmed');
  const position = t('reel.position', { setting, position: index + 1, total: itemCount });
  const offer = variant
    ? t('reel.shownIn', {
        size: preventLineBreaks(formatSize(variant, unitSystem, rug.shape)),
        price: formatCents(variant.priceCents),
      })
    : formatFromPrice(rug);
  useAnnouncement(position);

  return (
    <View style={[styles.caption, !isStacked && styles.row]}>
      <View style={[styles.text, !isStacked && styles.rowText]}>
        <Text variant="overline" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {position}
        </Text>
        <Text variant="title" maxFontSizeMultiplier={MAX_FONT_SCALE} numberOfLines={2}>
          {rug.name}
        </Text>
        <Text variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {offer}
        </Text>
        {item.isVisualization && (
          <Text variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE} color="foregroundMuted">
            {t('reel.visualization')}
          </Text>
        )}
      </View>
      <Button
        compact
        maxFontScale={MAX_FONT_SCALE}
        label={t('reel.viewRug')}
        onPress={onViewRug}
        style={!isStacked && styles.rowButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { gap: spacing.md, pointerEvents: 'box-none' },
  text: { pointerEvents: 'none' },
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  rowText: { flex: 1 },
  rowButton: { maxWidth: '40%', paddingHorizontal: spacing.page },
});
