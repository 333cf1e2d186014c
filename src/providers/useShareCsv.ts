import {formatCsv, type CsvRow} from '@/utils/csv';
import {CSV_MIME_TYPE, writeCsvFile} from '@/utils/csvFile';

import {useServices} from './ServicesContext';

/** The returned function writes the rows to a temporary file and opens the share sheet. */
export function useShareCsv(): (
  fileName: string,
  rows: CsvRow[],
) => Promise<void> {
  const {fileSystem, sharing} = useServices();
  return async (fileName, rows) => {
    const path = await writeCsvFile(fileSystem, fileName, formatCsv(rows));
    await sharing.shareFile(path, CSV_MIME_TYPE);
  };
}
