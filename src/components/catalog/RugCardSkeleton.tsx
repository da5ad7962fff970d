import { StyleSheet, View, type ViewProps } from 'react-native';

import { Skeleton } from '@/components/common/Skeleton';
import { radii, spacing } from '@/theme';

import { TILE_ASPECT_RATIO } from './RugImage';

export function RugCardSkeleton({ style }: Pick<ViewProps, 'style'>) {
  return (
    <View style={[styles.card, style]}>
      <Skeleton radius={radii.md} style={styles.image} />
      <Skeleton width="75%" height={18} />
      <Skeleton width="55%" height={13} />
      <Skeleton width="40%" height={15} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  image: { aspectRatio: TILE_ASPECT_RATIO },
});
