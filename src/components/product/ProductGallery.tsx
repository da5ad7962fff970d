import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { useRef, useState } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { t } from '@/i18n';
import type { RugDetail } from '@/services/api/generatedApi';
import { durationsMs, spacing, useTheme, withAlpha } from '@/theme';
import { clamp } from '@/utils/numbers';

import { GalleryBadge } from './GalleryBadge';
import { GalleryRugImage } from './GalleryRugImage';
import { GalleryViewer } from './GalleryViewer';
import { useGalleryLayout } from './useGalleryLayout';
import { useImageCaption } from './useImageCaption';

export function ProductGallery({ rug }: { rug: RugDetail }) {
  const { colors } = useTheme();
  const { width, height, topInset } = useGalleryLayout();
  const pagerRef = useRef<ScrollView>(null);
  const [pageIndex, setPageIndex] = useState(0);
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const total = rug.gallery.length;
  const imageIndex = clamp(pageIndex, 0, total - 1);
  const caption = useImageCaption(rug, rug.gallery[imageIndex]);

  function showImage(index: number) {
    setPageIndex(index);
    pagerRef.current?.scrollTo({ x: index * width, animated: false });
  }

  return (
    <View style={{ height, backgroundColor: colors.imageBackground }}>
      <ScrollView
        ref={pagerRef}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setPageIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
      >
        {rug.gallery.map(({ kind, url }, index) => (
          <Pressable
            key={url}
            role="button"
            aria-label={t('product.gallery.open', { number: index + 1, total })}
            onPress={() => setIsViewerOpen(true)}
            style={{ width, height }}
          >
            {kind === 'top_down' ? (
              <GalleryRugImage rug={rug} detailUrl={url} />
            ) : (
              <Image
                accessibilityLabel=""
                // Loading one page ahead spares the server from compositing unseen pictures.
                source={index <= imageIndex + 1 ? url : null}
                contentFit="cover"
                contentPosition="bottom"
                cachePolicy="memory-disk"
                transition={durationsMs.fast}
                style={StyleSheet.absoluteFill}
              />
            )}
          </Pressable>
        ))}
      </ScrollView>
      <LinearGradient
        colors={[withAlpha(colors.imageBackground, 0.85), withAlpha(colors.imageBackground, 0)]}
        style={[styles.statusBarShade, { height: topInset + spacing.lg }]}
      />
      <View style={styles.badges}>
        {total > 1 && (
          <GalleryBadge text={t('product.gallery.position', { number: imageIndex + 1, total })} />
        )}
        {caption && <GalleryBadge text={caption} />}
      </View>
      <GalleryViewer
        visible={isViewerOpen}
        rug={rug}
        imageIndex={imageIndex}
        onIndexChange={showImage}
        onClose={() => setIsViewerOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  statusBarShade: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  badges: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    bottom: spacing.md,
    flexDirection: 'row-reverse',
    flexWrap: 'wrap-reverse',
    justifyContent: 'space-between',
    gap: spacing.xs,
    pointerEvents: 'none',
  },
});
