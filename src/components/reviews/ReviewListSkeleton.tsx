import { StyleSheet, View } from 'react-native';

import { PageSkeleton } from '@/components/account/skeletons/PageSkeleton';
import { Skeleton } from '@/components/common/Skeleton';
import { useCachedRatingSummary } from '@/hooks/reviews/useReviews';
import { t } from '@/i18n';
import { radii, sizes, spacing } from '@/theme';

import { CustomerPhotosSkeleton } from './CustomerPhotosSkeleton';
import { RatingSummarySkeleton } from './RatingSummarySkeleton';
import { ReviewItemsSkeleton } from './ReviewItemsSkeleton';

const CHIP_WIDTHS = [100, 72, 72];

export function ReviewListSkeleton({ rugId }: { rugId: string }) {
  const mayHavePhotos = useCachedRatingSummary(rugId)?.photoReviewCount !== 0;
  return (
    <PageSkeleton title={t('reviews.title')}>
      <View style={styles.header}>
        <RatingSummarySkeleton />
        {mayHavePhotos && <CustomerPhotosSkeleton />}
        <View>
          <Skeleton height={sizes.button} radius={radii.md} />
          <View style={styles.chips}>
            {CHIP_WIDTHS.map((width, index) => (
              <Skeleton key={index} width={width} height={sizes.chip} radius={radii.pill} />
            ))}
          </View>
        </View>
      </View>
      <ReviewItemsSkeleton reviewCount={4} />
    </PageSkeleton>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.page },
  chips: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.md, marginBottom: spacing.xs },
});
