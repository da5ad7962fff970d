import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Text } from '@/components/common/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useUnitSystem } from '@/hooks/useUnitSystem';
import { t } from '@/i18n';
import type { ReelItem, RugDetail } from '@/services/api/generatedApi';
import { spacing } from '@/theme';
import { formatPrice } from '@/utils/money';
import { formatSize } from '@/utils/sizes';

interface ReelCaptionProps {
  rug: RugDetail;
  item: ReelItem;
  index: number;
  itemCount: number;
  onViewRug: () => void;
}

export function ReelCaption({ rug, item, index, itemCount, onViewRug }: ReelCaptionProps) {
  const unitSystem = useUnitSystem();
  const variant = rug.variants.find(({ id }) => id === item.variantId);
  const setting = t(item.roomType ? `catalog.room.${item.roomType}` : 'reel.filmed');
  const position = t('reel.position', { setting, position: index + 1, total: itemCount });
  const offer = variant
    ? t('reel.shownIn', {
        size: formatSize(variant, unitSystem, rug.shape),
        price: formatPrice(variant.priceCents),
      })
    : t('reel.fromPrice', { price: formatPrice(rug.fromPriceCents) });
  useAnnouncement(position);

  return (
    <View style={styles.caption}>
      <View style={styles.text}>
        <Text variant="overline">{position}</Text>
        <Text variant="title" numberOfLines={2}>
          {rug.name}
        </Text>
        <Text variant="caption">{offer}</Text>
        {item.isVisualization && (
          <Text variant="caption" color="foregroundMuted">
            {t('reel.visualization')}
          </Text>
        )}
      </View>
      <Button compact label={t('reel.viewRug')} onPress={onViewRug} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  caption: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.md,
    pointerEvents: 'box-none',
  },
  text: { flex: 1, pointerEvents: 'none' },
  button: { maxWidth: '40%', paddingHorizontal: spacing.page },
});
