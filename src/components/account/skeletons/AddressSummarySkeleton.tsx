import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { LineSkeleton } from './LineSkeleton';

export function AddressSummarySkeleton() {
  return (
    <View style={styles.summary}>
      <LineSkeleton variant="heading" width="50%" />
      <View>
        <LineSkeleton width="65%" />
        <LineSkeleton width="55%" />
        <LineSkeleton width="35%" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ summary: { gap: spacing.xs } });
