import { storedCartLineSchema, type StoredCartLine } from '@/utils/cartLines';

import { createSyncedList, type SyncedListState } from './syncedList/createSyncedList';

export const cartList = createSyncedList({
  name: 'cart',
  selectState: (state: { cart: SyncedListState<StoredCartLine> }) => state.cart,
  itemSchema: storedCartLineSchema,
  getKey: (line: StoredCartLine) => line.variantId,
});

export const selectCartLines = cartList.selectItems;
