import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Divider } from '@/components/common/Divider';
import { Notice } from '@/components/common/Notice';
import { SkeletonGroup } from '@/components/common/SkeletonGroup';
import { Text } from '@/components/common/Text';
import { useRecentReviews, useReviewableLines } from '@/hooks/reviews/useReviews';
import { t } from '@/i18n';
import type { RugCard } from '@/services/api/generatedApi';
import { spacing } from '@/theme';
import { formatReviewCount } from '@/utils/rugLabels';

import { CustomerPhotos } from './CustomerPhotos';
import { RatingSummary } from './RatingSummary';
import { RatingSummarySkeleton } from './RatingSummarySkeleton';
import { ReviewAction } from './ReviewAction';
import { ReviewItem } from './ReviewItem';
import { ReviewItemsSkeleton } from './ReviewItemsSkeleton';

interface ProductReviewsProps {
  rug: Pick<RugCard, 'id' | 'ratingCount'>;
}

/** The Reviews section of Product, for a parent with the page padding. */
export function ProductReviews({ rug }: ProductReviewsProps) {
  const ownLine = useReviewableLines({ rugId: rug.id }).currentData?.items[0];
  return (
    <View style={styles.section}>
      <Text variant="title">{t('reviews.title')}</Text>
      {ownLine && <ReviewAction line={ownLine} />}
      <RecentReviews rug={rug} />
    </View>
  );
}

function RecentReviews({ rug }: ProductReviewsProps) {
  const navigation = useNavigation();
  const { currentData: page, isError, refetch } = useRecentReviews(rug);

  if ((page?.totalCount ?? rug.ratingCount) === 0) {
    return (
      <View>
        <Text variant="bodyStrong">{t('reviews.empty.title')}</Text>
        <Text color="foregroundMuted">{t('reviews.empty.message')}</Text>
      </View>
    );
  }
  if (!page && isError) {
    return (
      <Notice
        tone="warning"
        message={t('reviews.loadFailed')}
        actionLabel={t('common.retry')}
        onActionPress={refetch}
      />
    );
  }
  if (!page) {
    return (
      <SkeletonGroup style={styles.section}>
        <RatingSummarySkeleton />
        <ReviewItemsSkeleton reviewCount={2} />
      </SkeletonGroup>
    );
  }

  return (
    <>
      <RatingSummary summary={page.summary} />
      {page.nextCursor && page.summary.photoReviewCount > 0 && <CustomerPhotos rugId={rug.id} />}
      {page.items.map((review, index) => (
        <Fragment key={review.id}>
          {index > 0 && <Divider />}
          <ReviewItem review={review} />
        </Fragment>
      ))}
      {page.nextCursor && (
        <Button
          variant="secondary"
          label={t('reviews.seeAll', { reviews: formatReviewCount(page.totalCount) })}
          onPress={() => navigation.navigate('Reviews', { rugId: rug.id })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.lg } });
