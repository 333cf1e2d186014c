import type {Notifications} from '@/services/notifications';
import type {SettingsStore} from '@/store/settingsStore';

import type {BackupHeader} from '../domain/backup';
import {createBackupTimestamps} from '../domain/backupStatus';

/** Never rejects, because the records are already committed when it runs. */
export async function restoreSettings(
  settingsStore: SettingsStore,
  notifications: Notifications,
  {settings, createdAt}: BackupHeader,
): Promise<{isComplete: boolean}> {
  try {
    await settingsStore
      .getState()
      .saveSettings({...settings, ...createBackupTimestamps(createdAt)});
    // A new phone has not yet granted the permission that the restored reminder needs.
    if (settings.reminderTime !== null) await notifications.requestPermission();
    return {isComplete: true};
  } catch {
    return {isComplete: false};
  }
}
