import type {EntryKind, Purpose} from '../../../database/enums';
import type {IsoDate} from '../../../utils/dates';

export const MAX_CSV_BYTE_COUNT = 50_000_000;

export const CSV_SOURCES = [
  'zaim',
  'moneyForward',
  'okatte',
  'spreadsheet',
] as const;
export type CsvSource = (typeof CSV_SOURCES)[number];

/** The row cannot be read. The user can correct it and import the file again. */
export const ERROR_REASONS = [
  'columnCountMismatch',
  'missingDate',
  'invalidDate',
  'ambiguousDate',
  'dateTooLate',
  'invalidAmount',
  'ambiguousAmount',
  'amountTooLarge',
  'negativeIncome',
  'foreignCurrency',
  'unknownKind',
  'unknownPurpose',
  'unknownFlag',
  'noteTooLong',
] as const;

export const SKIP_REASONS = [
  ...ERROR_REASONS,
  'duplicate',
  'transfer',
  'balance',
  'excluded',
  'zeroAmount',
  'total',
] as const;
export type SkipReason = (typeof SKIP_REASONS)[number];

export interface CsvEntry {
  /** The row's number in a spreadsheet: the first row of the file is 1. */
  rowNumber: number;
  kind: EntryKind;
  date: IsoDate;
  amount: number;
  purpose: Purpose | null;
  /** Empty when the row has none, as is `paymentMethodName`. */
  categoryName: string;
  paymentMethodName: string;
  note: string;
}

export interface SkipCause {
  reason: SkipReason;
  /** The cell that could not be read. */
  value?: string;
}

/** The user recognizes the row by its date, description and amount, any of which it may lack. */
export interface SkippedRow extends SkipCause {
  rowNumber: number;
  dateText: string;
  description: string;
  amount: number | null;
}

/** Every data row is in exactly one of the two lists, in file order. */
export interface LedgerCsv {
  source: CsvSource;
  entries: CsvEntry[];
  skippedRows: SkippedRow[];
}
