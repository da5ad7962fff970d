import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/common/Skeleton';
import { radii, sizes, spacing } from '@/theme';

import { RUG_ROW_IMAGE_WIDTH } from './RugRow';

export function RugRowSkeleton() {
  return (
    <View style={styles.row}>
      <Skeleton width={RUG_ROW_IMAGE_WIDTH} radius={radii.md} style={styles.image} />
      <View style={styles.details}>
        <Skeleton width="70%" height={20} />
        <Skeleton width="40%" height={14} />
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
  row: { flexDirection: 'row', gap: spacing.md },
  image: { aspectRatio: 4 / 5 },
  details: { flex: 1, gap: spacing.sm },
  action: { marginTop: 'auto' },
});
