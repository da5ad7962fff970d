import type { ArService } from './ar';
import type { CheckoutBrowser } from './checkoutBrowser';
import type { OrderEventsService } from './orderEvents';
import type {
  CameraPermissionService,
  GalleryService,
  PhotoPickerService,
  ScreenshotService,
} from './photos';
import type { PushService } from './push';
import type { RoomPhotoService } from './roomPhotos';
import type { SecureStorageService } from './secureStorage';
import type { SharingService } from './sharing';
import type { UploadService } from './uploads';

/** Everything that the app takes from its surroundings. The entry point supplies it. */
export interface Services {
  /** Base URL of the shop's API, without a trailing slash. */
  apiUrl: string;
  ar: ArService;
  cameraPermission: CameraPermissionService;
  checkoutBrowser: CheckoutBrowser;
  gallery: GalleryService;
  photoPicker: PhotoPickerService;
  roomPhotos: RoomPhotoService;
  screenshots: ScreenshotService;
  sharing: SharingService;
  uploads: UploadService;
  orderEvents: OrderEventsService;
  push: PushService;
  secureStorage: SecureStorageService;
}
