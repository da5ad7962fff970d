import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { StyleSheet, View } from 'react-native';

import { cardLayout } from '@/components/catalog/cardLayout';
import { RugGridSkeleton } from '@/components/catalog/RugGridSkeleton';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import type { QueryState } from '@/components/common/QueryBoundary';
import { Text } from '@/components/common/Text';
import { t } from '@/i18n';
import { spacing } from '@/theme';
import type { MatchableCatalog } from '@/utils/catalogIndex';

/** Rendered instead of the matches during ranking, and when the catalog is missing or empty. */
export function MatchesPlaceholder({ query }: { query: QueryState<MatchableCatalog> }) {
  const isUnavailable = !query.currentData && query.error !== undefined;
  const isCatalogEmpty = query.currentData?.rugs.length === 0;

  if (!isUnavailable && !isCatalogEmpty) {
    return (
      <View style={styles.skeleton}>
        <RugGridSkeleton cardCount={2} />
      </View>
    );
  }
  return (
    <View style={cardLayout.gridInset}>
      <Card style={styles.card}>
        <Text variant="heading">
          {t(isUnavailable ? 'snap.matches.unavailableTitle' : 'studio.matches.noRugsTitle')}
        </Text>
        <Text color="foregroundMuted">
          {t(isUnavailable ? 'snap.matches.unavailableMessage' : 'studio.matches.noRugsMessage')}
        </Text>
        <Button
          icon={RotateCw}
          label={t(isUnavailable ? 'common.retry' : 'studio.matches.checkAgain')}
          loading={query.isFetching}
          onPress={query.refetch}
          style={styles.action}
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  // The grid and its skeleton both apply the list's padding.
  skeleton: {
    marginHorizontal: -cardLayout.list.paddingHorizontal,
    marginTop: -cardLayout.grid.paddingTop,
  },
  card: { gap: spacing.xs },
  action: { marginTop: spacing.md },
});
