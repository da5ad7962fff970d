/** Expo's image references expose no pixels, so the thumbnail is drawn and the view is captured. */

import { Image } from 'expo-image';
import { decode } from 'jpeg-js';
import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import { PixelRatio, Platform, StyleSheet, View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { THUMBNAIL_SIZE_PX, type Pixels } from '@/utils/color/pixels';

import type { PixelReaderProps } from '../../roomPhotos';

export const READ_TIMEOUT_MS = 5000;

const waitForFrame = () => new Promise((resolve) => requestAnimationFrame(resolve));

async function capturePixels(viewRef: RefObject<View | null>): Promise<Pixels> {
  // `onDisplay` fires before the image is drawn.
  await waitForFrame();
  await waitForFrame();
  // react-native-view-shot 5.1 takes points on iOS and pixels on Android.
  const size = Platform.OS === 'ios' ? THUMBNAIL_SIZE_PX / PixelRatio.get() : THUMBNAIL_SIZE_PX;
  const base64 = await captureRef(viewRef, {
    format: 'jpg',
    quality: 1,
    // The default, and any misspelled value, writes a temporary file.
    result: 'base64',
    width: size,
    height: size,
  });
  const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
  // Without `useTArray`, jpeg-js needs Node's Buffer.
  return decode(bytes, { useTArray: true });
}

export function PixelReader({ photo, onRead, onError }: PixelReaderProps) {
  const viewRef = useRef<View>(null);
  const [isDisplayed, setIsDisplayed] = useState(false);
  const reportResult = useEffectEvent((pixels: Pixels | null) =>
    pixels ? onRead(pixels) : onError(),
  );

  useEffect(() => {
    let isSettled = false;
    const settleOnce = (pixels: Pixels | null) => {
      if (!isSettled) reportResult(pixels);
      isSettled = true;
    };
    const timer = setTimeout(() => settleOnce(null), READ_TIMEOUT_MS);
    if (isDisplayed) capturePixels(viewRef).then(settleOnce, () => settleOnce(null));
    return () => {
      isSettled = true;
      clearTimeout(timer);
    };
  }, [isDisplayed]);

  return (
    <View ref={viewRef} aria-hidden collapsable={false} style={styles.square}>
      <Image
        testID="room-thumbnail"
        source={photo.thumbnail}
        cachePolicy="none"
        contentFit="fill"
        style={styles.square}
        // expo-image 57 does not call `onLoad` for an image reference on iOS.
        onDisplay={() => setIsDisplayed(true)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  square: { width: THUMBNAIL_SIZE_PX, height: THUMBNAIL_SIZE_PX },
});
