import {useTranslation} from 'react-i18next';

import {type Progress, useProgress} from '@/components/ui';
import type {EntryFilter} from '@/features/ledger/domain/entryFilter';
import {useDatabase} from '@/providers/DatabaseContext';
import {useShowToast} from '@/providers/OverlayProvider';
import {useServices} from '@/providers/ServicesContext';
import {useToday} from '@/providers/TodayProvider';
import {useAppMutation} from '@/providers/useAppMutation';
import {CSV_MIME_TYPE, writeCsvFile} from '@/utils/csvFile';

import {exportLedgerCsv} from '../../data/exportRepository';

interface CsvExport {
  progress: Progress | null;
  saveCsv(): Promise<unknown>;
  shareCsv(): Promise<unknown>;
}

export function useCsvExport(filter: EntryFilter): CsvExport {
  const {t} = useTranslation();
  const {documentPicker, fileSystem, sharing} = useServices();
  const database = useDatabase();
  const showToast = useShowToast();
  const today = useToday();
  const {progress, runWithProgress} = useProgress();

  function writeFile(): Promise<string> {
    return runWithProgress(
      t('csvExport.progressTitle'),
      t('csvExport.steps', {returnObjects: true}),
      async onProgress =>
        writeCsvFile(
          fileSystem,
          `okatte-entries-${today}.csv`,
          await exportLedgerCsv(database, filter, t, onProgress),
        ),
    );
  }

  const saveCsv = useAppMutation(async () => {
    const path = await writeFile();
    const result = await documentPicker.saveFile(path, CSV_MIME_TYPE);
    if (result === 'saved') showToast({message: t('csvExport.saved')});
  }, 'errors.exportFailed');

  const shareCsv = useAppMutation(async () => {
    const path = await writeFile();
    await sharing.shareFile(path, CSV_MIME_TYPE);
  }, 'errors.exportFailed');

  return {progress, saveCsv, shareCsv};
}
