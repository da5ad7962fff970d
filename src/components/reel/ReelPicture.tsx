import { Image } from 'expo-image';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { durationsMs } from '@/theme';
import { toImagePlaceholder } from '@/utils/imagePlaceholder';

// The same camera move as the server's clips.
const LOOP_DURATION_MS = 6000;
const MAX_ZOOM = 1.2;
const ZOOM_ORIGIN = '50% 66%';

interface ReelPictureProps {
  url: string;
  /** A ThumbHash. */
  placeholder: string;
  isPlaying: boolean;
  isHidden: boolean;
  progress?: SharedValue<number>;
  onError?: () => void;
}

/** A picture that zooms slowly in and out in place of a clip that is not ready. */
export function ReelPicture({
  url,
  placeholder,
  isPlaying,
  isHidden,
  progress,
  onError,
}: ReelPictureProps) {
  const loopCount = useSharedValue(0);
  const isMoving = isPlaying && !isHidden;

  useEffect(() => {
    if (!isMoving) return;
    const timing = { duration: LOOP_DURATION_MS, easing: Easing.linear };
    loopCount.set(withRepeat(withTiming(loopCount.get() + 1, timing), -1));
    return () => cancelAnimation(loopCount);
  }, [isMoving, loopCount]);

  useAnimatedReaction(
    () => loopCount.get() % 1,
    (position) => {
      if (!isHidden) progress?.set(position);
    },
  );

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [{ scale: MAX_ZOOM ** ((1 - Math.cos(2 * Math.PI * loopCount.get())) / 2) }],
  }));
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isHidden ? 0 : 1, { duration: durationsMs.normal }),
  }));

  return (
    <Animated.View style={[StyleSheet.absoluteFill, styles.picture, zoomStyle, fadeStyle]}>
      <Image
        accessibilityLabel=""
        source={url}
        placeholder={toImagePlaceholder(placeholder)}
        placeholderContentFit="cover"
        transition={durationsMs.normal}
        onError={onError}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({ picture: { transformOrigin: ZOOM_ORIGIN } });
