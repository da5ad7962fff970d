import { isAnyOf } from '@reduxjs/toolkit';

import { api, type GuestWishlist, type SavedRug } from '@/services/api/generatedApi';
import { toRugSummary } from '@/utils/rugSummary';
import type { StoredSavedRug } from '@/utils/savedRugs';

import { appStarted } from './appActions';
import { signedIn } from './sessionSlice';
import { createListSync, UNCACHED_QUERY, UNTRACKED_MUTATION } from './syncedList/createListSync';
import type { AppStartListening } from './types';
import { wishlist } from './wishlistSlice';

const { getWishlist, quoteWishlist, mergeWishlist, setSavedRug, deleteSavedRug } = api.endpoints;

function toGuestWishlist(savedRugs: StoredSavedRug[]): { guestWishlist: GuestWishlist } {
  const items = savedRugs.map(({ rug, variantId }) => ({ rugId: rug.id, variantId }));
  return { guestWishlist: { items } };
}

export const { changeItem: changeSavedRug, synchronize: synchronizeWishlist } = createListSync<
  StoredSavedRug,
  SavedRug
>(wishlist, {
  getItems: (dispatch) => dispatch(getWishlist.initiate(undefined, UNCACHED_QUERY)),
  quoteItems: (dispatch, savedRugs) =>
    dispatch(quoteWishlist.initiate(toGuestWishlist(savedRugs), UNTRACKED_MUTATION)),
  mergeItems: (dispatch, savedRugs) =>
    dispatch(mergeWishlist.initiate(toGuestWishlist(savedRugs), UNTRACKED_MUTATION)),
  setItem: (dispatch, { rug, variantId }) =>
    dispatch(
      setSavedRug.initiate({ rugId: rug.id, savedRugRequest: { variantId } }, UNTRACKED_MUTATION),
    ),
  deleteItem: (dispatch, rugId) => dispatch(deleteSavedRug.initiate({ rugId }, UNTRACKED_MUTATION)),
  toStoredItem: (savedRug, previousRugs) => ({
    ...savedRug,
    rug: toRugSummary(savedRug.rug),
    variantId: savedRug.variant?.id ?? null,
    // The device's time keeps a rug at its position after Undo or a merge.
    addedAt: previousRugs.get(savedRug.rug.id)?.addedAt ?? savedRug.addedAt,
  }),
});

export function addWishlistListeners(startListening: AppStartListening): void {
  startListening({
    matcher: isAnyOf(appStarted, signedIn),
    effect: (_action, { dispatch }) => void dispatch(synchronizeWishlist()),
  });
}
