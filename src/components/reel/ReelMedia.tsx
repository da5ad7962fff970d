import { useState } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import type { ReelItem } from '@/services/api/generatedApi';

import { ReelClip } from './ReelClip';
import { ReelPicture } from './ReelPicture';

interface ReelMediaProps {
  item: ReelItem;
  placeholder: string;
  isActive: boolean;
  isPlaying: boolean;
  isMuted: boolean;
  /** Follows this item's position while it is active. */
  activeProgress: SharedValue<number>;
  onError: () => void;
}

/** An item's clip, covered by its picture until the first frame is on screen. */
export function ReelMedia({
  item,
  placeholder,
  isActive,
  isPlaying,
  isMuted,
  activeProgress,
  onError,
}: ReelMediaProps) {
  const [visibleClipUrl, setVisibleClipUrl] = useState<string>();
  const progress = isActive ? activeProgress : undefined;
  const { videoUrl } = item;

  return (
    <>
      {videoUrl && (
        <ReelClip
          key={videoUrl}
          url={videoUrl}
          isPlaying={isActive && isPlaying}
          isMuted={isMuted}
          progress={progress}
          onFirstFrame={() => setVisibleClipUrl(videoUrl)}
          onError={onError}
        />
      )}
      <ReelPicture
        url={item.pictureUrl}
        placeholder={placeholder}
        isPlaying={isActive && isPlaying}
        isHidden={visibleClipUrl === videoUrl}
        progress={progress}
        // A clip plays without its picture, and reports its own failure.
        onError={videoUrl ? undefined : onError}
      />
    </>
  );
}
