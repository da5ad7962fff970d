import type { SharingService } from '@/services/sharing';

/** Shows what would be shared in a browser dialog, from which the link can be copied. */
export const sharing: SharingService = {
  async shareText({ message, url }) {
    window.prompt(message, url);
  },
};
