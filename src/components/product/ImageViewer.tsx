import { Image } from 'expo-image';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { IconButton } from '@/components/common/IconButton';
import { ModalFrame } from '@/components/common/ModalFrame';
import { Text } from '@/components/common/Text';
import { useAnnouncement } from '@/hooks/common/useAnnouncement';
import { useScreenInsets } from '@/hooks/common/useScreenInsets';
import { t } from '@/i18n';
import { createStyles, durationsMs, MAX_HEADER_FONT_SCALE, spacing } from '@/theme';

import { useZoomGesture } from './useZoomGesture';

interface ImageViewerProps extends PropsWithChildren {
  visible: boolean;
  /** Read by screen readers. */
  label: string;
  title: string;
  url: string;
  alt: string;
  caption?: string;
  /** Leaves a margin around a picture that has no background of its own. */
  isInset?: boolean;
  imageIndex: number;
  imageCount: number;
  onIndexChange: (imageIndex: number) => void;
  onClose: () => void;
}

/** One of several pictures at full screen, with zoom. `children` appear below the picture. */
export function ImageViewer(props: ImageViewerProps) {
  return (
    <ModalFrame visible={props.visible} label={props.label} onClose={props.onClose}>
      <ViewerContent {...props} />
    </ModalFrame>
  );
}

function ViewerContent(props: ImageViewerProps) {
  const { title, url, alt, caption, isInset, imageIndex, imageCount: total } = props;
  const { onIndexChange, onClose, children } = props;
  const styles = useStyles();
  const insets = useScreenInsets();
  const position = t('product.gallery.position', { number: imageIndex + 1, total });
  const stepImage = (step: number) => onIndexChange((imageIndex + step + total) % total);
  const zoom = useZoomGesture(stepImage);
  useAnnouncement([position, caption].filter(Boolean).join(', '));

  function pressArrow(step: number) {
    zoom.resetZoom();
    stepImage(step);
  }

  return (
    <View style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <View style={styles.toolbar}>
        <IconButton icon={X} label={t('common.close')} onPress={onClose} />
        <Text
          variant="heading"
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          style={styles.label}
        >
          {title}
        </Text>
        <IconButton
          icon={zoom.isZoomed ? ZoomOut : ZoomIn}
          label={t(zoom.isZoomed ? 'product.gallery.zoomOut' : 'product.gallery.zoomIn')}
          onPress={zoom.toggleZoom}
        />
      </View>
      <GestureDetector gesture={zoom.gesture}>
        <View collapsable={false} onLayout={zoom.measureFrame} style={styles.frame}>
          <Animated.View style={[styles.fill, zoom.zoomStyle]}>
            <Image
              accessible
              accessibilityLabel={alt}
              source={url}
              contentFit="contain"
              // Downscaling to the frame would blur the knots when zoomed.
              allowDownscaling={false}
              transition={durationsMs.fast}
              style={[styles.fill, isInset && styles.insetImage]}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      {children}
      <View style={styles.toolbar}>
        <IconButton
          icon={ChevronLeft}
          variant="raised"
          label={t('product.gallery.previous')}
          disabled={total === 1}
          onPress={() => pressArrow(-1)}
        />
        <View style={styles.label}>
          <Text variant="captionStrong" align="center">
            {position}
          </Text>
          {caption && (
            <Text variant="caption" color="foregroundMuted" align="center">
              {caption}
            </Text>
          )}
        </View>
        <IconButton
          icon={ChevronRight}
          variant="raised"
          label={t('product.gallery.next')}
          disabled={total === 1}
          onPress={() => pressArrow(1)}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  viewer: { flex: 1, backgroundColor: colors.background },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  label: { flex: 1 },
  frame: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1, pointerEvents: 'none' },
  insetImage: { margin: spacing.lg },
}));
