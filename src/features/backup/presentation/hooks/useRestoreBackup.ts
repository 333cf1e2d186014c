import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useDatabase} from '@/providers/DatabaseContext';
import {useRequestConfirmation} from '@/providers/OverlayProvider';
import {useServices} from '@/providers/ServicesContext';
import {useSettingsStore} from '@/providers/SettingsProvider';

import {openBackup, type OpenedBackup} from '../../data/openBackup';
import {restoreBackup} from '../../data/restoreBackup';
import {discardTemporaryPath} from '../../data/temporaryFiles';
import type {Backup} from '../../domain/backup';
import {createBackupTimestamps} from '../../domain/backupStatus';
import type {Progress, ProgressListener} from '../../domain/progress';
import {formatBackupError} from '../formatBackupError';
import {useProgress} from './useProgress';
import {useResetScreens} from './useResetScreens';

interface BackupRestore {
  progress: Progress | null;
  openedBackup: OpenedBackup | null;
  errorMessage: string | null;
  /** Stays true while the picker copies or downloads the chosen file. */
  isChoosingFile: boolean;
  chooseFile(): Promise<void>;
  /** Asks for confirmation, then replaces the data with `openedBackup`. */
  requestRestore(): Promise<void>;
}

export function useRestoreBackup(): BackupRestore {
  const {t} = useTranslation();
  const database = useDatabase();
  const services = useServices();
  const {documentPicker, fileSystem, notifications} = services;
  const {saveSettings} = useSettingsStore().getState();
  const requestConfirmation = useRequestConfirmation();
  const resetScreens = useResetScreens();
  const {progress, runWithProgress} = useProgress();
  const [openedBackup, setOpenedBackup] = useState<OpenedBackup | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [isChoosingFile, setIsChoosingFile] = useState(false);

  useEffect(() => {
    if (!openedBackup) return undefined;
    return () => {
      discardTemporaryPath(fileSystem, openedBackup.workingDirectory);
    };
  }, [fileSystem, openedBackup]);

  function showError(error: unknown): void {
    setOpenedBackup(null);
    setErrorMessage(formatBackupError(t, error, 'restore.failed'));
  }

  async function chooseFile(): Promise<void> {
    setIsChoosingFile(true);
    try {
      const [file] = await documentPicker.pickFiles({allowMultiple: false});
      if (!file) return;
      setOpenedBackup(
        await runWithProgress('open', onProgress =>
          openBackup(services, file, onProgress),
        ),
      );
    } catch (error) {
      showError(error);
    } finally {
      setIsChoosingFile(false);
    }
  }

  /** Resolves to false on failure, which leaves the committed records in place. */
  async function restoreSettings({
    settings,
    createdAt,
  }: Backup): Promise<boolean> {
    try {
      await saveSettings({...settings, ...createBackupTimestamps(createdAt)});
      // A new phone has not yet granted the permission that the restored reminder needs.
      if (settings.reminderTime !== null)
        await notifications.requestPermission();
      return true;
    } catch {
      return false;
    }
  }

  async function replaceData(
    source: OpenedBackup,
    onProgress: ProgressListener,
  ): Promise<void> {
    await restoreBackup(database, fileSystem, source, onProgress);
    const isComplete = await restoreSettings(source.backup);
    await resetScreens({
      messageKey: isComplete ? 'restore.done' : 'restore.settingsFailed',
      isError: !isComplete,
    });
  }

  async function requestRestore(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('restore.confirmation.title'),
      message: t('restore.confirmation.message'),
      confirmLabel: t('restore.confirmation.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed || !openedBackup) return;
    await runWithProgress('restore', onProgress =>
      replaceData(openedBackup, onProgress),
    ).catch(showError);
  }

  return {
    progress,
    openedBackup,
    errorMessage,
    isChoosingFile,
    chooseFile,
    requestRestore,
  };
}
