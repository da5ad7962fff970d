import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/Divider';
import { sizes, spacing } from '@/theme';

import { AddressSummarySkeleton } from './AddressSummarySkeleton';
import { LineSkeleton } from './LineSkeleton';

export function AddressCardSkeleton() {
  return (
    <Card style={styles.card}>
      <AddressSummarySkeleton />
      <View>
        <Divider />
        <View style={styles.actions}>
          <LineSkeleton width={32} />
          <LineSkeleton width={56} />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingBottom: spacing.xxs },
  actions: {
    height: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
