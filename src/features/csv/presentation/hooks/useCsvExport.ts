import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {type Progress, useProgress} from '@/components/ui';
import type {EntryFilter} from '@/features/ledger/domain/entryFilter';
import {useDatabase} from '@/providers/DatabaseContext';
import {useShowToast} from '@/providers/OverlayProvider';
import {useServices} from '@/providers/ServicesContext';
import {useToday} from '@/providers/TodayProvider';
import {useAppMutation} from '@/providers/useAppMutation';

import {exportLedgerCsv} from '../../data/exportRepository';

const CSV_MIME_TYPE = 'text/csv';

type Destination = 'shareSheet' | 'file';

interface CsvExport {
  progress: Progress | null;
  /** Also true while the share sheet or the save dialog is open. */
  isExporting: boolean;
  startExport(destination: Destination): Promise<void>;
}

export function useCsvExport(filter: EntryFilter): CsvExport {
  const {t} = useTranslation();
  const {documentPicker, fileSystem, sharing} = useServices();
  const database = useDatabase();
  const showToast = useShowToast();
  const {progress, runWithProgress} = useProgress();
  const [isExporting, setIsExporting] = useState(false);
  const path = `${fileSystem.temporaryDirectory}/okatte-entries-${useToday()}.csv`;

  const exportFile = useAppMutation(async (destination: Destination) => {
    await runWithProgress(
      t('csvExport.progressTitle'),
      t('csvExport.steps', {returnObjects: true}),
      async onProgress =>
        fileSystem.writeText(
          path,
          await exportLedgerCsv(database, filter, t, onProgress),
        ),
    );
    if (destination === 'shareSheet') {
      await sharing.shareFile(path, CSV_MIME_TYPE);
    } else if (
      (await documentPicker.saveFile(path, CSV_MIME_TYPE)) === 'saved'
    ) {
      showToast({message: t('csvExport.saved')});
    }
  }, 'errors.exportFailed');

  async function startExport(destination: Destination): Promise<void> {
    setIsExporting(true);
    await exportFile(destination);
    setIsExporting(false);
  }

  return {progress, isExporting, startExport};
}
