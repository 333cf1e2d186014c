import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {type Progress, useProgress} from '@/components/ui';
import {useDatabase} from '@/providers/DatabaseContext';
import {
  useRequestConfirmation,
  useShowToast,
} from '@/providers/OverlayProvider';
import {useServices} from '@/providers/ServicesContext';
import {
  useSettingsStore,
  useUpdateSettings,
} from '@/providers/SettingsProvider';
import type {ProgressListener} from '@/utils/progress';

import {exportBackup, type ExportStep} from '../../data/exportBackup';
import {discardTemporaryPath} from '../../data/temporaryFiles';
import {createBackupTimestamps} from '../../domain/backupStatus';
import {formatBackupError} from '../formatBackupError';

const ZIP_MIME_TYPE = 'application/zip';

interface BackupExport {
  progress: Progress | null;
  errorMessage: string | null;
  saveBackup(): Promise<void>;
  shareBackup(): Promise<void>;
}

export function useExportBackup(): BackupExport {
  const {t} = useTranslation();
  const database = useDatabase();
  const services = useServices();
  const settingsStore = useSettingsStore();
  const updateSettings = useUpdateSettings();
  const requestConfirmation = useRequestConfirmation();
  const showToast = useShowToast();
  const {progress, runWithProgress} = useProgress();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const stepLabels = t('backup.steps', {returnObjects: true});

  function createArchive(
    onProgress: ProgressListener<ExportStep>,
  ): Promise<string> {
    const {settings} = settingsStore.getState();
    const now = services.clock.getNow();
    return exportBackup(database, services, {settings, now, onProgress});
  }

  // The overlay stays during the copy, because an edit made meanwhile would count as backed up.
  function saveArchive(): Promise<boolean> {
    return runWithProgress(
      t('backup.progressTitle'),
      {...stepLabels, saveArchive: t('backup.saveStep')},
      async onProgress => {
        const path = await createArchive(onProgress);
        await onProgress('saveArchive', 0);
        const result = await services.documentPicker
          .saveFile(path, ZIP_MIME_TYPE)
          .finally(() => discardTemporaryPath(services.fileSystem, path));
        return result === 'saved';
      },
    );
  }

  // The archive stays until the next cold start, because the receiving app may still be reading it.
  async function shareArchive(): Promise<boolean> {
    const path = await runWithProgress(
      t('backup.progressTitle'),
      stepLabels,
      createArchive,
    );
    const result = await services.sharing.shareFile(path, ZIP_MIME_TYPE);
    if (result !== 'unknown') return result === 'shared';
    return requestConfirmation({
      title: t('backup.shareQuestion.title'),
      message: t('backup.shareQuestion.message'),
      confirmLabel: t('backup.shareQuestion.confirm'),
      cancelLabel: t('backup.shareQuestion.cancel'),
    });
  }

  /** `exportArchive` resolves to false when the user cancels. */
  async function runExport(
    exportArchive: () => Promise<boolean>,
  ): Promise<void> {
    setErrorMessage(null);
    try {
      if (!(await exportArchive())) return;
      services.device.playHaptic('success');
      showToast({message: t('backup.exported')});
      await updateSettings(
        createBackupTimestamps(services.clock.getNow().toISOString()),
      );
    } catch (error) {
      setErrorMessage(formatBackupError(t, error, 'errors.exportFailed'));
    }
  }

  return {
    progress,
    errorMessage,
    saveBackup: () => runExport(saveArchive),
    shareBackup: () => runExport(shareArchive),
  };
}
