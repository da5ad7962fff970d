import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { CameraPermissionStatus } from '@/services/photos';

import { useServices } from './useServices';

/** `status` is null until first read, and is read again when the shopper returns from Settings. */
export function useCameraAccess() {
  const { cameraPermission } = useServices();
  const [status, setStatus] = useState<CameraPermissionStatus | null>(null);

  useEffect(() => {
    const refreshStatus = () => cameraPermission.getStatus().then(setStatus);
    refreshStatus();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') refreshStatus();
    });
    return () => subscription.remove();
  }, [cameraPermission]);

  const requestPermission = useCallback(async () => {
    const nextStatus = await cameraPermission.request();
    setStatus(nextStatus);
    return nextStatus;
  }, [cameraPermission]);

  return { status, requestPermission, openSettings: () => cameraPermission.openSettings() };
}
