import { storedSavedRugSchema, type StoredSavedRug } from '@/utils/savedRugs';

import { createSyncedList, type SyncedListState } from './syncedList/createSyncedList';

export const wishlist = createSyncedList({
  name: 'wishlist',
  selectState: (state: { wishlist: SyncedListState<StoredSavedRug> }) => state.wishlist,
  itemSchema: storedSavedRugSchema,
  getKey: (savedRug: StoredSavedRug) => savedRug.rug.id,
});

export const selectSavedRugs = wishlist.selectItems;
