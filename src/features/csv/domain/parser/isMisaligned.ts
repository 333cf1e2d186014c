import {NOTE_COLUMNS, type Column} from './csvFormat';
import type {Header} from './findHeader';

/** A typed row may end before these columns. */
const OMISSIBLE_COLUMNS: Column[] = [
  ...NOTE_COLUMNS,
  'paymentMethod',
  'purpose',
];

/** Matches the tab-joined cells `¥1` and `200`, which an unquoted `¥1,200` becomes. */
const SPLIT_AMOUNT_PATTERN =
  /(^|\t)[^\d\t]{0,3}[1-9]\d{0,2}\t\d{3}[円)]?(\t|$)/;

/** Whether the row was truncated, or has a delimiter inside an unquoted cell. */
export function isMisaligned(cells: string[], {columns}: Header): boolean {
  if (cells.length === columns.length) return false;
  const hasExtraText = cells
    .slice(columns.length)
    .some(cell => cell.trim() !== '');
  const isTruncated = columns
    .slice(cells.length)
    .some(column => column && !OMISSIBLE_COLUMNS.includes(column));
  return (
    hasExtraText ||
    isTruncated ||
    SPLIT_AMOUNT_PATTERN.test(cells.join('\t').normalize('NFKC'))
  );
}
