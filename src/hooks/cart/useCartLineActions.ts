import { useToast } from '@/hooks/common/useToast';
import { useWishlistActions } from '@/hooks/wishlist/useWishlist';
import { t } from '@/i18n';
import type { StoredCartLine } from '@/utils/cartLines';

import { useChangeCartLine } from './useChangeCartLine';

export function useCartLineActions(line: StoredCartLine) {
  const changeLine = useChangeCartLine();
  const { getSavedRug, saveRugs, removeRug, restoreRug } = useWishlistActions();
  const showToast = useToast();
  const { rug, variantId } = line;
  const restoreLine = () => void changeLine(line, line.qty);

  return {
    setQty: (qty: number) => void changeLine(line, qty),

    removeLine() {
      // The server refuses to add a retired size again.
      const undo = line.isRetired
        ? {}
        : { actionLabel: t('common.undo'), onActionPress: restoreLine };
      showToast({ message: t('cart.removed', { name: rug.name }), ...undo });
      void changeLine(line, 0);
    },

    async saveForLater() {
      const previousSavedRug = getSavedRug(rug.id);
      showToast({
        message: t('cart.savedForLater', { name: rug.name }),
        actionLabel: t('common.undo'),
        onActionPress() {
          restoreLine();
          void (previousSavedRug ? restoreRug(previousSavedRug) : removeRug(rug.id));
        },
      });
      const [isSaved, isRemoved] = await Promise.all([
        saveRugs([{ rug, variantId }]),
        changeLine(line, 0),
      ]);
      if (isRemoved && !isSaved) restoreLine();
    },
  };
}
