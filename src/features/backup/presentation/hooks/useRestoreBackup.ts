import {useTranslation} from 'react-i18next';

import {type Progress, useProgress} from '@/components/ui';
import {useDatabase} from '@/providers/DatabaseContext';
import {useRequestConfirmation} from '@/providers/OverlayProvider';
import {useServices} from '@/providers/ServicesContext';
import {useSettingsStore} from '@/providers/SettingsProvider';

import type {OpenedBackup} from '../../data/openBackup';
import {restoreBackup} from '../../data/restoreBackup';
import {restoreSettings} from '../../data/restoreSettings';
import {useBackupFile, type BackupFile} from './useBackupFile';
import {useResetScreens} from './useResetScreens';

interface BackupRestore extends Omit<BackupFile, 'closeWithError'> {
  progress: Progress | null;
  /** Asks for confirmation, then replaces the data with `openedBackup`. */
  requestRestore(): Promise<void>;
}

export function useRestoreBackup(): BackupRestore {
  const {t} = useTranslation();
  const database = useDatabase();
  const {fileSystem, notifications} = useServices();
  const settingsStore = useSettingsStore();
  const requestConfirmation = useRequestConfirmation();
  const resetScreens = useResetScreens();
  const {progress, runWithProgress} = useProgress();
  const {closeWithError, ...backupFile} = useBackupFile(runWithProgress);

  function replaceData(openedBackup: OpenedBackup): Promise<void> {
    return runWithProgress(
      t('restore.progressTitle'),
      t('restore.steps', {returnObjects: true}),
      async onProgress => {
        await restoreBackup(database, fileSystem, openedBackup, onProgress);
        const {isComplete} = await restoreSettings(
          settingsStore,
          notifications,
          openedBackup.backup,
        );
        await resetScreens({
          messageKey: isComplete ? 'restore.done' : 'restore.settingsFailed',
          isError: !isComplete,
        });
      },
    );
  }

  async function requestRestore(): Promise<void> {
    if (!backupFile.openedBackup) return;
    const isConfirmed = await requestConfirmation({
      title: t('restore.confirmation.title'),
      message: t('restore.confirmation.message'),
      confirmLabel: t('restore.confirmation.confirm'),
      isDestructive: true,
    });
    if (isConfirmed)
      await replaceData(backupFile.openedBackup).catch(closeWithError);
  }

  return {...backupFile, progress, requestRestore};
}
