import { StyleSheet, View } from 'react-native';

import { LineSkeleton } from '@/components/account/skeletons/LineSkeleton';
import { spacing } from '@/theme';

export function ReviewItemsSkeleton({ reviewCount }: { reviewCount: number }) {
  return (
    <View style={styles.list}>
      {Array.from({ length: reviewCount }, (_, index) => (
        <View key={index} style={styles.review}>
          <View style={styles.header}>
            <LineSkeleton variant="caption" width={80} />
            <LineSkeleton variant="caption" width={96} />
          </View>
          <View>
            <LineSkeleton />
            <LineSkeleton width="75%" />
          </View>
          <LineSkeleton variant="caption" width="55%" />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.xxl },
  review: { gap: spacing.sm },
  header: { flexDirection: 'row', justifyContent: 'space-between' },
});
