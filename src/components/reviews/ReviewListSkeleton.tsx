import { StyleSheet, View } from 'react-native';

import { PageSkeleton } from '@/components/account/skeletons/PageSkeleton';
import { Skeleton } from '@/components/common/Skeleton';
import { t } from '@/i18n';
import { radii, sizes, spacing } from '@/theme';

import { RatingSummarySkeleton } from './RatingSummarySkeleton';
import { ReviewItemsSkeleton } from './ReviewItemsSkeleton';

const CHIP_WIDTHS = [100, 72, 72];

export function ReviewListSkeleton() {
  return (
    <PageSkeleton title={t('reviews.title')}>
      <RatingSummarySkeleton />
      <Skeleton height={sizes.button} radius={radii.md} />
      <View style={styles.chips}>
        {CHIP_WIDTHS.map((width, index) => (
          <Skeleton key={index} width={width} height={sizes.chip} radius={radii.pill} />
        ))}
      </View>
      <ReviewItemsSkeleton reviewCount={4} />
    </PageSkeleton>
  );
}

const styles = StyleSheet.create({ chips: { flexDirection: 'row', gap: spacing.sm } });
