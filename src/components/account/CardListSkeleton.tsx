import { StyleSheet } from 'react-native';

import { Screen } from '@/components/common/Screen';
import { Skeleton } from '@/components/common/Skeleton';
import { SkeletonGroup } from '@/components/common/SkeletonGroup';
import { StackHeader } from '@/components/common/StackHeader';
import { radii, spacing } from '@/theme';

interface CardListSkeletonProps {
  title: string;
  /** The height of each card or field of the finished page. */
  heights: number[];
}

export function CardListSkeleton({ title, heights }: CardListSkeletonProps) {
  return (
    <Screen header={<StackHeader title={title} />}>
      <SkeletonGroup style={styles.list}>
        {heights.map((height, index) => (
          <Skeleton key={index} height={height} radius={radii.lg} />
        ))}
      </SkeletonGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.lg } });
