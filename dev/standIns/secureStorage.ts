import type { SecureStorageService } from '@/services/secureStorage';

const toStorageKey = (key: string) => `secure:${key}`;

export const secureStorage: SecureStorageService = {
  getItem: async (key) => localStorage.getItem(toStorageKey(key)),
  setItem: async (key, value) => localStorage.setItem(toStorageKey(key), value),
  deleteItem: async (key) => localStorage.removeItem(toStorageKey(key)),
};
