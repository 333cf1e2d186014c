import {formatCsv, type CsvRow} from '@/utils/csv';

import {useServices} from './ServicesContext';

/** The returned function writes the rows to a temporary file and opens the share sheet. */
export function useShareCsv(): (
  fileName: string,
  rows: CsvRow[],
) => Promise<void> {
  const {fileSystem, sharing} = useServices();
  return async (fileName, rows) => {
    const path = `${fileSystem.temporaryDirectory}/${fileName}`;
    // The operating system can clear the directory at any time.
    await fileSystem.createDirectory(fileSystem.temporaryDirectory);
    await fileSystem.writeText(path, formatCsv(rows));
    await sharing.shareFile(path, 'text/csv');
  };
}
