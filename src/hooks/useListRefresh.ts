import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { isConnectionError, type RequestError } from '@/services/api/errors';
import { useAppDispatch } from '@/store/hooks';
import type { SyncResult } from '@/store/syncedList/createListSync';
import type { AppThunk } from '@/store/types';

interface RefreshState {
  hasLoaded: boolean;
  isFetching: boolean;
  error?: RequestError;
}

/** Synchronizes the cart or the wishlist whenever its screen gains focus. */
export function useListRefresh(synchronize: () => AppThunk<Promise<SyncResult>>) {
  const dispatch = useAppDispatch();
  const [state, setState] = useState<RefreshState>({ hasLoaded: false, isFetching: true });

  const refetch = useCallback(async () => {
    setState((previous) => ({ ...previous, isFetching: true }));
    const result = await dispatch(synchronize());
    const error = isConnectionError(result.error) ? result.error : undefined;
    setState((previous) => ({ hasLoaded: previous.hasLoaded || !error, isFetching: false, error }));
    return result;
  }, [dispatch, synchronize]);

  useFocusEffect(useCallback(() => void refetch(), [refetch]));

  return { ...state, refetch };
}
