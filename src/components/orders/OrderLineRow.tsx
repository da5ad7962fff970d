import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { RugImage } from '@/components/catalog/RugImage';
import { PressableScale } from '@/components/common/PressableScale';
import { Text } from '@/components/common/Text';
import { useIsLargeText } from '@/hooks/common/useIsLargeText';
import { useUnitSystem } from '@/hooks/common/useUnitSystem';
import { t } from '@/i18n';
import type { OrderItem } from '@/services/api/generatedApi';
import { spacing } from '@/theme';
import { formatCents } from '@/utils/money';
import { formatSize } from '@/utils/sizes';

export function OrderLineRow({ line }: { line: OrderItem }) {
  const navigation = useNavigation();
  const size = formatSize(line, useUnitSystem(), line.shape);
  const isLargeText = useIsLargeText();
  const { rugId, variantId, qty } = line;
  const price = <Text variant="bodyStrong">{formatCents(line.unitPriceCents * qty)}</Text>;

  return (
    <PressableScale
      role="link"
      onPress={() => navigation.navigate('Product', { rugId, variantId })}
      style={styles.row}
    >
      <RugImage rug={line} style={styles.image} />
      <View style={styles.details}>
        <Text variant="heading">{line.rugName}</Text>
        <Text variant="caption" color="foregroundMuted">
          {t('orders.lineSummary', { size, qty })}
        </Text>
        {isLargeText && price}
      </View>
      {!isLargeText && price}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  image: { width: 56 },
  details: { flex: 1 },
});
