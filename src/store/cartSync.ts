import { isAnyOf } from '@reduxjs/toolkit';

import { api, type CartLine, type GuestCart } from '@/services/api/generatedApi';
import { getLineTerms, type StoredCartLine } from '@/utils/cartLines';
import { toRugSummary } from '@/utils/rugSummary';

import { appStarted } from './appActions';
import { cartList } from './cartSlice';
import { signedIn } from './sessionSlice';
import { createListSync, UNCACHED_QUERY, UNTRACKED_MUTATION } from './syncedList/createListSync';
import type { AppStartListening, AppThunk } from './types';

const { getCart, quoteCart, mergeCart, setCartLine, deleteCartLine } = api.endpoints;

function toGuestCart(lines: StoredCartLine[]): GuestCart {
  return { items: lines.map(({ variantId, qty }) => ({ variantId, qty })) };
}

export const { changeItem: changeCartLine, synchronize: synchronizeCart } = createListSync<
  StoredCartLine,
  CartLine
>(cartList, {
  getItems: (dispatch) => dispatch(getCart.initiate(undefined, UNCACHED_QUERY)),
  quoteItems: (dispatch, lines) =>
    dispatch(quoteCart.initiate({ guestCart: toGuestCart(lines) }, UNTRACKED_MUTATION)),
  mergeItems: (dispatch, lines) =>
    dispatch(mergeCart.initiate({ guestCart: toGuestCart(lines) }, UNTRACKED_MUTATION)),
  setItem: (dispatch, { variantId, qty }) =>
    dispatch(setCartLine.initiate({ variantId, cartLineRequest: { qty } }, UNTRACKED_MUTATION)),
  deleteItem: (dispatch, variantId) =>
    dispatch(deleteCartLine.initiate({ variantId }, UNTRACKED_MUTATION)),
  toStoredItem(line, previousLines) {
    const previousLine = previousLines.get(line.variantId);
    return {
      ...line,
      rug: toRugSummary(line.rug),
      // The device's time keeps a line at its position after Undo or a merge.
      addedAt: previousLine?.addedAt ?? line.addedAt,
      acknowledgedTerms: previousLine?.acknowledgedTerms ?? getLineTerms(line),
    };
  },
});

/** Accepts the current prices and availability, which clears their notices. */
export const acknowledgeCartChanges = (): AppThunk => (dispatch, getState) => {
  const items = cartList
    .selectState(getState())
    .confirmedItems.map((line) => ({ ...line, acknowledgedTerms: getLineTerms(line) }));
  dispatch(cartList.actions.itemsReplaced({ items }));
};

export function addCartListeners(startListening: AppStartListening): void {
  startListening({
    matcher: isAnyOf(appStarted, signedIn),
    effect: (_action, { dispatch }) => void dispatch(synchronizeCart()),
  });
}
