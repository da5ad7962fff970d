/** Sends a synced list's changes one at a time, so that the server applies them in order. */
import type { RequestError } from '@/services/api/errors';
import { createSerialQueue } from '@/utils/serialQueue';

import { selectIsSignedIn, selectToken } from '../sessionSlice';
import type { AppDispatch, AppThunk, RootState } from '../types';
import type { ListChange, ListItem, SyncedList } from './createSyncedList';

// The slice holds the data, so no component reads these requests from the API cache.
export const UNCACHED_QUERY = { subscribe: false, forceRefetch: true };
export const UNTRACKED_MUTATION = { track: false };

export interface SyncResult {
  error?: RequestError;
}

type Response<Data> = PromiseLike<{ data?: Data; error?: RequestError }>;
type ListResponse<ServerItem> = Response<{ items: ServerItem[]; omittedCount?: number }>;

interface ListEndpoints<Item, ServerItem> {
  getItems: (dispatch: AppDispatch) => ListResponse<ServerItem>;
  quoteItems: (dispatch: AppDispatch, items: Item[]) => ListResponse<ServerItem>;
  mergeItems: (dispatch: AppDispatch, items: Item[]) => ListResponse<ServerItem>;
  setItem: (dispatch: AppDispatch, item: Item) => Response<ServerItem>;
  deleteItem: (dispatch: AppDispatch, key: string) => Response<unknown>;
  /** `previousItems` holds the device's copies by key, with the fields that only it knows. */
  toStoredItem: (serverItem: ServerItem, previousItems: ReadonlyMap<string, Item>) => Item;
}

export function createListSync<Item extends ListItem, ServerItem>(
  list: SyncedList<Item, RootState>,
  endpoints: ListEndpoints<Item, ServerItem>,
) {
  const { actions } = list;
  const enqueueTask = createSerialQueue();

  const sendChange =
    (key: string): AppThunk<Promise<SyncResult>> =>
    async (dispatch, getState) => {
      const { pendingChanges } = list.selectState(getState());
      const change = pendingChanges.find((pendingChange) => pendingChange.key === key);
      if (!change) return {};
      const token = selectToken(getState());
      if (token === null) {
        dispatch(actions.changeConfirmed({ change, item: change.item, isGuest: true }));
        return {};
      }

      const { data, error } = change.item
        ? await endpoints.setItem(dispatch, change.item)
        : { ...(await endpoints.deleteItem(dispatch, key)), data: undefined };
      // After an expired session the change stays pending; after a sign-out it is already gone.
      if (selectToken(getState()) !== token) return {};
      if (error) {
        dispatch(actions.changeFailed({ change }));
        return { error };
      }
      const sentItems = new Map(change.item ? [[key, change.item]] : []);
      const item = data ? endpoints.toStoredItem(data, sentItems) : null;
      dispatch(actions.changeConfirmed({ change, item, isGuest: false }));
      return {};
    };

  const requestItems =
    (): AppThunk<ListResponse<ServerItem> | undefined> => (dispatch, getState) => {
      const { confirmedItems, guestKeys } = list.selectState(getState());
      if (!selectIsSignedIn(getState())) {
        if (confirmedItems.length === 0) return undefined;
        return endpoints.quoteItems(dispatch, confirmedItems);
      }
      const guestItems = confirmedItems.filter((item) => guestKeys.includes(list.getKey(item)));
      if (guestItems.length === 0) return endpoints.getItems(dispatch);
      return endpoints.mergeItems(dispatch, guestItems);
    };

  const refreshItems = (): AppThunk<Promise<SyncResult>> => async (dispatch, getState) => {
    const token = selectToken(getState());
    const { data, error } = (await dispatch(requestItems())) ?? {};
    if (!data) return { error };
    if (selectToken(getState()) !== token) return {};

    const previousItems = list.selectItemsByKey(getState());
    const items = data.items.map((item) => endpoints.toStoredItem(item, previousItems));
    dispatch(actions.itemsReplaced({ items }));
    if (data.omittedCount !== undefined) {
      dispatch(actions.guestItemsMerged({ omittedCount: data.omittedCount }));
    }
    return {};
  };

  return {
    /** Shows the change at once. It is rolled back if the result holds an error. */
    changeItem:
      (change: ListChange<Item>): AppThunk<Promise<SyncResult>> =>
      (dispatch) => {
        dispatch(actions.changeRequested({ change }));
        return enqueueTask(() => dispatch(sendChange(change.key)));
      },

    /** Sends unsent changes, merges a guest's items, and fetches current prices. */
    synchronize: (): AppThunk<Promise<SyncResult>> => (dispatch, getState) => {
      const { pendingChanges } = list.selectState(getState());
      return enqueueTask(async () => {
        for (const { key } of pendingChanges) await dispatch(sendChange(key));
        return dispatch(refreshItems());
      });
    },
  };
}
