import { t } from '@/i18n';
import type { StoredCartLine } from '@/utils/cartLines';

import { announce } from './useAnnouncement';
import { useChangeCartLine } from './useChangeCartLine';
import { useToast } from './useToast';
import { useIsRugSaved, useWishlist } from './useWishlist';

export function useCartLineActions(line: StoredCartLine) {
  const changeLine = useChangeCartLine();
  const { saveRugs, removeRug } = useWishlist();
  const wasSaved = useIsRugSaved(line.rug.id);
  const showToast = useToast();
  const { rug, variantId } = line;
  const restoreLine = () => void changeLine(line, line.qty);

  return {
    setQty(qty: number) {
      announce(t('cart.line.qty', { qty }));
      void changeLine(line, qty);
    },

    removeLine() {
      // The server refuses to add a retired size again.
      const undo = line.isRetired
        ? {}
        : { actionLabel: t('common.undo'), onActionPress: restoreLine };
      showToast({ message: t('cart.removed', { name: rug.name }), ...undo });
      void changeLine(line, 0);
    },

    async saveForLater() {
      showToast({
        message: t('cart.savedForLater', { name: rug.name }),
        actionLabel: t('common.undo'),
        onActionPress() {
          restoreLine();
          if (!wasSaved) void removeRug(rug.id);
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
