import { StyleSheet, View } from 'react-native';

import { LineSkeleton } from '@/components/account/skeletons/LineSkeleton';
import { Skeleton } from '@/components/common/Skeleton';
import { spacing } from '@/theme';
import { STAR_VALUES } from '@/utils/reviewForm';

export function RatingSummarySkeleton() {
  return (
    <View style={styles.summary}>
      <View style={styles.average}>
        <Skeleton width={64} height={46} />
        <LineSkeleton variant="caption" width={78} />
        <LineSkeleton variant="caption" width={60} />
      </View>
      <View style={styles.distribution}>
        {STAR_VALUES.map((stars) => (
          <Skeleton key={stars} height={5} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', gap: spacing.page },
  average: { gap: spacing.xs },
  distribution: { flex: 1, justifyContent: 'space-around' },
});
