import { StyleSheet, View } from 'react-native';

import { EmptyView } from '@/components/common/EmptyView';
import { FocusedStatusBar } from '@/components/common/FocusedStatusBar';
import { QueryBoundary } from '@/components/common/QueryBoundary';
import { Screen } from '@/components/common/Screen';
import { StackHeader } from '@/components/common/StackHeader';
import { ReelPlayer } from '@/components/reel/ReelPlayer';
import { ReelSkeleton } from '@/components/reel/ReelSkeleton';
import { useReel } from '@/hooks/catalog/useReel';
import { t } from '@/i18n';
import type { RootStackScreenProps } from '@/navigation/types';
import { getErrorStatus } from '@/services/api/errors';
import { ThemeProvider, themes } from '@/theme';

export function ReelScreen({ navigation, route }: RootStackScreenProps<'Reel'>) {
  const { rugId } = route.params;
  const reelQuery = useReel(rugId);

  function viewRug(variantId?: string) {
    navigation.popTo('Product', { rugId, variantId });
  }

  const emptyPage = (
    <Screen header={<StackHeader title={t('reel.title')} />}>
      <EmptyView
        illustration="rolledRug"
        title={t('reel.emptyTitle')}
        message={t('reel.emptyMessage')}
        actionLabel={t('reel.viewRug')}
        onActionPress={viewRug}
      />
    </Screen>
  );

  return (
    <ThemeProvider scheme="dark">
      <FocusedStatusBar style="light" />
      <View style={styles.screen}>
        <QueryBoundary
          query={reelQuery}
          skeleton={<ReelSkeleton />}
          renderError={(error) => (getErrorStatus(error) === 404 ? emptyPage : undefined)}
        >
          {(reel) =>
            reel.items.length > 0 ? <ReelPlayer {...reel} onViewRug={viewRug} /> : emptyPage
          }
        </QueryBoundary>
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: themes.dark.colors.imageBackground },
});
