import {MAX_CSV_BYTE_COUNT} from './ledgerCsv';

const MESSAGES = {
  tooLarge: `byteCount must be at most ${MAX_CSV_BYTE_COUNT} (50 MB), received`,
  empty: 'The file is empty',
  unknownFormat:
    'No Okatte, Zaim or Money Forward ME header row was found; the file has another format, or control characters prevent decoding it',
  missingColumns: 'The header row lacks the required columns',
  duplicateColumn: 'The header row repeats the column',
  unbalancedQuote: 'A quoted cell is not closed correctly in row',
  tooManyNames: 'The number of new categories and payment methods exceeds',
};

type CsvFileErrorCode = keyof typeof MESSAGES;

/** No row can be imported. `detail` is the value with which the message ends. */
export class CsvFileError extends Error {
  readonly code: CsvFileErrorCode;
  readonly detail: string;

  constructor(code: CsvFileErrorCode, detail: string | number = '') {
    super(`${MESSAGES[code]} ${detail}`.trim());
    this.name = 'CsvFileError';
    this.code = code;
    this.detail = String(detail);
  }
}
