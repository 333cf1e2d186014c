import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {ProgressRunner} from '@/components/ui';
import {useServices} from '@/providers/ServicesContext';
import type {PickedFile} from '@/services/documentPicker';

import {openBackup, type OpenedBackup} from '../../data/openBackup';
import {discardTemporaryPath} from '../../data/temporaryFiles';
import {formatBackupError} from '../formatBackupError';

export interface BackupFile {
  openedBackup: OpenedBackup | null;
  errorMessage: string | null;
  /** Stays true while the picker copies or downloads the chosen file. */
  isChoosingFile: boolean;
  chooseFile(): Promise<void>;
  closeWithError(error: unknown): void;
}

/** Picks and opens a backup. Its extracted files are deleted when it is closed or replaced. */
export function useBackupFile(
  runWithProgress: ProgressRunner['runWithProgress'],
): BackupFile {
  const {t} = useTranslation();
  const {archiver, documentPicker, fileSystem} = useServices();
  const [openedBackup, setOpenedBackup] = useState<OpenedBackup | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [isChoosingFile, setIsChoosingFile] = useState(false);

  useEffect(() => {
    if (!openedBackup) return undefined;
    return () => {
      discardTemporaryPath(fileSystem, openedBackup.workingDirectory);
    };
  }, [fileSystem, openedBackup]);

  function closeWithError(error: unknown): void {
    setOpenedBackup(null);
    setErrorMessage(formatBackupError(t, error, 'restore.failed'));
  }

  function openFile(file: PickedFile): Promise<OpenedBackup> {
    return runWithProgress(
      t('restore.openingTitle'),
      t('restore.openingSteps', {returnObjects: true}),
      onProgress => openBackup({archiver, fileSystem}, file, onProgress),
    );
  }

  async function chooseFile(): Promise<void> {
    setIsChoosingFile(true);
    try {
      const [file] = await documentPicker.pickFiles({allowMultiple: false});
      if (file) setOpenedBackup(await openFile(file));
    } catch (error) {
      closeWithError(error);
    } finally {
      setIsChoosingFile(false);
    }
  }

  return {
    openedBackup,
    errorMessage,
    isChoosingFile,
    chooseFile,
    closeWithError,
  };
}
