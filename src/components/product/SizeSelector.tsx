import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { LinkButton } from '@/components/common/LinkButton';
import { Text } from '@/components/common/Text';
import { useUnitSystem } from '@/hooks/common/useUnitSystem';
import { t } from '@/i18n';
import { spacing } from '@/theme';
import { formatSize } from '@/utils/sizes';
import { preventLineBreaks } from '@/utils/text';

import { Availability } from './Availability';
import { SizeGuideSheet } from './SizeGuideSheet';
import { SizeOptions } from './SizeOptions';
import type { VariantSelection } from './types';

export function SizeSelector(selection: VariantSelection) {
  const { rug, variant } = selection;
  const [isGuideOpen, setIsGuideOpen] = useState(false);
  // The options use the shopper's units, so this line gives the other system.
  const otherUnitSystem = useUnitSystem() === 'metric' ? 'imperial' : 'metric';

  return (
    <View>
      <View style={styles.header}>
        <Text color="foregroundMuted" style={styles.label}>
          <Text variant="bodyStrong">{t('product.size')}</Text>
          {` · ${preventLineBreaks(formatSize(variant, otherUnitSystem, rug.shape))}`}
        </Text>
        <LinkButton label={t('product.sizeGuide.title')} onPress={() => setIsGuideOpen(true)} />
      </View>
      <SizeOptions {...selection} />
      <Availability variant={variant} />
      <SizeGuideSheet {...selection} visible={isGuideOpen} onClose={() => setIsGuideOpen(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    marginTop: -spacing.sm,
  },
  label: { flexGrow: 1, flexShrink: 1 },
});
