import { useState } from 'react';

import type { Photo } from '@/services/photos';

import type { PreviewModeProps } from '../types';
import { PhotoChooser } from './PhotoChooser';
import { PhotoEditor } from './PhotoEditor';

interface PhotoModeProps extends PreviewModeProps {
  isActive: boolean;
  isArUnsupported: boolean;
}

/** Stays mounted while another mode is active, so that the photo and its adjustments are kept. */
export function PhotoMode({ isActive, isArUnsupported, ...modeProps }: PhotoModeProps) {
  const [photo, setPhoto] = useState<Photo | null>(null);
  const [isChoosing, setIsChoosing] = useState(true);

  function showPhoto(chosenPhoto: Photo) {
    setPhoto(chosenPhoto);
    setIsChoosing(false);
  }

  return (
    <>
      {isActive && isChoosing && (
        <PhotoChooser
          isArUnsupported={isArUnsupported}
          onChoose={showPhoto}
          onCancel={photo ? () => setIsChoosing(false) : undefined}
          onShowSampleRooms={() => modeProps.onModeChange('rooms')}
        />
      )}
      {photo && (
        <PhotoEditor
          key={photo.uri}
          {...modeProps}
          photo={photo}
          isVisible={isActive && !isChoosing}
          onReplacePhoto={() => setIsChoosing(true)}
        />
      )}
    </>
  );
}
