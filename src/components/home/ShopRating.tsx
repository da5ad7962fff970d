import { StyleSheet, View } from 'react-native';

import { RatingStars } from '@/components/common/RatingStars';
import { Text } from '@/components/common/Text';
import { t } from '@/i18n';
import { spacing } from '@/theme';
import { formatCount, formatRating } from '@/utils/numbers';

export function ShopRating({ ratingAvg, ratingCount }: { ratingAvg: number; ratingCount: number }) {
  if (ratingCount === 0) return null;
  return (
    <View style={styles.row}>
      <RatingStars rating={ratingAvg} />
      <Text variant="caption" color="foregroundMuted" align="center">
        <Text variant="captionStrong">{formatRating(ratingAvg)} </Text>
        {t('home.verifiedReviews', {
          count: ratingCount,
          formattedCount: formatCount(ratingCount),
        })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
});
