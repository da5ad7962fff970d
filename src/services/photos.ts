import type { RefObject } from 'react';
import type { View } from 'react-native';

export type CameraPermissionStatus = 'granted' | 'undetermined' | 'denied';

export interface CameraPermissionService {
  getStatus(): Promise<CameraPermissionStatus>;
  request(): Promise<CameraPermissionStatus>;
  openSettings(): Promise<void>;
}

/** An upright JPEG in the app's cache. `width` and `height` are pixels. */
export interface Photo {
  uri: string;
  width: number;
  height: number;
}

export interface PhotoPickerService {
  /** Needs camera permission. Resolves null if the shopper cancels. */
  takePhoto(): Promise<Photo | null>;
  /** Needs no permission. Resolves an empty list if the shopper cancels. */
  pickPhotos(maxCount: number): Promise<Photo[]>;
}

export interface GalleryService {
  savePhoto(fileUri: string): Promise<'saved' | 'denied'>;
}

export interface ScreenshotService {
  /** Writes the view to a temporary file and returns its URI. */
  captureView(viewRef: RefObject<View | null>): Promise<string>;
  shareFile(fileUri: string): Promise<void>;
  deleteFile(fileUri: string): void;
}
