import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/common/EmptyState';
import { Notice } from '@/components/common/Notice';
import { QueryBoundary } from '@/components/common/QueryBoundary';
import { useAnnouncement } from '@/hooks/common/useAnnouncement';
import { useGoBack } from '@/hooks/common/useGoBack';
import { useScreenInsets } from '@/hooks/common/useScreenInsets';
import { useReviewPages } from '@/hooks/reviews/useReviews';
import { t } from '@/i18n';
import type { ReviewFilter } from '@/services/api/reviewsApi';
import { createStyles, spacing } from '@/theme';
import { formatReviewCount } from '@/utils/rugLabels';

import { CustomerPhotos } from './CustomerPhotos';
import { RatingSummary } from './RatingSummary';
import { ReviewFilters } from './ReviewFilters';
import { ReviewItem } from './ReviewItem';
import { ReviewsSkeleton } from './ReviewsSkeleton';

export function ReviewList({ rugId }: { rugId: string }) {
  const styles = useStyles();
  const goBack = useGoBack();
  const { bottom } = useScreenInsets();
  const [filter, setFilter] = useState<ReviewFilter>({ sort: 'newest' });
  const query = useReviewPages(rugId, filter);
  const pages = query.currentData?.pages;
  useAnnouncement(pages && formatReviewCount(pages[0].totalCount));

  // The previous filter's summary keeps the header in place while the next filter loads.
  const summary = (query.isError ? query.currentData : query.data)?.pages[0].summary;
  const rowsSkeleton = <ReviewsSkeleton reviewCount={3} style={styles.inset} />;
  const noMatchesNotice = (
    <Notice
      message={t('reviews.filters.noMatches')}
      actionLabel={t('reviews.filters.clear')}
      onActionPress={() => setFilter({ sort: filter.sort })}
      style={styles.inset}
    />
  );

  if (summary?.ratingCount === 0) {
    return (
      <EmptyState
        illustration="yarn"
        title={t('reviews.empty.title')}
        message={t('reviews.empty.message')}
        actionLabel={t('reviews.empty.action')}
        onActionPress={goBack}
      />
    );
  }
  return (
    <QueryBoundary
      query={{ ...query, currentData: summary }}
      skeleton={<ReviewsSkeleton hasSummary reviewCount={4} style={styles.inset} />}
    >
      {(loadedSummary) => (
        <FlashList
          data={pages?.flatMap((page) => page.items) ?? []}
          keyExtractor={(review) => review.id}
          renderItem={({ item }) => (
            <View style={styles.row}>
              {/* The key resets the expanded text and the viewer when the cell is recycled. */}
              <ReviewItem key={item.id} review={item} />
            </View>
          )}
          maintainVisibleContentPosition={{ disabled: true }}
          onEndReached={query.hasNextPage ? query.fetchNextPage : undefined}
          ListHeaderComponent={
            <View style={styles.header}>
              <RatingSummary summary={loadedSummary} />
              {loadedSummary.photoReviewCount > 0 && <CustomerPhotos rugId={rugId} />}
              <ReviewFilters summary={loadedSummary} filter={filter} onChange={setFilter} />
            </View>
          }
          ListEmptyComponent={pages ? noMatchesNotice : rowsSkeleton}
          ListFooterComponent={query.isFetchingNextPage ? rowsSkeleton : null}
          contentContainerStyle={{ paddingBottom: bottom + spacing.lg }}
        />
      )}
    </QueryBoundary>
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
