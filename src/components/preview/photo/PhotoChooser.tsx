import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import { useState } from 'react';

import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { useCameraAccess } from '@/hooks/common/useCameraAccess';
import { useServices } from '@/hooks/common/useServices';
import { t } from '@/i18n';
import type { Photo } from '@/services/photos';

import { CameraDenied } from '../CameraDenied';
import { PreviewMessage } from '../PreviewMessage';

interface PhotoChooserProps {
  isArUnsupported: boolean;
  onChoose(photo: Photo): void;
  /** Returns to the current photo, if there is one. */
  onCancel?(): void;
  onShowSampleRooms(): void;
}

export function PhotoChooser({
  isArUnsupported,
  onChoose,
  onCancel,
  onShowSampleRooms,
}: PhotoChooserProps) {
  const { photoPicker } = useServices();
  const { status, requestPermission, openSettings } = useCameraAccess();
  const [loadStatus, setLoadStatus] = useState<'idle' | 'loading' | 'failed'>('idle');

  async function loadPhoto(getPhoto: () => Promise<Photo | null | undefined>) {
    setLoadStatus('loading');
    try {
      const photo = await getPhoto();
      setLoadStatus('idle');
      if (photo) onChoose(photo);
    } catch {
      setLoadStatus('failed');
    }
  }

  const takePhoto = async () =>
    (await requestPermission()) === 'granted' ? photoPicker.takePhoto() : null;
  const pickPhoto = async () => (await photoPicker.pickPhotos(1))[0];

  const sharedControls = (
    <>
      <Button
        label={t('preview.photo.choose')}
        icon={ImageIcon}
        variant="secondary"
        disabled={loadStatus === 'loading'}
        onPress={() => loadPhoto(pickPhoto)}
      />
      {loadStatus === 'failed' && <Notice tone="error" message={t('preview.photo.failed')} />}
      {onCancel && <Button label={t('preview.photo.keep')} variant="ghost" onPress={onCancel} />}
    </>
  );

  if (status === 'denied') {
    return (
      <CameraDenied onOpenSettings={openSettings}>
        {sharedControls}
        <Button label={t('preview.useSampleRooms')} variant="ghost" onPress={onShowSampleRooms} />
      </CameraDenied>
    );
  }

  return (
    <PreviewMessage
      icon={ImageIcon}
      title={t('preview.photo.title')}
      message={t(isArUnsupported ? 'preview.photo.fallbackMessage' : 'preview.photo.message')}
    >
      <Button
        label={t('preview.photo.take')}
        icon={Camera}
        variant="tonal"
        disabled={loadStatus === 'loading'}
        onPress={() => loadPhoto(takePhoto)}
      />
      {sharedControls}
    </PreviewMessage>
  );
}
