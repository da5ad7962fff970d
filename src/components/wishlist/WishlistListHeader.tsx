import { useNavigation } from '@react-navigation/native';
import Columns from 'lucide-react-native/icons/columns-2';
import { StyleSheet, View } from 'react-native';

import { LinkButton } from '@/components/common/LinkButton';
import { Notice } from '@/components/common/Notice';
import { Text } from '@/components/common/Text';
import { useSession } from '@/hooks/account/useSession';
import type { CompareSelection } from '@/hooks/wishlist/useCompareSelection';
import { useWishlistOmission } from '@/hooks/wishlist/useWishlistOmission';
import { t } from '@/i18n';
import { sizes, spacing } from '@/theme';
import { MAX_COMPARED_RUGS, MIN_COMPARED_RUGS } from '@/utils/comparison';
import { MAX_WISHLIST_RUGS, type StoredSavedRug } from '@/utils/savedRugs';

interface WishlistListHeaderProps {
  savedRugs: StoredSavedRug[];
  selection: CompareSelection;
}

export function WishlistListHeader({ savedRugs, selection }: WishlistListHeaderProps) {
  const navigation = useNavigation();
  const { isSignedIn } = useSession();
  const { omittedCount, dismissOmission } = useWishlistOmission();
  const isSelecting = selection.selectedRugIds !== null;
  const canCompare = savedRugs.filter(({ isRetired }) => !isRetired).length >= MIN_COMPARED_RUGS;

  return (
    <View style={styles.header}>
      {!isSignedIn && (
        <Notice
          title={t('wishlist.signIn.title')}
          message={t('wishlist.signIn.message')}
          actionLabel={t('wishlist.signIn.action')}
          onActionPress={() => navigation.navigate('SignIn')}
        />
      )}
      {omittedCount > 0 && (
        <Notice
          tone="warning"
          message={t('wishlist.omitted', { count: omittedCount, limit: MAX_WISHLIST_RUGS })}
          onDismiss={dismissOmission}
        />
      )}
      <View style={styles.toolbar}>
        <Text color="foregroundMuted">
          {isSelecting
            ? t('wishlist.compare.prompt', { min: MIN_COMPARED_RUGS, max: MAX_COMPARED_RUGS })
            : t('wishlist.count', { count: savedRugs.length })}
        </Text>
        {isSelecting && (
          <LinkButton label={t('common.cancel')} onPress={selection.cancelSelection} />
        )}
        {!isSelecting && canCompare && (
          <LinkButton
            icon={Columns}
            label={t('wishlist.compare.start')}
            onPress={selection.startSelection}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs, paddingVertical: spacing.xs },
  toolbar: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
