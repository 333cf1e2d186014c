import type {KeyValueStorage} from '@/services/keyValueStorage';

export function createFakeKeyValueStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    async getItem(key: string): Promise<string | null> {
      return values.get(key) ?? null;
    },

    async setItem(key: string, value: string): Promise<void> {
      values.set(key, value);
    },
  };
}
