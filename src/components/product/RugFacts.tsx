import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Disclosure } from '@/components/common/Disclosure';
import { Divider } from '@/components/common/Divider';
import { Illustration } from '@/components/common/Illustration';
import { SectionHeading } from '@/components/common/SectionHeading';
import { Text } from '@/components/common/Text';
import { useShop } from '@/hooks/catalog/useShop';
import { useIsLargeText } from '@/hooks/common/useIsLargeText';
import { t } from '@/i18n';
import type { RugDetail, Variant } from '@/services/api/generatedApi';
import { spacing } from '@/theme';
import { formatCount } from '@/utils/numbers';
import { estimateKnotCount } from '@/utils/rugFacts';
import { formatMaterials } from '@/utils/rugLabels';

/** Lists the facts that are known; an imported rug can lack its origin or knot density. */
function listFacts({ materials, knotsPerSqIn, origin, shape }: RugDetail, variant: Variant) {
  const density =
    knotsPerSqIn && t('product.facts.knotDensityValue', { knotCount: formatCount(knotsPerSqIn) });
  const knotCount =
    knotsPerSqIn &&
    t('product.facts.knotCountValue', {
      knotCount: formatCount(estimateKnotCount(variant, shape, knotsPerSqIn)),
    });
  return [
    { label: t('product.facts.material'), value: formatMaterials(materials) },
    { label: t('product.facts.knotDensity'), value: density },
    { label: t('product.facts.origin'), value: origin },
    { label: t('product.facts.knotCount'), value: knotCount },
  ].filter(({ value }) => value);
}

export function RugFacts({ rug, variant }: { rug: RugDetail; variant: Variant }) {
  const shop = useShop().data;
  const isLargeText = useIsLargeText();
  const notes = [
    { title: t('product.facts.careNotes'), text: rug.careNotes },
    { title: t('product.facts.shipping'), text: shop?.shippingPolicy },
    { title: t('product.facts.returns'), text: shop?.returnsPolicy },
  ];

  return (
    <View>
      <SectionHeading title={t('product.facts.title')} />
      <Card style={styles.card}>
        <View style={styles.facts}>
          {listFacts(rug, variant).map(({ label, value }) => (
            <View key={label} accessible style={isLargeText ? styles.wideFact : styles.fact}>
              <Text variant="overline" color="foregroundMuted">
                {label}
              </Text>
              <Text variant="bodyStrong">{value}</Text>
            </View>
          ))}
        </View>
        <Divider />
        <View style={styles.story}>
          <Illustration name="loom" width={76} />
          <Text variant="caption" color="foregroundMuted" style={styles.storyText}>
            {t('product.facts.story')}
          </Text>
        </View>
      </Card>
      {notes.map(({ title, text }) =>
        text ? <Disclosure key={title} title={title} text={text} /> : null,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, marginVertical: spacing.xs },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.lg,
  },
  fact: { width: '48%' },
  wideFact: { width: '100%' },
  story: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  storyText: { flex: 1 },
});
