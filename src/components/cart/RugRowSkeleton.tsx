import { StyleSheet, View } from 'react-native';

import { TILE_ASPECT_RATIO } from '@/components/catalog/RugImage';
import { Skeleton } from '@/components/common/Skeleton';
import { radii, sizes, spacing } from '@/theme';

import { RUG_ROW_GAP, useRugRowImageWidth } from './rugRowLayout';

export function RugRowSkeleton() {
  const imageWidth = useRugRowImageWidth();
  return (
    <View style={styles.row}>
      <Skeleton width={imageWidth} radius={radii.md} style={styles.image} />
      <View style={styles.details}>
        <Skeleton width="70%" height={18} />
        <Skeleton width="40%" height={12} />
        <Skeleton width="30%" height={12} />
        <Skeleton
          width={106}
          height={sizes.touchTarget}
          radius={radii.pill}
          style={styles.action}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: RUG_ROW_GAP },
  image: { alignSelf: 'flex-start', aspectRatio: TILE_ASPECT_RATIO },
  details: { flex: 1, gap: spacing.sm },
  action: { marginTop: 'auto' },
});
