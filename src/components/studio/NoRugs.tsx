import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { EmptyView } from '@/components/common/EmptyView';
import type { QueryState } from '@/components/common/QueryBoundary';
import { t } from '@/i18n';
import { spacing } from '@/theme';
import type { MatchableCatalog } from '@/utils/catalogIndex';

export function NoRugs({ query }: { query: QueryState<MatchableCatalog> }) {
  return (
    <EmptyView
      illustration="loom"
      title={t('studio.matches.noRugsTitle')}
      message={t('studio.matches.noRugsMessage')}
    >
      <Button
        variant="secondary"
        icon={RotateCw}
        label={t('studio.matches.checkAgain')}
        loading={query.isFetching}
        onPress={query.refetch}
        style={styles.action}
      />
    </EmptyView>
  );
}

const styles = StyleSheet.create({ action: { minWidth: 200, marginTop: spacing.lg } });
