import {applyImport, prepareImport} from '@/features/csv/data/importRepository';
import {parseLedgerCsv} from '@/features/csv/domain/parseLedgerCsv';

import {encodeLines} from './csvFixtures';
import {TODAY} from './factories';

/** Each file is an array of lines. */
export function planFiles(database, ...files) {
  const parsedFiles = files.map((lines, index) => ({
    fileName: `${index + 1}.csv`,
    ...parseLedgerCsv(encodeLines(...lines)),
  }));
  return prepareImport(database, parsedFiles, TODAY);
}

/** Returns the import batch id. */
export async function importFiles(database, ...files) {
  return applyImport(database, await planFiles(database, ...files));
}
