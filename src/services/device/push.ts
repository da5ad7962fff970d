import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { t } from '@/i18n';

import type { PushPermission, PushService } from '../push';

/** Must match the `channelId` that the server sends. */
const ORDERS_CHANNEL_ID = 'orders';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

/** Android 13 shows no permission dialog until a channel exists; older versions never ask. */
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(ORDERS_CHANNEL_ID, {
    name: t('notifications.channelName'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function toPushPermission(status: Notifications.NotificationPermissionsStatus): PushPermission {
  if (status.granted) return 'granted';
  return status.canAskAgain ? 'undetermined' : 'denied';
}

export const push: PushService = {
  getPermission: async () => toPushPermission(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    await createAndroidChannel();
    return toPushPermission(await Notifications.requestPermissionsAsync());
  },

  openSettings: () => Linking.openSettings(),

  async getToken() {
    await createAndroidChannel();
    return (await Notifications.getExpoPushTokenAsync()).data;
  },

  subscribeToTaps(listener) {
    let lastIdentifier: string | undefined;
    const reportTap = ({ notification: { request } }: Notifications.NotificationResponse) => {
      // The tap that launched the app can also arrive as an event.
      if (request.identifier === lastIdentifier) return;
      lastIdentifier = request.identifier;
      Notifications.clearLastNotificationResponse();
      listener(request.content.data ?? {});
    };

    const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) reportTap(launchResponse);
    return () => subscription.remove();
  },
};
