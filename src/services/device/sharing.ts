import { Platform, Share } from 'react-native';

import type { SharingService } from '../sharing';

export const sharing: SharingService = {
  async shareText({ message, url }) {
    // React Native's Share drops `url` on Android.
    const isUrlInMessage = url !== undefined && Platform.OS === 'android';
    await Share.share(isUrlInMessage ? { message: `${message}\n${url}` } : { message, url });
  },
};
