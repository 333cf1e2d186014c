import type {Database} from '@/database/database';
import {insertDefaultRecords} from '@/database/defaultRecords';
import {getReceiptImageDirectory} from '@/features/receipts/data/receiptImages';
import type {Services} from '@/services/services';
import {DEFAULT_SETTINGS} from '@/store/settings';
import type {SettingsStore} from '@/store/settingsStore';
import type {ProgressListener} from '@/utils/progress';
import {resetDirectory} from '@/utils/resetDirectory';

import {deleteAllRecords} from './backupRepository';

type DeletionStep = 'deleteRecords' | 'deleteOldFiles';

/**
 * Returns the app to its first-launch state. It rejects only when nothing was deleted.
 * `isComplete` is false when the records are gone and a file, notification or setting remains.
 */
export async function deleteAllData(
  database: Database,
  {fileSystem, notifications}: Pick<Services, 'fileSystem' | 'notifications'>,
  settingsStore: SettingsStore,
  onProgress?: ProgressListener<DeletionStep>,
): Promise<{isComplete: boolean}> {
  await database.transaction().execute(async transaction => {
    await deleteAllRecords(transaction);
    await insertDefaultRecords(transaction);
  });

  await onProgress?.('deleteOldFiles', 0);
  const results = await Promise.allSettled([
    fileSystem.deletePath(getReceiptImageDirectory(fileSystem)),
    resetDirectory(fileSystem, fileSystem.temporaryDirectory),
    notifications.cancelAll(),
    settingsStore.getState().saveSettings(DEFAULT_SETTINGS),
  ]);
  return {isComplete: results.every(({status}) => status === 'fulfilled')};
}
