import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/common/Skeleton';
import { radii, spacing } from '@/theme';

export const CUSTOMER_PHOTO_SIZE = 104;
const PHOTO_COUNT = 4;

export function CustomerPhotosSkeleton() {
  return (
    <View style={styles.row}>
      {Array.from({ length: PHOTO_COUNT }, (_, index) => (
        <Skeleton
          key={index}
          width={CUSTOMER_PHOTO_SIZE}
          height={CUSTOMER_PHOTO_SIZE}
          radius={radii.md}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm, marginRight: -spacing.page, overflow: 'hidden' },
});
