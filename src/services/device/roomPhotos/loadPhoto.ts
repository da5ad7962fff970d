import type { SharedRefType } from 'expo';
import { ImageManipulator, type ImageRef } from 'expo-image-manipulator';

import { THUMBNAIL_SIZE_PX } from '@/utils/color/pixels';

import type { RoomPhoto } from '../../roomPhotos';

type ImageSource = string | SharedRefType<'image'>;

const PREVIEW_WIDTH_PX = 1080;

/** Never call `saveAsync` on the result: it always writes a file. */
async function renderResized(
  source: ImageSource,
  size: { width: number; height?: number },
): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source);
  try {
    return await context.resize(size).renderAsync();
  } finally {
    context.release();
  }
}

export async function loadPhoto(source: ImageSource): Promise<RoomPhoto> {
  const preview = await renderResized(source, { width: PREVIEW_WIDTH_PX });
  try {
    const thumbnail = await renderResized(preview, {
      width: THUMBNAIL_SIZE_PX,
      height: THUMBNAIL_SIZE_PX,
    });
    return {
      preview,
      thumbnail,
      aspectRatio: preview.width / preview.height,
      release() {
        preview.release();
        thumbnail.release();
      },
    };
  } catch (error) {
    preview.release();
    throw error;
  }
}
