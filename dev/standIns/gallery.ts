import type { GalleryService } from '@/services/photos';

/** The browser's downloads take the gallery's place. */
export const gallery: GalleryService = {
  async savePhoto(fileUri) {
    Object.assign(document.createElement('a'), { href: fileUri, download: 'kargha.jpg' }).click();
    return 'saved';
  },
};
