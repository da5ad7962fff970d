import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '@/components/common/Chip';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { t } from '@/i18n';
import type { RatingSummary, ReviewSort } from '@/services/api/generatedApi';
import type { ReviewFilter } from '@/services/api/reviewsApi';
import { spacing } from '@/theme';

const SORTS: ReviewSort[] = ['newest', 'highest', 'lowest'];

interface ReviewFiltersProps {
  summary: RatingSummary;
  filter: ReviewFilter;
  onChange: (filter: ReviewFilter) => void;
}

/** Offers only the filters that some review matches. */
export function ReviewFilters({ summary, filter, onChange }: ReviewFiltersProps) {
  const starOptions = summary.distribution.filter((row) => row.reviewCount > 0);
  return (
    <View style={styles.filters}>
      <SegmentedControl
        label={t('reviews.filters.sortBy')}
        options={SORTS.map((sort) => ({ value: sort, label: t(`reviews.filters.sort.${sort}`) }))}
        value={filter.sort}
        onChange={(sort) => onChange({ ...filter, sort })}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.chipScroller}
        contentContainerStyle={styles.chips}
      >
        {summary.photoReviewCount > 0 && (
          <Chip
            role="checkbox"
            label={t('reviews.filters.withPhotos')}
            selected={filter.hasPhotos}
            onPress={() => onChange({ ...filter, hasPhotos: filter.hasPhotos ? undefined : true })}
          />
        )}
        {starOptions.map(({ stars }) => (
          <Chip
            key={stars}
            role="checkbox"
            label={t('reviews.stars', { count: stars })}
            selected={filter.stars === stars}
            onPress={() =>
              onChange({ ...filter, stars: filter.stars === stars ? undefined : stars })
            }
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.sm },
  chipScroller: { marginHorizontal: -spacing.page },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.page },
});
