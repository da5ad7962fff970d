import CloudOff from 'lucide-react-native/icons/cloud-off';
import Sofa from 'lucide-react-native/icons/sofa';
import { useState } from 'react';

import { Button } from '@/components/common/Button';
import { t } from '@/i18n';
import { useListVariantScenesQuery } from '@/services/api/generatedApi';

import { PreviewMessage } from '../PreviewMessage';
import { PreviewSkeleton } from '../PreviewSkeleton';
import type { PreviewModeProps } from '../types';
import { SampleRoom } from './SampleRoom';

export function SampleRoomMode(props: PreviewModeProps) {
  // `data` keeps the previous size's rooms while the next load, so the picture cross-fades.
  const { data, currentData, error, isFetching, refetch } = useListVariantScenesQuery({
    variantId: props.variant.id,
  });
  const [sceneId, setSceneId] = useState<string | null>(null);
  const scene = data?.items.find(({ id }) => id === sceneId) ?? data?.items[0];

  // The best room depends on the size; staying in the first one shown lets sizes be compared.
  if (scene && sceneId === null) setSceneId(scene.id);

  if (error && !currentData) {
    return (
      <PreviewMessage
        icon={CloudOff}
        title={t('preview.rooms.errorTitle')}
        message={t('preview.imageError.message')}
      >
        <Button label={t('common.retry')} variant="tonal" loading={isFetching} onPress={refetch} />
      </PreviewMessage>
    );
  }
  if (!data) return <PreviewSkeleton />;
  if (!scene) {
    return (
      <PreviewMessage
        icon={Sofa}
        title={t('preview.rooms.emptyTitle')}
        message={t('preview.rooms.emptyMessage')}
      >
        <Button
          label={t('preview.usePhoto')}
          variant="tonal"
          onPress={() => props.onModeChange('photo')}
        />
      </PreviewMessage>
    );
  }
  return (
    <SampleRoom
      {...props}
      scene={scene}
      scenes={data.items}
      isStale={!currentData}
      onSceneChange={setSceneId}
    />
  );
}
