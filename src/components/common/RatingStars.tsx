import Star from 'lucide-react-native/icons/star';
import { StyleSheet, View } from 'react-native';

import { t } from '@/i18n';
import { spacing } from '@/theme';
import { clamp, formatRating } from '@/utils/numbers';

import { Icon } from './Icon';

const STAR_INDEXES = [0, 1, 2, 3, 4];

/** A read-only rating from 0 to 5. The last star is filled in proportion. */
export function RatingStars({ rating, size = 14 }: { rating: number; size?: number }) {
  return (
    <View
      accessible
      role="img"
      aria-label={t('common.starRating', { rating: formatRating(rating) })}
      style={styles.row}
    >
      {STAR_INDEXES.map((starIndex) => (
        <View key={starIndex}>
          <Icon icon={Star} size={size} color="warning" />
          <View style={[styles.fill, { width: size * clamp(rating - starIndex, 0, 1) }]}>
            <Icon icon={Star} size={size} color="warning" fill />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xxs },
  fill: { position: 'absolute', alignItems: 'flex-start', overflow: 'hidden' },
});
