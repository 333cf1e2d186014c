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

import {exportBackup} from '../../data/exportBackup';
import {discardTemporaryPath} from '../../data/temporaryFiles';
import {createBackupTimestamps} from '../../domain/backupStatus';
import {formatBackupError} from '../formatBackupError';

const ZIP_MIME_TYPE = 'application/zip';

type Destination = 'file' | 'shareSheet';

interface BackupExport {
  progress: Progress | null;
  /** Set until the system has finished copying or sharing the archive. */
  pendingDestination: Destination | null;
  errorMessage: string | null;
  startExport(destination: Destination): Promise<void>;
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
  const [pendingDestination, setPendingDestination] =
    useState<Destination | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function saveArchive(archivePath: string): Promise<boolean> {
    try {
      return (
        (await services.documentPicker.saveFile(archivePath, ZIP_MIME_TYPE)) ===
        'saved'
      );
    } finally {
      await discardTemporaryPath(services.fileSystem, archivePath);
    }
  }

  // The archive stays until the next cold start, because the receiving app may still be reading it.
  async function shareArchive(archivePath: string): Promise<boolean> {
    const result = await services.sharing.shareFile(archivePath, ZIP_MIME_TYPE);
    if (result !== 'unknown') return result === 'shared';
    return requestConfirmation({
      title: t('backup.shareQuestion.title'),
      message: t('backup.shareQuestion.message'),
      confirmLabel: t('backup.shareQuestion.confirm'),
      cancelLabel: t('backup.shareQuestion.cancel'),
    });
  }

  async function exportToDestination(destination: Destination): Promise<void> {
    const now = services.clock.getNow();
    const {settings} = settingsStore.getState();
    const archivePath = await runWithProgress(
      t('backup.operations.export'),
      {
        writeRecords: t('backup.steps.writeRecords'),
        copyImages: t('backup.steps.copyImages'),
        createArchive: t('backup.steps.createArchive'),
      },
      onProgress =>
        exportBackup(database, services, {settings, now, onProgress}),
    );
    const deliverArchive = destination === 'file' ? saveArchive : shareArchive;
    if (!(await deliverArchive(archivePath))) return;

    services.device.playHaptic('success');
    showToast({message: t('backup.exported')});
    await updateSettings(createBackupTimestamps(now.toISOString()));
  }

  async function startExport(destination: Destination): Promise<void> {
    setErrorMessage(null);
    setPendingDestination(destination);
    try {
      await exportToDestination(destination);
    } catch (error) {
      setErrorMessage(formatBackupError(t, error, 'errors.exportFailed'));
    } finally {
      setPendingDestination(null);
    }
  }

  return {progress, pendingDestination, errorMessage, startExport};
}
