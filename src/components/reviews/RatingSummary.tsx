import { View } from 'react-native';

import { RatingStars } from '@/components/common/RatingStars';
import { Text } from '@/components/common/Text';
import { t } from '@/i18n';
import type { RatingSummary as RatingSummaryData, StarCount } from '@/services/api/generatedApi';
import { createStyles, radii, spacing } from '@/theme';
import { formatRating } from '@/utils/numbers';
import { formatReviewCount } from '@/utils/rugLabels';

export function RatingSummary({ summary }: { summary: RatingSummaryData }) {
  const styles = useStyles();
  return (
    <View style={styles.summary}>
      <View style={styles.average}>
        <Text aria-hidden variant="display" style={styles.averageText}>
          {formatRating(summary.ratingAvg)}
        </Text>
        <RatingStars rating={summary.ratingAvg} />
        <Text variant="caption" color="foregroundMuted">
          {formatReviewCount(summary.ratingCount)}
        </Text>
      </View>
      <View style={styles.distribution}>
        {summary.distribution.map((row) => (
          <DistributionRow key={row.stars} {...row} totalCount={summary.ratingCount} />
        ))}
      </View>
    </View>
  );
}

function DistributionRow({ stars, reviewCount, totalCount }: StarCount & { totalCount: number }) {
  const styles = useStyles();
  const label = t('reviews.distributionRow', {
    stars: t('reviews.stars', { count: stars }),
    reviews: formatReviewCount(reviewCount),
  });
  return (
    <View accessible role="img" aria-label={label} style={styles.row}>
      <Text variant="caption" color="foregroundMuted" style={styles.rowLabel}>
        {stars}
      </Text>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${(100 * reviewCount) / totalCount}%` }]} />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.page },
  average: { gap: spacing.xs },
  averageText: { fontSize: 44, lineHeight: 50 },
  distribution: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  rowLabel: { fontVariant: ['tabular-nums'] },
  track: { flex: 1, height: 5, borderRadius: radii.pill, backgroundColor: colors.surfaceRaised },
  bar: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.warning },
}));
