import { useMemo } from 'react';

import { useToast } from '@/hooks/common/useToast';
import { t } from '@/i18n';
import { getErrorCode } from '@/services/api/errors';
import { useAppSelector, useAppStore } from '@/store/hooks';
import { selectSavedRugs, wishlist } from '@/store/wishlistSlice';
import { changeSavedRug } from '@/store/wishlistSync';
import { toRugSummary, type RugSummary } from '@/utils/rugSummary';
import { MAX_WISHLIST_RUGS, type StoredSavedRug } from '@/utils/savedRugs';

interface RugChoice {
  rug: RugSummary;
  variantId?: string;
}

function createSavedRug({ rug, variantId }: RugChoice): StoredSavedRug {
  return {
    rug: toRugSummary(rug),
    variantId: variantId ?? null,
    variant: null,
    shareUrl: null,
    isRetired: false,
    addedAt: new Date().toISOString(),
  };
}

/** Newest first. */
export function useSavedRugs(): StoredSavedRug[] {
  return useAppSelector(selectSavedRugs);
}

/** Re-renders only when this rug is saved or removed. */
export function useIsRugSaved(rugId: string): boolean {
  return useAppSelector((state) => wishlist.selectItemsByKey(state).has(rugId));
}

/**
 * Returns the wishlist's actions without subscribing to it. Each shows its change at once, and
 * resolves with false, after telling the shopper, when the change was refused or rolled back.
 */
export function useWishlistActions() {
  const store = useAppStore();
  const showToast = useToast();

  return useMemo(() => {
    const getSavedRugs = () => wishlist.selectItemsByKey(store.getState());
    const showLimit = () =>
      showToast({ message: t('wishlist.limit', { limit: MAX_WISHLIST_RUGS }) });

    async function changeRug(rugId: string, item: StoredSavedRug | null): Promise<boolean> {
      if (item && !getSavedRugs().has(rugId) && getSavedRugs().size >= MAX_WISHLIST_RUGS) {
        showLimit();
        return false;
      }
      const { error } = await store.dispatch(changeSavedRug({ key: rugId, item }));
      if (getErrorCode(error) === 'wishlist_full') showLimit();
      else if (error) showToast({ message: t('wishlist.changeFailed') });
      return !error;
    }

    async function saveRug(choice: RugChoice): Promise<boolean> {
      if (!choice.variantId && getSavedRugs().has(choice.rug.id)) return true;
      return changeRug(choice.rug.id, createSavedRug(choice));
    }

    return {
      getSavedRug: (rugId: string) => getSavedRugs().get(rugId),
      saveRugs: async (choices: RugChoice[]) =>
        (await Promise.all(choices.map(saveRug))).every(Boolean),
      removeRug: (rugId: string) => changeRug(rugId, null),
      restoreRug: (savedRug: StoredSavedRug) => changeRug(savedRug.rug.id, savedRug),
    };
  }, [store, showToast]);
}
