import { isLibraryDenied, listLibraryPhotos, openLibrary } from './library';
import { loadPhoto } from './loadPhoto';
import { PixelReader } from './PixelReader';
import { RoomCamera } from './RoomCamera';
import type { RoomPhotoService } from '../../roomPhotos';

export const roomPhotos: RoomPhotoService = {
  Camera: RoomCamera,
  PixelReader,
  isLibraryDenied,
  openLibrary,
  listLibraryPhotos,
  loadPhoto,
};
