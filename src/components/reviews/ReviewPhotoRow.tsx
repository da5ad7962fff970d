import { Image } from 'expo-image';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';

import { PressableScale } from '@/components/common/PressableScale';
import { RatingStars } from '@/components/common/RatingStars';
import { Text } from '@/components/common/Text';
import { ImageViewer } from '@/components/product/ImageViewer';
import { t } from '@/i18n';
import type { PublicReview } from '@/services/api/generatedApi';
import { createStyles, durationsMs, radii, spacing } from '@/theme';

interface ReviewPhotoRowProps {
  reviews: Pick<PublicReview, 'stars' | 'body' | 'photos'>[];
  thumbnailSize: number;
  /** The parent's padding, over which the row scrolls. */
  bleed?: number;
}

/** The photos of `reviews` as thumbnails, each of which opens the full-screen viewer. */
export function ReviewPhotoRow({ reviews, thumbnailSize, bleed = 0 }: ReviewPhotoRowProps) {
  const styles = useStyles();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const [photoIndex, setPhotoIndex] = useState(0);
  const entries = reviews.flatMap((review) => review.photos.map((photo) => ({ photo, review })));
  if (entries.length === 0) return null;
  const viewedEntry = entries[photoIndex] ?? entries[0];

  function openViewer(index: number) {
    setPhotoIndex(index);
    setIsViewerOpen(true);
  }

  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={{ marginHorizontal: -bleed }}
        contentContainerStyle={[styles.row, { paddingHorizontal: bleed }]}
      >
        {entries.map(({ photo }, index) => (
          <PressableScale
            key={photo.url}
            aria-label={t('reviews.photos.open', { number: index + 1, total: entries.length })}
            onPress={() => openViewer(index)}
          >
            <Image
              accessibilityLabel=""
              source={photo.thumbnailUrl}
              transition={durationsMs.normal}
              style={[styles.thumbnail, { width: thumbnailSize, height: thumbnailSize }]}
            />
          </PressableScale>
        ))}
      </ScrollView>
      <ImageViewer
        visible={isViewerOpen}
        label={t('reviews.photos.title')}
        title={t('reviews.photos.title')}
        url={viewedEntry.photo.url}
        alt={t('reviews.photos.alt')}
        imageIndex={photoIndex}
        imageCount={entries.length}
        onIndexChange={setPhotoIndex}
        onClose={() => setIsViewerOpen(false)}
      >
        <View style={styles.excerpt}>
          <RatingStars rating={viewedEntry.review.stars} />
          <Text numberOfLines={3}>{viewedEntry.review.body}</Text>
        </View>
      </ImageViewer>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { gap: spacing.sm },
  thumbnail: { borderRadius: radii.md, backgroundColor: colors.imageBackground },
  excerpt: { gap: spacing.sm, paddingHorizontal: spacing.page, paddingVertical: spacing.md },
}));
