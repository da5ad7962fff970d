/** Room Snap's photos. Unlike `photoPicker`, nothing here writes a file. */

import type { ImageProps } from 'expo-image';
import type { ComponentType, Ref } from 'react';

import type { Pixels } from '@/utils/color/pixels';

/** A decoded photo in memory. It must never enter the store, a log or a route parameter. */
export interface RoomPhoto {
  preview: ImageProps['source'];
  /** The whole photo, stretched to a square of `THUMBNAIL_SIZE_PX`. */
  thumbnail: ImageProps['source'];
  aspectRatio: number;
  /** Frees the bitmaps. No image may show them afterwards. */
  release(): void;
}

export interface RoomCameraHandle {
  takePhoto(): Promise<RoomPhoto>;
}

export interface RoomCameraProps {
  ref: Ref<RoomCameraHandle>;
  onReady(): void;
  onError(): void;
}

export interface PixelReaderProps {
  photo: RoomPhoto;
  onRead(pixels: Pixels): void;
  onError(): void;
}

export type LibraryResult =
  | { type: 'picked'; uri: string }
  /** The app shows the library itself, from `listLibraryPhotos`. */
  | { type: 'browsable' }
  | { type: 'canceled' }
  | { type: 'denied' };

export interface RoomPhotoService {
  /** Fills its parent. Needs camera permission. */
  Camera: ComponentType<RoomCameraProps>;
  /** Reports once. It must be on screen, although another view may cover it. */
  PixelReader: ComponentType<PixelReaderProps>;
  /** Never prompts. */
  isLibraryDenied(): Promise<boolean>;
  openLibrary(): Promise<LibraryResult>;
  /** Returns URIs, the newest first. */
  listLibraryPhotos(offset: number, limit: number): Promise<string[]>;
  /** Rejects if the image cannot be decoded. */
  loadPhoto(uri: string): Promise<RoomPhoto>;
}
