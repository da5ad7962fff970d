import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash-2';
import { StyleSheet, View } from 'react-native';

import { RugRow } from '@/components/cart/RugRow';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { useShareRug } from '@/hooks/catalog/useShareRug';
import { t } from '@/i18n';
import { spacing } from '@/theme';
import type { StoredSavedRug } from '@/utils/savedRugs';

import { SavedRugDetails } from './SavedRugDetails';

interface SavedRugRowProps {
  savedRug: StoredSavedRug;
  onMoveToCart: (savedRug: StoredSavedRug) => void;
  onRemove: (savedRug: StoredSavedRug) => void;
}

export function SavedRugRow({ savedRug, onMoveToCart, onRemove }: SavedRugRowProps) {
  const shareRug = useShareRug();
  const { rug, variantId, shareUrl, isRetired } = savedRug;
  const { name } = rug;

  const actions = (
    <>
      {!isRetired && (
        <Button
          compact
          variant="secondary"
          label={t('wishlist.moveToCart')}
          aria-label={t('wishlist.moveToCartLabel', { name })}
          onPress={() => onMoveToCart(savedRug)}
          style={styles.moveButton}
        />
      )}
      <View style={styles.iconButtons}>
        {shareUrl && !isRetired && (
          <IconButton
            compact
            icon={Share}
            label={t('wishlist.shareLabel', { name })}
            onPress={() => shareRug({ name, shareUrl })}
          />
        )}
        <IconButton
          compact
          icon={Trash}
          label={t('wishlist.removeLabel', { name })}
          onPress={() => onRemove(savedRug)}
        />
      </View>
    </>
  );

  return (
    <RugRow rug={rug} variantId={variantId ?? undefined} isDimmed={isRetired} actions={actions}>
      <SavedRugDetails savedRug={savedRug} />
    </RugRow>
  );
}

const styles = StyleSheet.create({
  moveButton: { flexGrow: 1, paddingHorizontal: spacing.xs },
  iconButtons: { flexDirection: 'row', marginLeft: 'auto', marginRight: -spacing.md },
});
