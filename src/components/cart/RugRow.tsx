import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RugImage } from '@/components/catalog/RugImage';
import { PressableScale } from '@/components/common/PressableScale';
import { Text } from '@/components/common/Text';
import { useOpenRug } from '@/hooks/catalog/useOpenRug';
import { useIsLargeText } from '@/hooks/common/useIsLargeText';
import { spacing } from '@/theme';
import type { RugSummary } from '@/utils/rugSummary';

import { RUG_ROW_GAP, useRugRowImageWidth } from './rugRowLayout';

interface RugRowProps extends PropsWithChildren {
  rug: RugSummary;
  variantId?: string;
  price?: string;
  /** Controls under the description. */
  actions?: ReactNode;
  isDimmed?: boolean;
}

/** A rug in the cart or the wishlist. Its picture and its description open Product. */
export function RugRow({ rug, variantId, price, actions, isDimmed, children }: RugRowProps) {
  const imageWidth = useRugRowImageWidth();
  const isLargeText = useIsLargeText();
  const openRug = useOpenRug();
  const openProduct = () => openRug(rug, variantId);

  return (
    <View style={styles.row}>
      <PressableScale aria-hidden tabIndex={-1} onPress={openProduct}>
        <RugImage rug={rug} style={[{ width: imageWidth }, isDimmed && styles.dimmedImage]} />
      </PressableScale>
      <View style={styles.details}>
        <PressableScale role="link" onPress={openProduct}>
          <View style={!isLargeText && styles.titleRow}>
            <Text variant="heading" style={!isLargeText && styles.name}>
              {rug.name}
            </Text>
            {price && <Text variant="bodyStrong">{price}</Text>}
          </View>
          {children}
        </PressableScale>
        <View style={styles.actions}>{actions}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: RUG_ROW_GAP },
  dimmedImage: { opacity: 0.45 },
  details: { flex: 1, alignSelf: 'stretch', justifyContent: 'space-between', gap: spacing.sm },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
