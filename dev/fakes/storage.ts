import type { KeyValueStorage } from '@/services/storage';

export interface FakeStorage extends KeyValueStorage {
  items: Map<string, string>;
}

/** Stands in for both key-value storage and secure storage. */
export function createFakeStorage(): FakeStorage {
  const items = new Map<string, string>();
  return {
    items,
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
    getAllKeys: async () => [...items.keys()],
  };
}
