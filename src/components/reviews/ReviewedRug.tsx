import { StyleSheet, View } from 'react-native';

import { RugImage } from '@/components/catalog/RugImage';
import { Text } from '@/components/common/Text';
import { useIsLargeText } from '@/hooks/common/useIsLargeText';
import { useUnitSystem } from '@/hooks/common/useUnitSystem';
import type { ReviewableLine } from '@/services/api/generatedApi';
import { spacing } from '@/theme';
import { formatSize } from '@/utils/sizes';

export function ReviewedRug({ line }: { line: ReviewableLine }) {
  const isLargeText = useIsLargeText();
  const size = formatSize(line, useUnitSystem(), line.shape);
  return (
    <View style={styles.row}>
      <RugImage rug={line} style={styles.image} />
      <View style={styles.details}>
        <Text role="heading" variant={isLargeText ? 'heading' : 'title'}>
          {line.rugName}
        </Text>
        <Text color="foregroundMuted">{size}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  image: { width: 64 },
  details: { flex: 1 },
});
