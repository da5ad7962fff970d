import { ViroARSceneNavigator, type ViroARScene } from '@reactvision/react-viro';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ArViewProps } from '../../ar';
import { toFileUri } from '../screenshots';
import { FloorScene, FloorSceneContext } from './FloorScene';
import { findPlaneHits } from './hitTest';
import { useRemountDelay } from './useRemountDelay';

const INITIAL_SCENE = { scene: FloorScene };

interface ScreenshotResult {
  success: boolean;
  url: string;
  errorCode: number;
}

async function captureImage(navigator: ViroARSceneNavigator | null): Promise<string> {
  if (!navigator) throw new Error('cannot capture: the AR navigator is not mounted');
  // Viro's own gallery write asks for full library access on iOS and hides failures on Android.
  const saveToCameraRoll = false;
  const { success, url, errorCode }: ScreenshotResult =
    await navigator.arSceneNavigator.takeScreenshot(`kargha-${Date.now()}`, saveToCameraRoll);
  if (!success) throw new Error(`takeScreenshot failed with errorCode ${errorCode}`);
  return toFileUri(url);
}

export function ViroArView({ ref, ...sceneProps }: ArViewProps) {
  const navigatorRef = useRef<ViroARSceneNavigator>(null);
  const sceneRef = useRef<ViroARScene>(null);
  const canMount = useRemountDelay();

  useImperativeHandle(ref, () => ({
    findPlaneHits: async (viewPoint) =>
      sceneRef.current ? findPlaneHits(sceneRef.current, viewPoint) : [],
    captureImage: () => captureImage(navigatorRef.current),
  }));

  return (
    <View style={StyleSheet.absoluteFill}>
      <FloorSceneContext value={{ ...sceneProps, sceneRef }}>
        {canMount && (
          // The default provider loads the vendor's cloud library.
          <ViroARSceneNavigator
            ref={navigatorRef}
            initialScene={INITIAL_SCENE}
            provider="none"
            autofocus
          />
        )}
      </FloorSceneContext>
    </View>
  );
}
