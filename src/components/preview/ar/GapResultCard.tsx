import { useUnitSystem } from '@/hooks/common/useUnitSystem';
import { t } from '@/i18n';
import { compareGapWithRug, type GapVerdict } from '@/utils/floorGap';
import { formatLength, type Size, type UnitSystem } from '@/utils/sizes';

import { OverlayCard } from '../OverlayCard';
import { OverlayCardButton } from '../OverlayCardButton';

function describeVerdict(verdict: GapVerdict, unitSystem: UnitSystem): string {
  switch (verdict.kind) {
    case 'fitsLength':
      return t('preview.measure.fitsLength', { spare: formatLength(verdict.spareCm, unitSystem) });
    case 'fitsWidth':
      return t('preview.measure.fitsWidth');
    case 'tooNarrow':
      return t('preview.measure.tooNarrow', {
        shortfall: formatLength(verdict.shortfallCm, unitSystem),
      });
  }
}

interface GapResultCardProps {
  gapCm: number;
  rugSize: Size;
  onMeasureAgain(): void;
}

export function GapResultCard({ gapCm, rugSize, onMeasureAgain }: GapResultCardProps) {
  const unitSystem = useUnitSystem();

  return (
    <OverlayCard
      isMeasurement
      title={formatLength(gapCm, unitSystem)}
      message={describeVerdict(compareGapWithRug(gapCm, rugSize), unitSystem)}
    >
      <OverlayCardButton label={t('preview.measure.again')} onPress={onMeasureAgain} />
    </OverlayCard>
  );
}
