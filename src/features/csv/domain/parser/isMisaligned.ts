import {AMOUNT_COLUMNS, NOTE_COLUMNS, type Column} from './csvFormat';
import type {Header} from './findHeader';

/** A typed row may end before these columns. */
const OMISSIBLE_COLUMNS: Column[] = [
  ...NOTE_COLUMNS,
  'paymentMethod',
  'account',
  'purpose',
];

/** Matches `¥1,200`. */
const GROUPED_AMOUNT_PATTERN = /^\D{0,3}[1-9]\d{0,2},\d{3}[円)]?$/;

/** Whether an amount and the cell after it may be the halves of an unquoted `1,200`. */
function hasSplitAmount(cells: string[], {columns}: Header): boolean {
  return AMOUNT_COLUMNS.filter(column => columns.includes(column)).some(
    column => {
      const index = columns.indexOf(column);
      const text = `${cells[index]},${cells[index + 1] ?? ''}`;
      return GROUPED_AMOUNT_PATTERN.test(text.normalize('NFKC').trim());
    },
  );
}

/** Whether the row was truncated, or has a delimiter inside an unquoted cell. */
export function isMisaligned(cells: string[], header: Header): boolean {
  const {columns} = header;
  if (cells.length === columns.length) return false;

  const hasExtraText = cells
    .slice(columns.length)
    .some(cell => cell.trim() !== '');
  const isTruncated = columns
    .slice(cells.length)
    .some(column => column && !OMISSIBLE_COLUMNS.includes(column));
  return hasExtraText || isTruncated || hasSplitAmount(cells, header);
}
