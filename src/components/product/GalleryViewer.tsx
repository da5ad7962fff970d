import { Image } from 'expo-image';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { IconButton } from '@/components/common/IconButton';
import { ModalFrame } from '@/components/common/ModalFrame';
import { Text } from '@/components/common/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useScreenInsets } from '@/hooks/useScreenInsets';
import { t } from '@/i18n';
import type { RugDetail } from '@/services/api/generatedApi';
import { createStyles, durationsMs, spacing } from '@/theme';

import { useImageCaption } from './useImageCaption';
import { useZoomGesture } from './useZoomGesture';

interface GalleryViewerProps {
  visible: boolean;
  rug: RugDetail;
  imageIndex: number;
  onIndexChange: (imageIndex: number) => void;
  onClose: () => void;
}

/** The gallery at full screen, with zoom. */
export function GalleryViewer(props: GalleryViewerProps) {
  const label = t('product.gallery.title', { name: props.rug.name });
  return (
    <ModalFrame visible={props.visible} label={label} onClose={props.onClose}>
      <ViewerContent {...props} />
    </ModalFrame>
  );
}

function ViewerContent({ rug, imageIndex, onIndexChange, onClose }: GalleryViewerProps) {
  const styles = useStyles();
  const insets = useScreenInsets();
  const image = rug.gallery[imageIndex];
  const caption = useImageCaption(rug, image);
  const total = rug.gallery.length;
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
        <Text variant="heading" align="center" numberOfLines={1} style={styles.label}>
          {rug.name}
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
              alt={caption ?? rug.name}
              source={image.url}
              contentFit="contain"
              // Downscaling to the frame would blur the knots when zoomed.
              allowDownscaling={false}
              transition={durationsMs.fast}
              style={[styles.fill, image.kind === 'top_down' && styles.wholeRug]}
            />
          </Animated.View>
        </View>
      </GestureDetector>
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
  wholeRug: { margin: spacing.lg },
}));
