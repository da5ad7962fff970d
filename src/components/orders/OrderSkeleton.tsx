import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/common/Divider';
import { Screen } from '@/components/common/Screen';
import { Skeleton } from '@/components/common/Skeleton';
import { SkeletonGroup } from '@/components/common/SkeletonGroup';
import { StackHeader } from '@/components/common/StackHeader';
import { t } from '@/i18n';
import { radii, spacing } from '@/theme';

import { MARKER_DIAMETER } from './TimelineRow';

const STEP_WIDTHS = ['30%', '45%', '60%', '35%'] as const;

export function OrderSkeleton() {
  return (
    <Screen header={<StackHeader title={t('orders.loadingTitle')} />}>
      <SkeletonGroup style={styles.page}>
        <View style={styles.header}>
          <Skeleton width="40%" height={14} />
          <Skeleton width="75%" height={34} />
        </View>
        {STEP_WIDTHS.map((width) => (
          <View key={width} style={styles.row}>
            <Skeleton width={MARKER_DIAMETER} height={MARKER_DIAMETER} radius={radii.pill} />
            <Skeleton width={width} height={18} />
          </View>
        ))}
        <Divider />
        <View style={styles.row}>
          <Skeleton width={56} height={70} radius={radii.md} />
          <View style={styles.lineDetails}>
            <Skeleton width="60%" height={20} />
            <Skeleton width="35%" height={14} />
          </View>
        </View>
      </SkeletonGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { gap: spacing.xl },
  header: { gap: spacing.sm },
  lineDetails: { flex: 1, gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
