import type {
  LibraryResult,
  PixelReaderProps,
  RoomCameraProps,
  RoomPhoto,
  RoomPhotoService,
} from '@/services/roomPhotos';
import { THUMBNAIL_SIZE_PX, type Pixels } from '@/utils/color/pixels';
import { Image } from 'expo-image';
import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { StyleSheet } from 'react-native';

import { getPreviewOverrides } from '../previewOverrides';

const ROOM_PHOTO_URIS = [
  require('../../server/dev/rooms/scenes/living_room/photo.jpg'),
  require('../../server/dev/rooms/scenes/bedroom/photo.jpg'),
  require('../../server/dev/rooms/scenes/dining_room/photo.jpg'),
  require('../../server/dev/rooms/scenes/hallway/photo.jpg'),
].map((asset: { uri: string }) => asset.uri);

const thumbnailPixels = new WeakMap<RoomPhoto, Pixels>();

async function loadPhoto(uri: string): Promise<RoomPhoto> {
  const image = new window.Image();
  image.src = uri;
  await image.decode();
  const context = new OffscreenCanvas(THUMBNAIL_SIZE_PX, THUMBNAIL_SIZE_PX).getContext('2d')!;
  context.drawImage(image, 0, 0, THUMBNAIL_SIZE_PX, THUMBNAIL_SIZE_PX);
  const photo = {
    preview: uri,
    thumbnail: uri,
    aspectRatio: image.width / image.height,
    release: () => URL.revokeObjectURL(uri),
  };
  thumbnailPixels.set(photo, context.getImageData(0, 0, THUMBNAIL_SIZE_PX, THUMBNAIL_SIZE_PX));
  return photo;
}

/** A camera that always looks at the sample living room. */
function Camera({ ref, onReady }: RoomCameraProps) {
  const [uri] = ROOM_PHOTO_URIS;
  useImperativeHandle(ref, () => ({ takePhoto: () => loadPhoto(uri) }));
  return (
    <Image accessibilityLabel="" source={uri} style={StyleSheet.absoluteFill} onLoad={onReady} />
  );
}

function PixelReader({ photo, onRead }: PixelReaderProps) {
  const reportPixels = useEffectEvent(onRead);
  useEffect(() => reportPixels(thumbnailPixels.get(photo)!), [photo]);
  return null;
}

function chooseFile(): Promise<LibraryResult> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/*';
  return new Promise((resolve) => {
    input.onchange = () => resolve({ type: 'picked', uri: URL.createObjectURL(input.files![0]) });
    input.oncancel = () => resolve({ type: 'canceled' });
    input.click();
  });
}

const { photoLibrary } = getPreviewOverrides();

/** Opens a file chooser, as Android does, unless an override selects one of iOS's cases. */
export const roomPhotos: RoomPhotoService = {
  Camera,
  PixelReader,
  loadPhoto,
  isLibraryDenied: async () => photoLibrary === 'denied',

  async openLibrary() {
    if (!photoLibrary) return chooseFile();
    return { type: photoLibrary === 'denied' ? 'denied' : 'browsable' };
  },

  listLibraryPhotos: async (offset, limit) =>
    photoLibrary === 'empty' ? [] : ROOM_PHOTO_URIS.slice(offset, offset + limit),
};
