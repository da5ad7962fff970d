/**
 * State shared by the cart and the wishlist: a list that lives on the device for a guest and
 * mirrors the server for a customer. A change is shown at once by overlaying it on the confirmed
 * items, so rolling it back only means dropping the overlay.
 */
import { createAction, lruMemoize, type UnknownAction } from '@reduxjs/toolkit';
import { array, number, object, string, type ObjectSchema } from 'yup';

import { customerDataCleared } from '../sessionSlice';

export interface ListItem {
  addedAt: string;
}

/** Sets the item with `key`, or removes it when `item` is null. */
export interface ListChange<Item> {
  key: string;
  item: Item | null;
}

export interface SyncedListState<Item> {
  confirmedItems: Item[];
  /** At most one change per key. */
  pendingChanges: ListChange<Item>[];
  /** Keys that were set while signed out. Only these are merged at sign-in. */
  guestKeys: string[];
  /** Guest items that a merge could not keep. */
  omittedCount: number;
}

interface SyncedListOptions<Item extends ListItem, ParentState> {
  name: string;
  selectState: (parentState: ParentState) => SyncedListState<Item>;
  itemSchema: ObjectSchema<Item>;
  getKey: (item: Item) => string;
}

export function createSyncedList<Item extends ListItem, ParentState>({
  name,
  selectState,
  itemSchema,
  getKey,
}: SyncedListOptions<Item, ParentState>) {
  type State = SyncedListState<Item>;
  type Change = ListChange<Item>;
  type Confirmation = { change: Change; item: Item | null; isGuest: boolean };

  const initialState: State = {
    confirmedItems: [],
    pendingChanges: [],
    guestKeys: [],
    omittedCount: 0,
  };

  const actions = {
    changeRequested: createAction<{ change: Change }>(`${name}/changeRequested`),
    changeConfirmed: createAction<Confirmation>(`${name}/changeConfirmed`),
    changeFailed: createAction<{ change: Change }>(`${name}/changeFailed`),
    itemsReplaced: createAction<{ items: Item[] }>(`${name}/itemsReplaced`),
    guestItemsMerged: createAction<{ omittedCount: number }>(`${name}/guestItemsMerged`),
    omissionDismissed: createAction(`${name}/omissionDismissed`),
  };

  function applyChange(items: Item[], { key, item }: Change): Item[] {
    const otherItems = items.filter((otherItem) => getKey(otherItem) !== key);
    return item ? [item, ...otherItems] : otherItems;
  }

  function dropChange(state: State, change: Change): State {
    // By identity, so that a newer change to the same key stays pending.
    return { ...state, pendingChanges: state.pendingChanges.filter((other) => other !== change) };
  }

  function confirmChange(state: State, { change, item, isGuest }: Confirmation): State {
    const otherGuestKeys = state.guestKeys.filter((key) => key !== change.key);
    return {
      ...dropChange(state, change),
      confirmedItems: applyChange(state.confirmedItems, { key: change.key, item }),
      guestKeys: isGuest && item ? [...otherGuestKeys, change.key] : otherGuestKeys,
    };
  }

  function reducer(state = initialState, action: UnknownAction): State {
    if (actions.changeRequested.match(action)) {
      const { change } = action.payload;
      const otherChanges = state.pendingChanges.filter((other) => other.key !== change.key);
      return { ...state, pendingChanges: [...otherChanges, change] };
    }
    if (actions.changeConfirmed.match(action)) return confirmChange(state, action.payload);
    if (actions.changeFailed.match(action)) return dropChange(state, action.payload.change);
    if (actions.itemsReplaced.match(action)) {
      return { ...state, confirmedItems: action.payload.items };
    }
    if (actions.guestItemsMerged.match(action)) {
      return { ...state, guestKeys: [], omittedCount: action.payload.omittedCount };
    }
    if (actions.omissionDismissed.match(action)) return { ...state, omittedCount: 0 };
    return customerDataCleared.match(action) ? initialState : state;
  }

  const listVisibleItems = lruMemoize(({ confirmedItems, pendingChanges }: State) =>
    [...pendingChanges.reduce(applyChange, confirmedItems)].sort(
      (first, second) =>
        Date.parse(second.addedAt) - Date.parse(first.addedAt) ||
        getKey(first).localeCompare(getKey(second)),
    ),
  );
  const indexItems = lruMemoize(
    (items: Item[]) => new Map(items.map((item) => [getKey(item), item])),
  );

  /** The items as the shopper sees them, newest first. */
  const selectItems = (parentState: ParentState) => listVisibleItems(selectState(parentState));
  const selectItemsByKey = (parentState: ParentState) => indexItems(selectItems(parentState));

  const stateSchema = object({
    confirmedItems: array(itemSchema.required()).required(),
    pendingChanges: array(
      object({ key: string().required(), item: itemSchema.nullable().defined() }).required(),
    ).required(),
    guestKeys: array(string().required()).required(),
    omittedCount: number().required(),
  });

  return { actions, reducer, stateSchema, getKey, selectState, selectItems, selectItemsByKey };
}

export type SyncedList<Item extends ListItem, ParentState> = ReturnType<
  typeof createSyncedList<Item, ParentState>
>;
