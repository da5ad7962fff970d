import type { Photo } from './photos';

export interface UploadService {
  /** Adds `photo` to a multipart body as a JPEG file. */
  appendPhoto(formData: FormData, fieldName: string, photo: Photo): Promise<void>;
}
