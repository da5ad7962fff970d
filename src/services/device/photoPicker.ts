import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';

import type { Photo, PhotoPickerService } from '../photos';

const MAX_SIDE_PX = 2048;
const JPEG_QUALITY = 0.85;

/** iOS returns HEIC unchanged, and a full-size photo takes about 48 MB once decoded. */
async function convertToJpeg(asset: ImagePickerAsset): Promise<Photo> {
  const context = ImageManipulator.manipulate(asset.uri);
  if (Math.max(asset.width, asset.height) > MAX_SIDE_PX) {
    context.resize(asset.width > asset.height ? { width: MAX_SIDE_PX } : { height: MAX_SIDE_PX });
  }
  const image = await context.renderAsync();
  const { uri, width, height } = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
  });
  context.release();
  image.release();
  return { uri, width, height };
}

export const photoPicker: PhotoPickerService = {
  async takePhoto() {
    const asset = (await launchCameraAsync({ mediaTypes: 'images' })).assets?.[0];
    return asset ? convertToJpeg(asset) : null;
  },

  async pickPhotos(maxCount) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
    });
    const photos: Photo[] = [];
    // Sequential, so that only one full-size bitmap is in memory. Android's document picker,
    // used where the photo picker is missing, ignores selectionLimit.
    for (const asset of assets?.slice(0, maxCount) ?? []) {
      photos.push(await convertToJpeg(asset));
    }
    return photos;
  },
};
