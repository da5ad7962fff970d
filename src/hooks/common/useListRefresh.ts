import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { isConnectionError, type RequestError } from '@/services/api/errors';
import { useAppSelector, useAppStore } from '@/store/hooks';
import { selectUser } from '@/store/sessionSlice';
import type { SyncResult } from '@/store/syncedList/createListSync';
import type { AppThunk } from '@/store/types';

interface RefreshState {
  isFetching: boolean;
  error?: RequestError;
  /** The customer whose list has been fetched. Until then, an empty list proves nothing. */
  loadedUserId?: string;
}

/** Synchronizes the cart or the wishlist whenever its screen gains focus. */
export function useListRefresh(synchronize: () => AppThunk<Promise<SyncResult>>) {
  const store = useAppStore();
  const user = useAppSelector(selectUser);
  const [{ isFetching, error, loadedUserId }, setState] = useState<RefreshState>({
    isFetching: true,
  });

  const refetch = useCallback(async () => {
    setState((previous) => ({ ...previous, isFetching: true }));
    const result = await store.dispatch(synchronize());
    if (isConnectionError(result.error)) {
      setState((previous) => ({ ...previous, isFetching: false, error: result.error }));
    } else {
      setState({ isFetching: false, loadedUserId: selectUser(store.getState())?.id });
    }
    return result;
  }, [store, synchronize]);

  useFocusEffect(useCallback(() => void refetch(), [refetch]));

  return { hasLoaded: !user || user.id === loadedUserId, isFetching, error, refetch };
}
