import type {Database} from '@/database/database';

import {useDatabase} from './DatabaseContext';
import {useServices} from './ServicesContext';
import {useSettingsStore} from './SettingsProvider';
import {useAppMutation, type Mutation} from './useAppMutation';

/**
 * Runs a repository function in one transaction. After the commit, the phone gives haptic
 * feedback and the backup reminder starts counting.
 */
export function useDatabaseMutation<Args extends unknown[], Value>(
  write: (transaction: Database, ...args: Args) => Promise<Value>,
): Mutation<Args, Value> {
  const database = useDatabase();
  const {clock, device} = useServices();
  const settingsStore = useSettingsStore();

  function recordChange(): void {
    device.playHaptic('success');
    const {settings, saveSettings} = settingsStore.getState();
    if (settings.firstChangeSinceBackupAt !== null) return;
    // The rows are committed, so this failure is not a failed save. The next change retries it.
    saveSettings({
      firstChangeSinceBackupAt: clock.getNow().toISOString(),
    }).catch(() => undefined);
  }

  return useAppMutation(async (...args: Args) => {
    const value = await database
      .transaction()
      .execute(transaction => write(transaction, ...args));
    recordChange();
    return value;
  });
}
