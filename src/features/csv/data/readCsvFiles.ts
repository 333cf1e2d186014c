import type {PickedFile} from '@/services/documentPicker';
import type {FileSystem} from '@/services/fileSystem';
import type {ProgressListener} from '@/utils/progress';

import {CsvFileError} from '../domain/CsvFileError';
import type {ParsedFile, RejectedFile} from '../domain/importPlan';
import {MAX_CSV_BYTE_COUNT} from '../domain/ledgerCsv';
import {parseLedgerCsv} from '../domain/parseLedgerCsv';

export interface CsvFiles {
  parsedFiles: ParsedFile[];
  rejectedFiles: RejectedFile[];
}

/** The limit applies to the files together, because all their rows are in memory at once. */
async function validateTotalSize(
  fileSystem: FileSystem,
  files: PickedFile[],
): Promise<void> {
  let byteCount = 0;
  for (const {path} of files) byteCount += await fileSystem.getFileSize(path);
  if (byteCount > MAX_CSV_BYTE_COUNT)
    throw new CsvFileError('tooLarge', byteCount);
}

/** Parses the picker's temporary copies and deletes them. One bad file does not stop the others. */
export async function readCsvFiles(
  fileSystem: FileSystem,
  files: PickedFile[],
  onProgress?: ProgressListener<'readFiles'>,
): Promise<CsvFiles> {
  const parsedFiles: ParsedFile[] = [];
  const rejectedFiles: RejectedFile[] = [];

  async function readFile({name: fileName, path}: PickedFile): Promise<void> {
    try {
      parsedFiles.push({
        fileName,
        ...parseLedgerCsv(await fileSystem.readBytes(path)),
      });
    } catch (error) {
      rejectedFiles.push({fileName, error});
    }
  }

  try {
    await validateTotalSize(fileSystem, files);
    for (const [index, file] of files.entries()) {
      await readFile(file);
      await onProgress?.('readFiles', (index + 1) / files.length);
    }
    return {parsedFiles, rejectedFiles};
  } finally {
    await Promise.allSettled(
      files.map(({path}) => fileSystem.deletePath(path)),
    );
  }
}
