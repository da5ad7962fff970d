import { useEffect, useEffectEvent, useImperativeHandle } from 'react';

import type {
  PixelReaderProps,
  RoomCameraProps,
  RoomPhoto,
  RoomPhotoService,
} from '@/services/roomPhotos';
import type { Pixels } from '@/utils/color/pixels';

import { buildStripedPixels, ROOM_COLORS } from '../matchingBuilders';

export const FAKE_ROOM_PHOTO_URI = 'memory://room-photo';

/** Every photo has `pixels`; null makes reading them fail. */
export function createFakeRoomPhotos(pixels: Pixels | null = buildStripedPixels(ROOM_COLORS)) {
  const photo = {
    preview: FAKE_ROOM_PHOTO_URI,
    thumbnail: FAKE_ROOM_PHOTO_URI,
    aspectRatio: 1.5,
    release: jest.fn(),
  } satisfies RoomPhoto;
  const takePhoto = jest.fn().mockResolvedValue(photo);

  function Camera({ ref, onReady }: RoomCameraProps) {
    const reportReady = useEffectEvent(onReady);
    useImperativeHandle(ref, () => ({ takePhoto }));
    useEffect(() => reportReady(), []);
    return null;
  }

  function PixelReader({ onRead, onError }: PixelReaderProps) {
    const reportResult = useEffectEvent(() => (pixels ? onRead(pixels) : onError()));
    useEffect(() => reportResult(), []);
    return null;
  }

  const service = {
    Camera,
    PixelReader,
    isLibraryDenied: jest.fn().mockResolvedValue(false),
    openLibrary: jest.fn().mockResolvedValue({ type: 'picked', uri: 'content://room.jpg' }),
    listLibraryPhotos: jest.fn().mockResolvedValue([]),
    loadPhoto: jest.fn().mockResolvedValue(photo),
  } satisfies RoomPhotoService;
  return { ...service, photo, takePhoto };
}
