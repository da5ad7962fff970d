import { act } from '@testing-library/react-native';
import { useVideoPlayer, type VideoPlayer, type VideoPlayerEvents } from 'expo-video';
import { useEffect, useState } from 'react';

type Listener = (payload: unknown) => void;

class FakeVideoPlayer implements Pick<VideoPlayer, 'playing' | 'muted' | 'duration' | 'status'> {
  playing = false;
  muted = false;
  currentTime = 0;
  duration = 6;
  status = 'readyToPlay' as const;
  private readonly listeners = new Map<string, Listener>();

  play() {
    this.playing = true;
  }

  pause() {
    this.playing = false;
  }

  addListener(eventName: string, listener: Listener) {
    this.listeners.set(eventName, listener);
    return { remove: () => this.listeners.delete(eventName) };
  }

  emit<Name extends keyof VideoPlayerEvents>(
    eventName: Name,
    payload: Parameters<VideoPlayerEvents[Name]>[0],
  ) {
    act(() => this.listeners.get(eventName)?.(payload));
  }
}

/** Makes `useVideoPlayer` return loaded fakes, and returns the mounted ones by source URL. */
export function installFakeVideoPlayers(): Map<string, FakeVideoPlayer> {
  const mountedPlayers = new Map<string, FakeVideoPlayer>();

  jest.mocked(useVideoPlayer).mockImplementation(function useFakePlayer(source) {
    const { uri } = source as { uri: string };
    const [player] = useState(() => new FakeVideoPlayer());
    useEffect(() => {
      mountedPlayers.set(uri, player);
      return () => void mountedPlayers.delete(uri);
    }, [uri, player]);
    return player as unknown as VideoPlayer;
  });
  return mountedPlayers;
}
