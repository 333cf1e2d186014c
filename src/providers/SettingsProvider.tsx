import {
  createContext,
  useCallback,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';

import type {Settings} from '@/store/settings';
import {createSettingsStore, type SettingsStore} from '@/store/settingsStore';
import {useRequiredContext} from '@/utils/useRequiredContext';

import {useShowToast} from './OverlayProvider';
import {useServices} from './ServicesContext';

const SettingsContext = createContext<SettingsStore | null>(null);

export function SettingsProvider({children}: PropsWithChildren): ReactNode {
  const {keyValueStorage} = useServices();
  const [store] = useState(() => createSettingsStore(keyValueStorage));
  return <SettingsContext value={store}>{children}</SettingsContext>;
}

export function useSettingsStore(): SettingsStore {
  return useRequiredContext(SettingsContext, 'SettingsContext');
}

export function useSetting<Key extends keyof Settings>(
  key: Key,
): Settings[Key] {
  return useStore(useSettingsStore(), state => state.settings[key]);
}

/** The returned function never rejects; a failed write shows the error toast. */
export function useUpdateSettings(): (
  changes: Partial<Settings>,
) => Promise<void> {
  const {t} = useTranslation();
  const showToast = useShowToast();
  const {saveSettings} = useSettingsStore().getState();
  return useCallback(
    changes =>
      saveSettings(changes).catch(() =>
        showToast({message: t('errors.saveFailed'), isError: true}),
      ),
    [saveSettings, showToast, t],
  );
}
