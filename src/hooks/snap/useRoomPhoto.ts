import { useEffect, useRef, useState } from 'react';

import { useCameraAccess } from '@/hooks/common/useCameraAccess';
import { useExclusiveAction } from '@/hooks/common/useExclusiveAction';
import { useIsAppActive } from '@/hooks/common/useIsAppActive';
import { useServices } from '@/hooks/common/useServices';
import type { RoomPhoto } from '@/services/roomPhotos';

export type SnapFailure = 'photo' | 'camera';

type SnapStep =
  | { name: 'chooser'; failure?: SnapFailure }
  | { name: 'camera' }
  | { name: 'library' }
  | { name: 'loading' }
  | { name: 'photo'; photo: RoomPhoto };

function useIsLibraryDenied() {
  const { roomPhotos } = useServices();
  const isAppActive = useIsAppActive();
  const [isDenied, setIsDenied] = useState(false);

  useEffect(() => {
    if (isAppActive) void roomPhotos.isLibraryDenied().then(setIsDenied);
  }, [roomPhotos, isAppActive]);

  return [isDenied, setIsDenied] as const;
}

/** The steps from choosing a source to one photo in memory, released on replacement or unmount. */
export function useRoomPhoto() {
  const { roomPhotos } = useServices();
  const cameraPermission = useCameraAccess();
  const [isLibraryDenied, setIsLibraryDenied] = useIsLibraryDenied();
  const [step, setStep] = useState<SnapStep>({ name: 'chooser' });
  // Identifies the photo being awaited; null after a step change or unmount.
  const pendingPhotoRef = useRef<Promise<RoomPhoto> | null>(null);
  const photo = step.name === 'photo' ? step.photo : null;

  useEffect(() => () => photo?.release(), [photo]);
  useEffect(
    () => () => {
      pendingPhotoRef.current = null;
    },
    [],
  );

  function showChooser(failure?: SnapFailure) {
    pendingPhotoRef.current = null;
    setStep({ name: 'chooser', failure });
  }

  async function receivePhoto(pendingPhoto: Promise<RoomPhoto>, failure: SnapFailure) {
    pendingPhotoRef.current = pendingPhoto;
    // The error is dropped, because its message can name the photo.
    const loadedPhoto = await pendingPhoto.catch(() => null);
    if (pendingPhotoRef.current !== pendingPhoto) loadedPhoto?.release();
    else if (loadedPhoto) setStep({ name: 'photo', photo: loadedPhoto });
    else showChooser(failure);
  }

  const [loadLibraryPhoto] = useExclusiveAction((uri: string) => {
    setStep({ name: 'loading' });
    return receivePhoto(roomPhotos.loadPhoto(uri), 'photo');
  });

  const [openLibrary] = useExclusiveAction(async () => {
    const result = await roomPhotos.openLibrary();
    if (result.type === 'picked') await loadLibraryPhoto(result.uri);
    if (result.type === 'browsable') setStep({ name: 'library' });
    if (result.type === 'denied') setIsLibraryDenied(true);
  });

  async function openCamera() {
    if ((await cameraPermission.requestPermission()) === 'granted') setStep({ name: 'camera' });
  }

  return {
    step,
    isCameraDenied: cameraPermission.status === 'denied',
    isLibraryDenied,
    openSettings: cameraPermission.openSettings,
    openCamera,
    openLibrary,
    loadLibraryPhoto,
    receiveCameraPhoto: (pendingPhoto: Promise<RoomPhoto>) => receivePhoto(pendingPhoto, 'camera'),
    showChooser,
  };
}
