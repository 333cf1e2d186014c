import {createStore, type StoreApi} from 'zustand/vanilla';

import type {KeyValueStorage} from '@/services/keyValueStorage';

import {DEFAULT_SETTINGS, settingsSchema, type Settings} from './settings';

export const SETTINGS_STORAGE_KEY = 'settings';

interface SettingsState {
  settings: Settings;
  /** Rejects when the storage cannot be read, because the defaults would disable the lock. */
  loadSettings(): Promise<void>;
  /** Applies `changes` immediately. When the write fails, it reverts them and rejects. */
  saveSettings(changes: Partial<Settings>): Promise<void>;
}

export type SettingsStore = StoreApi<SettingsState>;

/** No retry repairs a corrupt value, so it loads as the defaults with the lock enabled. */
function parseStoredSettings(json: string): Settings {
  try {
    return settingsSchema.parse(JSON.parse(json));
  } catch {
    return {...DEFAULT_SETTINGS, lockEnabled: true};
  }
}

export function createSettingsStore(storage: KeyValueStorage): SettingsStore {
  let storedSettings = DEFAULT_SETTINGS;

  return createStore<SettingsState>((setState, getState) => ({
    settings: storedSettings,

    loadSettings: async () => {
      const json = await storage.getItem(SETTINGS_STORAGE_KEY);
      storedSettings = parseStoredSettings(json ?? '{}');
      setState({settings: storedSettings});
    },

    saveSettings: async changes => {
      const settings = {...getState().settings, ...changes};
      setState({settings});
      try {
        await storage.setItem(SETTINGS_STORAGE_KEY, JSON.stringify(settings));
        storedSettings = settings;
      } catch (error) {
        // A later save includes `changes`, and reverts them if it fails too.
        if (getState().settings === settings)
          setState({settings: storedSettings});
        throw error;
      }
    },
  }));
}
