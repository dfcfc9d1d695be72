import type { KeyValueStorage } from '../src/common/keyValueStorage';

export function createMemoryStorage(entries = new Map<string, string>()): KeyValueStorage {
  return {
    getAllKeys: async () => [...entries.keys()],
    getMany: async (keys) => Object.fromEntries(keys.map((key) => [key, entries.get(key) ?? null])),
    setMany: async (newEntries) => Object.entries(newEntries).forEach(([key, value]) => entries.set(key, value)),
    removeMany: async (keys) => keys.forEach((key) => entries.delete(key)),
  };
}
