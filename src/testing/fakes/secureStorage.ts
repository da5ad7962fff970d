import type { SecureStorageService } from '@/services/secureStorage';

export function createFakeSecureStorage(): SecureStorageService {
  const items = new Map<string, string>();
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    deleteItem: async (key) => void items.delete(key),
  };
}
