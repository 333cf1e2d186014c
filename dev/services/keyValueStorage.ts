import type {KeyValueStorage} from '@/services/keyValueStorage';

export const keyValueStorage: KeyValueStorage = {
  async getItem(key: string): Promise<string | null> {
    return localStorage.getItem(key);
  },

  async setItem(key: string, value: string): Promise<void> {
    localStorage.setItem(key, value);
  },
};
