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

function hasSplitAmount(cells: string[]): boolean {
  return SPLIT_AMOUNT_PATTERN.test(cells.join('\t').normalize('NFKC'));
}

/** Whether the row was truncated, or has a delimiter inside an unquoted cell. */
export function isMisaligned(cells: string[], {columns}: Header): boolean {
  if (cells.length === columns.length) {
    // A split amount and an omitted last cell cancel out in the count.
    const amountIndex = columns.indexOf('amount');
    return (
      amountIndex >= 0 &&
      hasSplitAmount(cells.slice(amountIndex, amountIndex + 2))
    );
  }
  const hasExtraText = cells
    .slice(columns.length)
    .some(cell => cell.trim() !== '');
  const isTruncated = columns
    .slice(cells.length)
    .some(column => column && !OMISSIBLE_COLUMNS.includes(column));
  return hasExtraText || isTruncated || hasSplitAmount(cells);
}
