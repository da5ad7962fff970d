import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';

import type { GalleryService } from '../photos';

/** From this API level saving needs no permission, although a request would still prompt. */
const SCOPED_STORAGE_API_LEVEL = 30;

async function requestWriteAccess(): Promise<boolean> {
  if (Platform.OS === 'android' && Platform.Version >= SCOPED_STORAGE_API_LEVEL) return true;
  const isWriteOnly = true;
  return (await requestPermissionsAsync(isWriteOnly)).granted;
}

export const gallery: GalleryService = {
  async savePhoto(fileUri) {
    if (!(await requestWriteAccess())) return 'denied';
    await Asset.create(fileUri);
    return 'saved';
  },
};
