import type { PushPermission, PushService, PushTapListener } from '@/services/push';

export const FAKE_PUSH_TOKEN = 'ExponentPushToken[test]';

interface FakePushOptions {
  permission?: PushPermission;
  /** What the shopper chooses in the system dialog. */
  answer?: PushPermission;
}

export function createFakePush({
  permission = 'undetermined',
  answer = 'granted',
}: FakePushOptions = {}): PushService & { tap: PushTapListener } {
  const listeners = new Set<PushTapListener>();
  return {
    getPermission: async () => permission,
    requestPermission: jest.fn(async () => (permission = answer)),
    openSettings: jest.fn(async () => undefined),
    getToken: async () => FAKE_PUSH_TOKEN,
    subscribeToTaps(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    tap: (data) => listeners.forEach((listener) => listener(data)),
  };
}
