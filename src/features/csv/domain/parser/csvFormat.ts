import type {EntryKind} from '../../../../database/enums';
import type {CsvSource, SkipCause} from '../ledgerCsv';

export type Column =
  | 'date'
  | 'kind'
  | 'amount'
  | 'expenseAmount'
  | 'incomeAmount'
  | 'currency'
  | 'unconvertedAmount'
  | 'category'
  | 'subcategory'
  | 'paymentMethod'
  | 'account'
  | 'depositAccount'
  | 'purpose'
  | 'store'
  | 'item'
  | 'memo'
  | 'isCounted'
  | 'isTransfer';

/** Both functions return an empty string for a column that the file lacks. */
export interface Row {
  number: number;
  cells: string[];
  getText(column: Column): string;
  /** The cell after `normalizeKeyword`. */
  getKeyword(column: Column): string;
}

/** What a format makes of a row, before its date and amount are parsed. */
export interface RowFields {
  /** An `expense` becomes a refund when its amount has the opposite sign. */
  kind: Exclude<EntryKind, 'businessIncome'>;
  isBusiness: boolean;
  amountText: string;
  categoryName: string;
  paymentMethodName: string;
  noteParts: string[];
}

export interface CsvFormat {
  source: CsvSource;
  /** Error messages use the first spelling. */
  headerSpellings: Partial<Record<Column, readonly string[]>>;
  requiredColumns: Column[];
  /** The sign with which the format writes an expense. */
  expenseSign: 1 | -1;
  readFields(row: Row): RowFields | SkipCause;
}

export const NOTE_COLUMNS: Column[] = ['store', 'item', 'memo'];

export const AMOUNT_COLUMNS: Column[] = [
  'amount',
  'expenseAmount',
  'incomeAmount',
  'unconvertedAmount',
];
