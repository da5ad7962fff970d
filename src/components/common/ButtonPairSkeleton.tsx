import { StyleSheet, View } from 'react-native';

import { radii } from '@/theme';

import { PAIRED_BUTTON_GAP, PAIRED_BUTTON_HEIGHT } from './ButtonPair';
import { Skeleton } from './Skeleton';

export function ButtonPairSkeleton() {
  return (
    <View style={styles.row}>
      <Skeleton height={PAIRED_BUTTON_HEIGHT} radius={radii.md} style={styles.button} />
      <Skeleton height={PAIRED_BUTTON_HEIGHT} radius={radii.md} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: PAIRED_BUTTON_GAP },
  button: { flex: 1 },
});
