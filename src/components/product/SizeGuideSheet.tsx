import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/common/Notice';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { useAnnouncement } from '@/hooks/common/useAnnouncement';
import { useUnitSystem } from '@/hooks/common/useUnitSystem';
import { t } from '@/i18n';
import { spacing } from '@/theme';
import { formatCents } from '@/utils/money';
import { findBetterSize, getArrangement, getFitVerdict, type Furniture } from '@/utils/sizeGuide';
import { formatSize } from '@/utils/sizes';
import { preventLineBreaks } from '@/utils/text';

import { FloorPlanDrawing } from './FloorPlanDrawing';
import { SizeOptions } from './SizeOptions';
import type { VariantSelection } from './types';

const FURNITURE_OPTIONS = (['sofa', 'bed', 'table'] as const).map((value) => ({
  value,
  label: t(`product.sizeGuide.furniture.${value}`),
}));
const VERDICT_TONES = { good: 'success', snug: 'info', small: 'warning' } as const;

interface SizeGuideSheetProps extends VariantSelection {
  visible: boolean;
  onClose: () => void;
}

export function SizeGuideSheet({ visible, onClose, ...selection }: SizeGuideSheetProps) {
  return (
    <Sheet visible={visible} title={t('product.sizeGuide.title')} onClose={onClose}>
      <SizeGuide {...selection} />
    </Sheet>
  );
}

function SizeGuide(selection: VariantSelection) {
  const { rug, variant, onVariantChange } = selection;
  const unitSystem = useUnitSystem();
  const [furniture, setFurniture] = useState<Furniture>(rug.shape === 'runner' ? 'bed' : 'sofa');
  const arrangement = getArrangement(furniture, rug.shape);
  const verdict = getFitVerdict(variant, arrangement);
  const betterVariant = findBetterSize(rug.variants, variant, arrangement);
  const verdictTitle = t(`product.sizeGuide.verdict.${verdict}`);
  const reference = t(`product.sizeGuide.reference.${arrangement}`);
  const adviceTopic = arrangement === 'roundTable' ? 'table' : arrangement;
  const advice = [t(`product.sizeGuide.advice.${adviceTopic}.${verdict}`)];
  if (verdict !== 'good' && !betterVariant) advice.push(t('product.sizeGuide.noBetterSize'));
  useAnnouncement(verdictTitle);

  return (
    <>
      <SegmentedControl
        label={t('product.sizeGuide.furnitureLabel')}
        options={FURNITURE_OPTIONS}
        value={furniture}
        onChange={setFurniture}
      />
      <View style={styles.plan}>
        <FloorPlanDrawing
          rug={rug}
          size={variant}
          arrangement={arrangement}
          label={t('product.sizeGuide.plan', {
            size: formatSize(variant, unitSystem, rug.shape),
            furniture: reference,
          })}
        />
        <Text variant="caption" color="foregroundMuted" align="center">
          {t('product.sizeGuide.toScale', { furniture: reference })}
        </Text>
      </View>
      <SizeOptions {...selection} />
      <View style={styles.verdict}>
        <Notice
          tone={VERDICT_TONES[verdict]}
          title={verdictTitle}
          message={advice.join(' ')}
          actionLabel={
            betterVariant &&
            t('product.sizeGuide.chooseBetter', {
              size: preventLineBreaks(formatSize(betterVariant, unitSystem, rug.shape)),
              price: formatCents(betterVariant.priceCents),
            })
          }
          onActionPress={betterVariant && (() => onVariantChange(betterVariant.id))}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  plan: { gap: spacing.sm },
  // The height of the longest verdict, so that the sheet does not jump between sizes.
  verdict: { minHeight: 126 },
});
