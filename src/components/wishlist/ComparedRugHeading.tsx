import { StyleSheet } from 'react-native';

import { RugImage } from '@/components/catalog/RugImage';
import { PressableScale } from '@/components/common/PressableScale';
import { Text } from '@/components/common/Text';
import { useOpenRug } from '@/hooks/catalog/useOpenRug';
import { useUnitSystem } from '@/hooks/common/useUnitSystem';
import { t } from '@/i18n';
import { spacing } from '@/theme';
import { isSameSize } from '@/utils/comparison';
import { formatCents } from '@/utils/money';
import { formatSize, type Size } from '@/utils/sizes';

import type { ComparedRug } from './ComparisonFacts';

export function ComparedRugHeading({ rug, variant, size }: ComparedRug & { size: Size }) {
  const openRug = useOpenRug();
  const variantSize = formatSize(variant, useUnitSystem(), rug.shape);
  const isExactSize = isSameSize(variant, size);

  return (
    <PressableScale role="link" onPress={() => openRug(rug, variant.id)} style={styles.heading}>
      <RugImage rug={rug} style={styles.image} />
      <Text variant="heading" style={styles.name}>
        {rug.name}
      </Text>
      <Text variant="price">{formatCents(variant.priceCents)}</Text>
      <Text variant="caption" color={isExactSize ? 'foregroundMuted' : 'warning'}>
        {isExactSize ? variantSize : t('wishlist.compare.closestSize', { size: variantSize })}
      </Text>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  heading: { flexGrow: 1 },
  image: { marginBottom: spacing.sm },
  // Keeps the prices level when one name wraps.
  name: { flexGrow: 1 },
});
