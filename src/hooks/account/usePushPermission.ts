import { useEffect, useState } from 'react';

import { useIsAppActive } from '@/hooks/common/useIsAppActive';
import { useServices } from '@/hooks/common/useServices';
import type { PushPermission } from '@/services/push';
import { useAppDispatch } from '@/store/hooks';
import { registerPushDevice } from '@/store/sessionThunks';

/** `permission` is null until first read, and is read again on a return from Settings. */
export function usePushPermission() {
  const { push } = useServices();
  const dispatch = useAppDispatch();
  const isAppActive = useIsAppActive();
  const [permission, setPermission] = useState<PushPermission | null>(null);

  useEffect(() => {
    if (isAppActive) void push.getPermission().then(setPermission);
  }, [push, isAppActive]);

  async function requestPermission(): Promise<PushPermission> {
    const answer = await push.requestPermission();
    setPermission(answer);
    void dispatch(registerPushDevice());
    return answer;
  }

  return { permission, requestPermission, openSettings: () => push.openSettings() };
}
