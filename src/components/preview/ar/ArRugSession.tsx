import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import Ruler from 'lucide-react-native/icons/ruler';
import { useImperativeHandle, useState, type ComponentType } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import { useImageFailure } from '@/hooks/common/useImageFailure';
import { useUnitSystem } from '@/hooks/common/useUnitSystem';
import { useArSession } from '@/hooks/preview/useArSession';
import { useFloorSegment } from '@/hooks/preview/useFloorSegment';
import type { CaptureSource } from '@/hooks/preview/usePreviewCapture';
import { useRugPlacement } from '@/hooks/preview/useRugPlacement';
import { t } from '@/i18n';
import type { ArViewHandle, ArViewProps } from '@/services/ar';
import { CM_PER_METER } from '@/utils/geometry/worldSpace';
import { formatSize } from '@/utils/sizes';

import { ImageErrorCard } from '../ImageErrorCard';
import { layoutStyles } from '../layout';
import { PreviewOverlay } from '../PreviewOverlay';
import type { PreviewModeProps } from '../types';
import { AimButton } from './AimButton';
import { FloorTarget } from './FloorTarget';
import { FloorTimeoutCard } from './FloorTimeoutCard';
import { GapResultCard } from './GapResultCard';
import { PlacedRugControls } from './PlacedRugControls';

type ArRugSessionProps = PreviewModeProps & { ArView: ComponentType<ArViewProps> };

export function ArRugSession({
  ArView,
  rug,
  variant,
  captureRef,
  onModeChange,
}: ArRugSessionProps) {
  const unitSystem = useUnitSystem();
  const { viewRef, viewHandlers, ...session } = useArSession();
  const { placement, placeRug, moveRug, rotateRug, removeRug } = useRugPlacement();
  const segment = useFloorSegment();
  const texture = useImageFailure(rug.textureUrl);
  const [isMeasuring, setIsMeasuring] = useState(false);

  const isRugVisible = placement !== null && !texture.hasFailed;
  const isAiming =
    session.hasFoundFloor && (isMeasuring ? segment.distanceCm === null : !placement);
  const handleFloorHit = isMeasuring ? segment.addPoint : placeRug;

  useImperativeHandle<CaptureSource | null, ArViewHandle | null>(
    captureRef,
    () => (isRugVisible ? viewRef.current : null),
    [isRugVisible, viewRef],
  );

  function toggleMeasuring() {
    segment.clearPoints();
    setIsMeasuring(!isMeasuring);
  }

  function getHint() {
    if (session.hint) return t(`preview.ar.hints.${session.hint}`);
    return isAiming ? t(`preview.ar.hints.${isMeasuring ? segment.hint : 'place'}`) : null;
  }

  function renderControls() {
    if (session.hasTimedOut) {
      return (
        <FloorTimeoutCard
          actionLabel={t('preview.usePhoto')}
          onActionPress={() => onModeChange('photo')}
        />
      );
    }
    if (isAiming) {
      return (
        <AimButton
          label={t(isMeasuring ? 'preview.measure.markPoint' : 'preview.ar.place')}
          onPress={() => session.pickFloorPoint(handleFloorHit)}
        />
      );
    }
    if (segment.distanceCm !== null) {
      return (
        <GapResultCard
          gapCm={segment.distanceCm}
          rugSize={variant}
          onMeasureAgain={segment.clearPoints}
        />
      );
    }
    if (texture.hasFailed) return <ImageErrorCard onRetry={texture.clearFailure} />;
    return placement && <PlacedRugControls onRotate={rotateRug} onPlaceAgain={removeRug} />;
  }

  const rugBody = {
    textureUrl: rug.textureUrl,
    widthMeters: variant.widthCm / CM_PER_METER,
    lengthMeters: variant.lengthCm / CM_PER_METER,
  };

  return (
    <View style={layoutStyles.fill}>
      <View style={layoutStyles.fullBleed}>
        <ArView
          ref={viewRef}
          {...viewHandlers}
          rug={isRugVisible ? { ...rugBody, ...placement } : null}
          measurementPoints={segment.points}
          onRugDragEnd={moveRug}
          onRugRotate={rotateRug}
          onTextureError={texture.reportFailure}
        />
        {isAiming && (
          <FloorTarget onTap={(point) => session.pickFloorPoint(handleFloorHit, point)} />
        )}
      </View>
      <PreviewOverlay
        badge={{
          icon: Lock,
          label: t('preview.trueSize', { size: formatSize(variant, unitSystem, rug.shape) }),
        }}
        hint={getHint()}
        action={
          <IconButton
            icon={isMeasuring ? Check : Ruler}
            label={t(isMeasuring ? 'preview.measure.stop' : 'preview.measure.title')}
            variant="glass"
            disabled={!session.hasFoundFloor}
            onPress={toggleMeasuring}
          />
        }
      >
        {renderControls()}
      </PreviewOverlay>
    </View>
  );
}
