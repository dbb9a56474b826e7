import type { SettingsStorage } from '../../src/types/adapters.types';

interface FakeSettingsStorage extends SettingsStorage {
  items: Map<string, string>;
}

export function createFakeSettingsStorage(): FakeSettingsStorage {
  const items = new Map<string, string>();

  return {
    items,
    getItem: async key => items.get(key) ?? null,
    async setItem(key, value) {
      items.set(key, value);
    },
    async removeItem(key) {
      items.delete(key);
    },
  };
}
