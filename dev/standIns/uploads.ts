import type { UploadService } from '@/services/uploads';

/** A browser's FormData takes the file's bytes, not its URI. */
export const uploads: UploadService = {
  async appendPhoto(formData, fieldName, { uri }) {
    const response = await fetch(uri);
    formData.append(fieldName, await response.blob(), 'photo.jpg');
  },
};
