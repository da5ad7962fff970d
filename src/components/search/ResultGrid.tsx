import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { RugGrid } from '@/components/catalog/RugGrid';
import { Notice } from '@/components/common/Notice';
import { useSearchLabelContext } from '@/hooks/search/useSearchLabelContext';
import { useSearchPages } from '@/hooks/search/useSearchPages';
import { t } from '@/i18n';
import type { RugListItem, SearchResults } from '@/services/api/generatedApi';
import { spacing, useTheme } from '@/theme';
import { describeAdjustments } from '@/utils/searchLabels';
import type { SearchRequest } from '@/utils/searchRequest';

import { ResultCard } from './ResultCard';

/** The next page is requested this many screen heights before the end. */
const PREFETCH_SCREEN_COUNT = 2;

const renderCard = (rug: RugListItem) => <ResultCard rug={rug} />;

interface ResultGridProps {
  request: SearchRequest;
  results: SearchResults;
}

export function ResultGrid({ request, results }: ResultGridProps) {
  const { colors } = useTheme();
  const { rugs, loadMore, retry, isLoadingMore, hasFailed } = useSearchPages(request, results);
  const adjustments = describeAdjustments(results, request.filters, useSearchLabelContext());
  const listRef = useRef<FlashListRef<RugListItem>>(null);
  useScrollToTop(listRef);

  return (
    <RugGrid
      ref={listRef}
      testID="search-results"
      rugs={rugs}
      renderCard={renderCard}
      onEndReached={loadMore}
      onEndReachedThreshold={PREFETCH_SCREEN_COUNT}
      ListHeaderComponent={
        adjustments.length > 0 ? (
          <Notice message={adjustments.join(' ')} style={styles.notice} />
        ) : null
      }
      ListFooterComponent={
        <>
          {isLoadingMore && (
            <ActivityIndicator
              accessibilityLabel={t('common.loading')}
              color={colors.foregroundMuted}
            />
          )}
          {hasFailed && (
            <Notice
              tone="warning"
              message={t('search.nextPageFailed')}
              actionLabel={t('common.retry')}
              onActionPress={retry}
            />
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({ notice: { marginBottom: spacing.md } });
