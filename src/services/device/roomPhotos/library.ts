/**
 * The system photo picker always copies the photo to the app's cache. Android's document picker
 * does not, and needs no permission. On iOS the app lists the library itself.
 */

import { File } from 'expo-file-system';
import {
  AssetField,
  getPermissionsAsync,
  MediaType,
  Query,
  requestPermissionsAsync,
} from 'expo-media-library';
import { Platform } from 'react-native';

import type { LibraryResult } from '../../roomPhotos';

export async function isLibraryDenied(): Promise<boolean> {
  return Platform.OS === 'ios' && (await getPermissionsAsync()).status === 'denied';
}

export async function openLibrary(): Promise<LibraryResult> {
  if (Platform.OS === 'ios') {
    return { type: (await requestPermissionsAsync()).granted ? 'browsable' : 'denied' };
  }
  const selection = await File.pickFileAsync({ mimeTypes: ['image/*'] });
  return selection.canceled ? { type: 'canceled' } : { type: 'picked', uri: selection.result.uri };
}

/** An asset's id is a ph:// URI, which iOS loads without a copy. */
export async function listLibraryPhotos(offset: number, limit: number): Promise<string[]> {
  const assets = await new Query()
    .eq(AssetField.MEDIA_TYPE, MediaType.IMAGE)
    .orderBy({ key: AssetField.CREATION_TIME, ascending: false })
    .offset(offset)
    .limit(limit)
    .exe();
  return assets.map((asset) => asset.id);
}
