import type { KeyValueStorage } from '@/services/storage';

/** Uses sessionStorage, so each browser tab is a phone of its own: an admin in one, a worker in another. */
export function createBrowserStorage(): KeyValueStorage {
  return {
    getItem: async (key) => sessionStorage.getItem(key),
    setItem: async (key, value) => sessionStorage.setItem(key, value),
    removeItem: async (key) => sessionStorage.removeItem(key),
    getAllKeys: async () => Object.keys(sessionStorage),
  };
}
