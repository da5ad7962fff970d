import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { LinkButton } from '@/components/common/LinkButton';
import { RatingStars } from '@/components/common/RatingStars';
import { Text } from '@/components/common/Text';
import { useUnitSystem } from '@/hooks/common/useUnitSystem';
import { t } from '@/i18n';
import type { PublicReview } from '@/services/api/generatedApi';
import { spacing } from '@/theme';
import { formatDate } from '@/utils/dates';
import { formatSize } from '@/utils/sizes';
import { preventLineBreaks } from '@/utils/text';

import { ReviewPhotoRow } from './ReviewPhotoRow';

export const REVIEW_THUMBNAIL_SIZE = 72;
const COLLAPSED_LINE_COUNT = 5;
/** A longer text fills more than `COLLAPSED_LINE_COUNT` lines on the widest phone. */
const MAX_UNCOLLAPSED_LENGTH = 400;

export function ReviewItem({ review }: { review: PublicReview }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsed = review.body.length > MAX_UNCOLLAPSED_LENGTH && !isExpanded;
  const byline = [
    review.authorName || t('reviews.anonymousAuthor'),
    preventLineBreaks(formatSize(review, useUnitSystem(), review.shape)),
    preventLineBreaks(formatDate(review.createdAt)),
  ].join(' · ');

  return (
    <View style={styles.review}>
      <View style={styles.header}>
        <RatingStars rating={review.stars} />
        {review.verified && (
          <View style={styles.verified}>
            <Icon icon={BadgeCheck} size={15} color="success" />
            <Text variant="caption" color="success">
              {t('reviews.verifiedBuyer')}
            </Text>
          </View>
        )}
      </View>
      <Text numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}>{review.body}</Text>
      {isCollapsed && (
        <LinkButton label={t('reviews.readMore')} onPress={() => setIsExpanded(true)} />
      )}
      <ReviewPhotoRow reviews={[review]} thumbnailSize={REVIEW_THUMBNAIL_SIZE} />
      <Text variant="caption" color="foregroundMuted">
        {byline}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  review: { gap: spacing.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  verified: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
