import { useState } from 'react';

import { useCameraAccess } from '@/hooks/common/useCameraAccess';
import { useServices } from '@/hooks/common/useServices';
import type { Photo } from '@/services/photos';

type PickerProblem = 'cameraDenied' | 'unreadable';

export function useReviewPhotoPicker(maxCount: number, onPick: (photos: Photo[]) => void) {
  const { photoPicker } = useServices();
  const { requestPermission, openSettings } = useCameraAccess();
  const [problem, setProblem] = useState<PickerProblem | null>(null);

  async function runPicker(getPhotos: () => Promise<Photo[]>) {
    setProblem(null);
    try {
      onPick(await getPhotos());
    } catch {
      setProblem('unreadable');
    }
  }

  async function takePhoto() {
    if ((await requestPermission()) !== 'granted') return setProblem('cameraDenied');
    await runPicker(async () => {
      const photo = await photoPicker.takePhoto();
      return photo ? [photo] : [];
    });
  }

  return {
    problem,
    takePhoto,
    choosePhotos: () => runPicker(() => photoPicker.pickPhotos(maxCount)),
    openSettings,
  };
}
