import { Image } from 'expo-image';
import { useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { TapSurface } from '@/components/preview/TapSurface';
import { useIsAppActive } from '@/hooks/common/useIsAppActive';
import { t } from '@/i18n';
import type { RoomPhoto } from '@/services/roomPhotos';
import { createStyles, spacing } from '@/theme';
import { clamp } from '@/utils/numbers';

import { PrivacyBadge } from './PrivacyBadge';

/** A taller frame would push the rugs off the screen. */
const MIN_ASPECT_RATIO = 1.25;
const MAX_ASPECT_RATIO = 1.55;

interface RoomPhotoViewProps extends PropsWithChildren {
  photo: RoomPhoto;
  /** Receives the point as fractions of the whole photo, part of which the frame crops. */
  onTap(xRatio: number, yRatio: number): void;
}

/** `children` render behind the photo. Both are hidden from the app switcher's snapshot. */
export function RoomPhotoView({ photo, onTap, children }: RoomPhotoViewProps) {
  const styles = useStyles();
  const isAppActive = useIsAppActive();
  const [frameWidth, setFrameWidth] = useState(0);
  const aspectRatio = clamp(photo.aspectRatio, MIN_ASPECT_RATIO, MAX_ASPECT_RATIO);

  function reportTap({ x, y }: { x: number; y: number }) {
    const frameHeight = frameWidth / aspectRatio;
    const photoWidth = Math.max(frameWidth, frameHeight * photo.aspectRatio);
    const photoHeight = photoWidth / photo.aspectRatio;
    onTap(
      clamp(0.5 + (x - frameWidth / 2) / photoWidth, 0, 1),
      clamp(0.5 + (y - frameHeight / 2) / photoHeight, 0, 1),
    );
  }

  return (
    <View
      testID="room-photo-frame"
      style={[styles.frame, { aspectRatio }]}
      onLayout={({ nativeEvent }) => setFrameWidth(nativeEvent.layout.width)}
    >
      {isAppActive && (
        <>
          {children}
          <Image
            accessible
            accessibilityLabel={t('snap.photo.label')}
            source={photo.preview}
            cachePolicy="none"
            style={StyleSheet.absoluteFill}
          />
          <TapSurface onTap={reportTap} />
        </>
      )}
      <PrivacyBadge label={t('snap.privacy')} style={styles.badge} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: { backgroundColor: colors.imageBackground },
  badge: { position: 'absolute', left: spacing.sm, bottom: spacing.sm, maxWidth: '94%' },
}));
