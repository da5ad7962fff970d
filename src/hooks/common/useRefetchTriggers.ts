import { addEventListener as addNetworkListener, configure } from '@react-native-community/netinfo';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { baseApi } from '@/services/api/baseApi';
import { useAppDispatch } from '@/store/hooks';

const { onFocus, onFocusLost, onOffline, onOnline } = baseApi.internalActions;

/** Reports foreground and network changes to RTK Query, which then refetches. */
export function useRefetchTriggers(): void {
  const dispatch = useAppDispatch();

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => {
      dispatch(status === 'active' ? onFocus() : onFocusLost());
    });
    return () => subscription.remove();
  }, [dispatch]);

  useEffect(() => {
    // By default NetInfo polls a Google address to test reachability.
    configure({ reachabilityShouldRun: () => false });
    let wasOffline = false;
    return addNetworkListener(({ isConnected }) => {
      const isOffline = isConnected === false;
      if (isOffline !== wasOffline) dispatch(isOffline ? onOffline() : onOnline());
      wasOffline = isOffline;
    });
  }, [dispatch]);
}
