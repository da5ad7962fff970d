import { useRef, useState } from 'react';

import { useAddToCart } from '@/hooks/cart/useAddToCart';
import { useToast } from '@/hooks/common/useToast';
import { t } from '@/i18n';
import type { VariantSummary } from '@/utils/rugSummary';
import type { StoredSavedRug } from '@/utils/savedRugs';

import { useWishlistActions } from './useWishlist';

export function useSavedRugActions() {
  const { removeRug, restoreRug } = useWishlistActions();
  const addToCart = useAddToCart();
  const showToast = useToast();
  const [rugAwaitingSize, setRugAwaitingSize] = useState<StoredSavedRug | null>(null);
  // Per rug, so that a double tap adds one unit and a tap on the next rug still counts.
  const movingRugIdsRef = useRef(new Set<string>());

  async function moveVariantToCart({ rug }: StoredSavedRug, variant: VariantSummary) {
    if (movingRugIdsRef.current.has(rug.id)) return;
    movingRugIdsRef.current.add(rug.id);
    setRugAwaitingSize(null);
    if (await addToCart(rug, variant)) void removeRug(rug.id);
    movingRugIdsRef.current.delete(rug.id);
  }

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
