import { StyleSheet, View, type ViewProps } from 'react-native';

import { Skeleton } from '@/components/common/Skeleton';
import { SkeletonGroup } from '@/components/common/SkeletonGroup';
import { radii, spacing } from '@/theme';

interface ReviewsSkeletonProps extends Pick<ViewProps, 'style'> {
  reviewCount: number;
  hasSummary?: boolean;
}

export function ReviewsSkeleton({ reviewCount, hasSummary, style }: ReviewsSkeletonProps) {
  return (
    <SkeletonGroup style={[styles.group, style]}>
      {hasSummary && <Skeleton height={90} radius={radii.md} />}
      {Array.from({ length: reviewCount }, (_, index) => (
        <View key={index} style={styles.review}>
          <Skeleton width={80} height={14} />
          <Skeleton height={14} />
          <Skeleton width="75%" height={14} />
          <Skeleton width="45%" height={12} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.xxl },
  review: { gap: spacing.md },
});
