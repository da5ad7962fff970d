import { useState } from 'react';

import { t } from '@/i18n';
import type { VariantSummary } from '@/utils/rugSummary';
import type { StoredSavedRug } from '@/utils/savedRugs';

import { useAddToCart } from './useAddToCart';
import { useExclusiveAction } from './useExclusiveAction';
import { useToast } from './useToast';
import { useWishlist } from './useWishlist';

export function useSavedRugActions() {
  const { removeRug, restoreRug } = useWishlist();
  const addToCart = useAddToCart();
  const showToast = useToast();
  const [rugAwaitingSize, setRugAwaitingSize] = useState<StoredSavedRug | null>(null);

  const [moveVariantToCart] = useExclusiveAction(
    async ({ rug }: StoredSavedRug, variant: VariantSummary) => {
      setRugAwaitingSize(null);
      if (await addToCart(rug, variant)) void removeRug(rug.id);
    },
  );

  return {
    rugAwaitingSize,
    moveVariantToCart,
    cancelSizeChoice: () => setRugAwaitingSize(null),

    moveToCart(savedRug: StoredSavedRug) {
      if (savedRug.variant) void moveVariantToCart(savedRug, savedRug.variant);
      else setRugAwaitingSize(savedRug);
    },

    removeWithUndo(savedRug: StoredSavedRug) {
      showToast({
        message: t('wishlist.removed', { name: savedRug.rug.name }),
        actionLabel: t('common.undo'),
        onActionPress: () => void restoreRug(savedRug),
      });
      void removeRug(savedRug.rug.id);
    },
  };
}
