import { Button } from '@/components/common/Button';
import type { ArSupport } from '@/hooks/preview/useArSupport';
import { t } from '@/i18n';
import { arGuideCompleted, selectIsArGuideCompleted } from '@/store/arGuideSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import type { PreviewModeProps } from '../types';
import { ArGate } from './ArGate';
import { ArGuide } from './ArGuide';
import { ArRugSession } from './ArRugSession';

export function ArMode({ support, ...modeProps }: PreviewModeProps & { support: ArSupport }) {
  const dispatch = useAppDispatch();
  const isGuideCompleted = useAppSelector(selectIsArGuideCompleted);

  return (
    <ArGate
      support={support}
      introduction={!isGuideCompleted && <ArGuide onStart={() => dispatch(arGuideCompleted())} />}
      alternatives={
        <>
          <Button
            label={t('preview.useSampleRooms')}
            variant="ghost"
            onPress={() => modeProps.onModeChange('rooms')}
          />
          <Button
            label={t('preview.usePhoto')}
            variant="ghost"
            onPress={() => modeProps.onModeChange('photo')}
          />
        </>
      }
    >
      {(ArView) => <ArRugSession ArView={ArView} {...modeProps} />}
    </ArGate>
  );
}
