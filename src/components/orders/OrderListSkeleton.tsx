import { StyleSheet, View } from 'react-native';

import { TILE_ASPECT_RATIO } from '@/components/catalog/RugImage';
import { Card } from '@/components/common/Card';
import { Skeleton } from '@/components/common/Skeleton';
import { SkeletonGroup } from '@/components/common/SkeletonGroup';
import { radii, spacing } from '@/theme';

import { ORDER_CARD_IMAGE_WIDTH } from './OrderCard';

export function OrderListSkeleton({ cardCount }: { cardCount: number }) {
  return (
    <SkeletonGroup>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index} style={styles.card}>
          <Skeleton width={ORDER_CARD_IMAGE_WIDTH} radius={radii.md} style={styles.image} />
          <View style={styles.details}>
            <Skeleton width="30%" height={12} />
            <Skeleton width="70%" height={20} />
            <Skeleton width="55%" height={12} />
            <Skeleton width="45%" height={12} />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.md,
    padding: spacing.md,
  },
  image: { aspectRatio: TILE_ASPECT_RATIO },
  details: { flex: 1, gap: spacing.sm },
});
