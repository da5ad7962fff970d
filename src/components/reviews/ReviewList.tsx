import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';

import { Notice } from '@/components/common/Notice';
import { SkeletonGroup } from '@/components/common/SkeletonGroup';
import { useScreenInsets } from '@/hooks/common/useScreenInsets';
import type { ReviewListState } from '@/hooks/reviews/useReviewList';
import { t } from '@/i18n';
import type { RatingSummary as RatingSummaryData } from '@/services/api/generatedApi';
import { createStyles, spacing } from '@/theme';

import { CustomerPhotos } from './CustomerPhotos';
import { RatingSummary } from './RatingSummary';
import { ReviewFilters } from './ReviewFilters';
import { ReviewItem } from './ReviewItem';
import { ReviewItemsSkeleton } from './ReviewItemsSkeleton';

interface ReviewListProps {
  rugId: string;
  summary: RatingSummaryData;
  list: ReviewListState;
}

export function ReviewList({ rugId, summary, list }: ReviewListProps) {
  const styles = useStyles();
  const { bottom } = useScreenInsets();
  const { reviews, filter, setFilter } = list;

  const rowsSkeleton = (
    <SkeletonGroup style={styles.inset}>
      <ReviewItemsSkeleton reviewCount={3} />
    </SkeletonGroup>
  );
  const noMatchesNotice = (
    <Notice
      message={t('reviews.filters.noMatches')}
      actionLabel={t('reviews.filters.clear')}
      onActionPress={() => setFilter({ sort: filter.sort })}
      style={styles.inset}
    />
  );

  return (
    <FlashList
      data={reviews ?? []}
      keyExtractor={(review) => review.id}
      renderItem={({ item }) => (
        <View style={styles.row}>
          {/* The key resets the expanded text and the viewer when the cell is recycled. */}
          <ReviewItem key={item.id} review={item} />
        </View>
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={list.fetchNextPage}
      ListHeaderComponent={
        <View style={styles.header}>
          <RatingSummary summary={summary} />
          {summary.photoReviewCount > 0 && <CustomerPhotos rugId={rugId} />}
          <ReviewFilters summary={summary} filter={filter} onChange={setFilter} />
        </View>
      }
      ListEmptyComponent={reviews ? noMatchesNotice : rowsSkeleton}
      ListFooterComponent={list.isFetchingNextPage ? rowsSkeleton : null}
      contentContainerStyle={{ paddingBottom: bottom + spacing.lg }}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: { gap: spacing.page, paddingHorizontal: spacing.page, paddingTop: spacing.sm },
  inset: { marginHorizontal: spacing.page, marginTop: spacing.lg },
  row: {
    marginHorizontal: spacing.page,
    paddingVertical: spacing.lg,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
}));
