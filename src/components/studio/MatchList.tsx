import { FlashList } from '@shopify/flash-list';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { LinkButton } from '@/components/common/LinkButton';
import { Text } from '@/components/common/Text';
import { useExclusiveAction } from '@/hooks/common/useExclusiveAction';
import { useOpenTab } from '@/hooks/common/useOpenTab';
import { useScreenInsets } from '@/hooks/common/useScreenInsets';
import { useToast } from '@/hooks/common/useToast';
import { useClearAnswers } from '@/hooks/studio/useStudioDraft';
import { useWishlistActions } from '@/hooks/wishlist/useWishlist';
import { t } from '@/i18n';
import { spacing } from '@/theme';
import type { ReasonContext } from '@/utils/fitScore/reason';
import type { Match } from '@/utils/fitScore/types';

import { MatchCard } from './MatchCard';

function MatchListHeader({ matches }: { matches: Match[] }) {
  const { saveRugs } = useWishlistActions();
  const showToast = useToast();
  const openTab = useOpenTab();
  const count = matches.length;

  const [saveAll, isSaving] = useExclusiveAction(async () => {
    const choices = matches.map(({ rug, variant }) => ({ rug, variantId: variant.id }));
    // The wishlist shows the newest first, so the best match is saved last.
    if (!(await saveRugs(choices.reverse()))) return;
    showToast({
      message: t('studio.matches.savedAll', { count }),
      actionLabel: t('studio.matches.viewWishlist'),
      onActionPress: () => openTab('Wishlist'),
    });
  });

  return (
    <View style={styles.header}>
      <Text variant="caption" color="foregroundMuted">
        {t('studio.matches.count', { count })}
      </Text>
      <LinkButton label={t('studio.matches.saveAll')} disabled={isSaving} onPress={saveAll} />
    </View>
  );
}

export function MatchList({ matches, context }: { matches: Match[]; context: ReasonContext }) {
  const { bottom } = useScreenInsets();
  const clearAnswers = useClearAnswers();

  return (
    <FlashList
      data={matches}
      keyExtractor={({ rug }) => rug.id}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        paddingHorizontal: spacing.page,
        paddingBottom: bottom + spacing.lg,
      }}
      renderItem={({ item }) => (
        <View style={styles.cell}>
          <MatchCard match={item} context={context} />
        </View>
      )}
      ListHeaderComponent={<MatchListHeader matches={matches} />}
      ListFooterComponent={
        <Button
          variant="secondary"
          icon={RotateCcw}
          label={t('studio.matches.startOver')}
          onPress={clearAnswers}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  cell: { paddingBottom: spacing.md },
});
