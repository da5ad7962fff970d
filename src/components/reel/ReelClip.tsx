import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView, type VideoPlayer } from 'expo-video';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Easing, withTiming, type SharedValue } from 'react-native-reanimated';

const PROGRESS_INTERVAL_MS = 250;
// Android's default of 20 s is too much memory for three players.
const FORWARD_BUFFER_SECONDS = 6;

interface ReelClipProps {
  url: string;
  isPlaying: boolean;
  isMuted: boolean;
  /** Receives the position in the clip, from 0 to 1. */
  progress?: SharedValue<number>;
  onFirstFrame: () => void;
  onError: () => void;
}

/** One looping player. It loads as soon as it mounts, so a neighboring page is ready to play. */
export function ReelClip({
  url,
  isPlaying,
  isMuted,
  progress,
  onFirstFrame,
  onError,
}: ReelClipProps) {
  const player = useVideoPlayer({ uri: url, useCaching: true }, configurePlayer);
  const [isLoaded, setIsLoaded] = useState(player.status === 'readyToPlay');

  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'readyToPlay') setIsLoaded(true);
    if (status === 'error') onError();
  });

  useEventListener(player, 'timeUpdate', ({ currentTime }) => {
    if (!progress) return;
    const position = getPosition(currentTime, player.duration);
    const timing = { duration: PROGRESS_INTERVAL_MS, easing: Easing.linear };
    progress.set(position > progress.get() ? withTiming(position, timing) : position);
  });

  useEffect(() => {
    progress?.set(getPosition(player.currentTime, player.duration));
  }, [player, progress]);

  useEffect(() => setPlayerMuted(player, isMuted), [player, isMuted]);

  useEffect(() => {
    if (isPlaying && isLoaded) player.play();
    else player.pause();
  }, [player, isPlaying, isLoaded]);

  return (
    <VideoView
      player={player}
      nativeControls={false}
      contentFit="cover"
      // Android's default surface cannot be overlapped or scrolled smoothly.
      surfaceType="textureView"
      allowsVideoFrameAnalysis={false}
      playsInline
      onFirstFrameRender={onFirstFrame}
      style={styles.video}
    />
  );
}

function getPosition(currentSeconds: number, durationSeconds: number): number {
  return durationSeconds > 0 ? currentSeconds / durationSeconds : 0;
}

function configurePlayer(player: VideoPlayer): void {
  player.loop = true;
  player.muted = true;
  // The shopper's music keeps playing until they unmute a clip.
  player.audioMixingMode = 'auto';
  player.timeUpdateEventInterval = PROGRESS_INTERVAL_MS / 1000;
  player.bufferOptions = { preferredForwardBufferDuration: FORWARD_BUFFER_SECONDS };
}

function setPlayerMuted(player: VideoPlayer, isMuted: boolean): void {
  player.muted = isMuted;
}

const styles = StyleSheet.create({ video: { width: '100%', height: '100%' } });
