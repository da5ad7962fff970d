import type { UploadService } from '../uploads';

export const uploads: UploadService = {
  async appendPhoto(formData, fieldName, { uri }) {
    // React Native streams the file at `uri`, a part that the DOM's FormData types do not describe.
    const filePart = { uri, name: 'photo.jpg', type: 'image/jpeg' };
    formData.append(fieldName, filePart as unknown as Blob);
  },
};
