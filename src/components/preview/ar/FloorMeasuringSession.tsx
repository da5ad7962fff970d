import Ruler from 'lucide-react-native/icons/ruler';
import { useState, type ComponentType } from 'react';
import { View } from 'react-native';

import { useScreenInsets } from '@/hooks/common/useScreenInsets';
import { useUnitSystem } from '@/hooks/common/useUnitSystem';
import { useArSession } from '@/hooks/preview/useArSession';
import { useFloorSegment } from '@/hooks/preview/useFloorSegment';
import { t } from '@/i18n';
import type { ArViewProps } from '@/services/ar';
import { formatLength, type Size } from '@/utils/sizes';

import { layoutStyles } from '../layout';
import { OverlayCard } from '../OverlayCard';
import { OverlayCardButton } from '../OverlayCardButton';
import { PreviewOverlay } from '../PreviewOverlay';
import { AimButton } from './AimButton';
import { FloorTarget } from './FloorTarget';
import { FloorTimeoutCard } from './FloorTimeoutCard';

interface FloorMeasuringSessionProps {
  ArView: ComponentType<ArViewProps>;
  onComplete(floorSize: Size): void;
  onCancel(): void;
}

/** Measures the floor's width and then its length, with two points each. */
export function FloorMeasuringSession({
  ArView,
  onComplete,
  onCancel,
}: FloorMeasuringSessionProps) {
  const unitSystem = useUnitSystem();
  const insets = useScreenInsets();
  const { viewRef, viewHandlers, ...session } = useArSession();
  const { points, distanceCm, hint: segmentHint, addPoint, clearPoints } = useFloorSegment();
  const [widthCm, setWidthCm] = useState<number | null>(null);

  const side = widthCm === null ? 'width' : 'length';
  const isAiming = session.hasFoundFloor && distanceCm === null;
  const hint = session.hint ?? (isAiming ? segmentHint : null);

  function acceptDistance(acceptedCm: number) {
    if (widthCm !== null) return onComplete({ widthCm, lengthCm: acceptedCm });
    setWidthCm(acceptedCm);
    clearPoints();
  }

  return (
    <View style={layoutStyles.fill}>
      <ArView ref={viewRef} {...viewHandlers} rug={null} measurementPoints={points} />
      {isAiming && <FloorTarget onTap={(point) => session.pickFloorPoint(addPoint, point)} />}
      <PreviewOverlay
        badge={{ icon: Ruler, label: t(`preview.measure.step.${side}`) }}
        hint={hint && t(`preview.ar.hints.${hint}`)}
      >
        {session.hasTimedOut && (
          <FloorTimeoutCard
            actionLabel={t('preview.measure.typeInstead')}
            onActionPress={onCancel}
          />
        )}
        {isAiming && (
          <AimButton
            label={t('preview.measure.markPoint')}
            onPress={() => session.pickFloorPoint(addPoint)}
          />
        )}
        {distanceCm !== null && (
          <OverlayCard isMeasurement title={formatLength(distanceCm, unitSystem)}>
            <OverlayCardButton label={t('preview.measure.again')} onPress={clearPoints} />
            <OverlayCardButton
              label={t(`preview.measure.accept.${side}`)}
              variant="primary"
              onPress={() => acceptDistance(Math.round(distanceCm))}
            />
          </OverlayCard>
        )}
        <View style={{ height: insets.bottom }} />
      </PreviewOverlay>
    </View>
  );
}
