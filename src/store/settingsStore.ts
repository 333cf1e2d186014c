import {createStore, type StoreApi} from 'zustand/vanilla';

import type {KeyValueStorage} from '@/services/keyValueStorage';

import {DEFAULT_SETTINGS, settingsSchema, type Settings} from './settings';

export const SETTINGS_STORAGE_KEY = 'settings';

interface SettingsState {
  settings: Settings;
  /** Rejects when the stored value is unreadable, because the defaults would disable the lock. */
  loadSettings(): Promise<void>;
  /** Applies `changes` immediately. When the write fails, it reverts them and rejects. */
  saveSettings(changes: Partial<Settings>): Promise<void>;
}

export type SettingsStore = StoreApi<SettingsState>;

export function createSettingsStore(storage: KeyValueStorage): SettingsStore {
  return createStore<SettingsState>((setState, getState) => ({
    settings: DEFAULT_SETTINGS,

    loadSettings: async () => {
      const json = await storage.getItem(SETTINGS_STORAGE_KEY);
      setState({settings: settingsSchema.parse(JSON.parse(json ?? '{}'))});
    },

    saveSettings: async changes => {
      const previousSettings = getState().settings;
      const settings = {...previousSettings, ...changes};
      setState({settings});
      try {
        await storage.setItem(SETTINGS_STORAGE_KEY, JSON.stringify(settings));
      } catch (error) {
        // A later save has already replaced the stored value with its own state.
        if (getState().settings === settings)
          setState({settings: previousSettings});
        throw error;
      }
    },
  }));
}
