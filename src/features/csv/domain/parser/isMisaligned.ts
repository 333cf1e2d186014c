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

/** Matches `1,200` and `250,000`, but not `500,109`, which is a usual price and a note. */
const LIKELY_GROUPED_AMOUNT_PATTERN =
  /^\D{0,3}[1-9](\d?,\d{3}|\d\d,(0\d\d|\d00))[円)]?$/;

/** Whether an amount and the cell after it may be the halves of an unquoted `1,200`. */
function hasSplitAmount(
  cells: string[],
  {columns}: Header,
  amountPattern: RegExp,
): boolean {
  return AMOUNT_COLUMNS.filter(column => columns.includes(column)).some(
    column => {
      const index = columns.indexOf(column);
      const text = `${cells[index]},${cells[index + 1] ?? ''}`;
      return amountPattern.test(text.normalize('NFKC').trim());
    },
  );
}

/** Whether the row was truncated, or has a delimiter inside an unquoted cell. */
export function isMisaligned(cells: string[], header: Header): boolean {
  const {columns} = header;
  if (cells.length === columns.length) {
    // A split amount and an omitted last cell cancel out in the count.
    return hasSplitAmount(cells, header, LIKELY_GROUPED_AMOUNT_PATTERN);
  }

  const hasExtraText = cells
    .slice(columns.length)
    .some(cell => cell.trim() !== '');
  const isTruncated = columns
    .slice(cells.length)
    .some(column => column && !OMISSIBLE_COLUMNS.includes(column));
  return (
    hasExtraText ||
    isTruncated ||
    hasSplitAmount(cells, header, GROUPED_AMOUNT_PATTERN)
  );
}
