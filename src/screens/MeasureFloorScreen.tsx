import Ruler from 'lucide-react-native/icons/ruler';

import { Button } from '@/components/common/Button';
import { ArGate } from '@/components/preview/ar/ArGate';
import { FloorMeasuringSession } from '@/components/preview/ar/FloorMeasuringSession';
import { PreviewMessage } from '@/components/preview/PreviewMessage';
import { PreviewSurface } from '@/components/preview/PreviewSurface';
import { useGoBack } from '@/hooks/common/useGoBack';
import { useUnitSystem } from '@/hooks/common/useUnitSystem';
import { useArSupport } from '@/hooks/preview/useArSupport';
import { t } from '@/i18n';
import { floorMeasured } from '@/store/floorMeasurementSlice';
import { useAppDispatch } from '@/store/hooks';
import { formatLength, type Size } from '@/utils/sizes';

const AVERAGE_PACE_CM = 75;

export function MeasureFloorScreen() {
  const support = useArSupport();
  const unitSystem = useUnitSystem();
  const dispatch = useAppDispatch();
  const goBack = useGoBack();

  function completeMeasurement(floorSize: Size) {
    dispatch(floorMeasured(floorSize));
    goBack();
  }

  return (
    <PreviewSurface>
      {support.status === 'unsupported' ? (
        <PreviewMessage
          icon={Ruler}
          title={t('preview.measure.unsupportedTitle')}
          message={t('preview.measure.unsupportedMessage', {
            pace: formatLength(AVERAGE_PACE_CM, unitSystem),
          })}
        >
          <Button label={t('preview.measure.typeInstead')} onPress={goBack} />
        </PreviewMessage>
      ) : (
        <ArGate
          support={support}
          settingsVariant="primary"
          alternatives={
            <Button label={t('preview.measure.typeInstead')} variant="ghost" onPress={goBack} />
          }
        >
          {(ArView) => (
            <FloorMeasuringSession
              ArView={ArView}
              onComplete={completeMeasurement}
              onCancel={goBack}
            />
          )}
        </ArGate>
      )}
    </PreviewSurface>
  );
}
