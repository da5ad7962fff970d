import { useNavigation } from '@react-navigation/native';
import Star from 'lucide-react-native/icons/star';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { PressableScale } from '@/components/common/PressableScale';
import { Text } from '@/components/common/Text';
import { useIsLargeText } from '@/hooks/common/useIsLargeText';
import { t } from '@/i18n';
import type { RugDetail } from '@/services/api/generatedApi';
import { sizes, spacing } from '@/theme';
import { formatRating } from '@/utils/numbers';
import { formatMaterials, formatReviewCount } from '@/utils/rugLabels';

export function ProductTitle({ rug }: { rug: RugDetail }) {
  const navigation = useNavigation();
  const isStacked = useIsLargeText();
  const overline = [rug.categories[0]?.name, formatMaterials(rug.materials)].filter(Boolean);
  const rating = formatRating(rug.ratingAvg);
  const reviewCount = formatReviewCount(rug.ratingCount);

  return (
    <View>
      <View style={isStacked ? styles.column : styles.row}>
        <Text variant="overline" color="foregroundMuted" style={!isStacked && styles.overline}>
          {overline.join(' · ')}
        </Text>
        {rug.ratingCount > 0 && (
          <PressableScale
            aria-label={`${t('common.starRating', { rating })}, ${reviewCount}`}
            onPress={() => navigation.navigate('Reviews', { rugId: rug.id })}
            style={styles.rating}
          >
            <Icon icon={Star} size={13} color="warning" fill />
            <Text variant="captionStrong">{rating}</Text>
            <Text variant="caption" color="foregroundMuted">
              · {reviewCount}
            </Text>
          </PressableScale>
        )}
      </View>
      <Text variant="display" style={styles.name}>
        {rug.name}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  column: { alignItems: 'flex-start', paddingVertical: spacing.sm },
  overline: { flex: 1 },
  rating: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  name: { marginTop: -spacing.sm, pointerEvents: 'none' },
});
