import type {SkipCause, SkippedRow} from '../ledgerCsv';
import {AMOUNT_COLUMNS, NOTE_COLUMNS, type Column, type Row} from './csvFormat';
import {parseAmount} from './parseAmount';

function joinCells(row: Row, columns: Column[], separator: string): string {
  return columns
    .filter(column => row.getKeyword(column) !== '')
    .map(row.getText)
    .join(separator);
}

/** A Zaim transfer has a zero in both its expense and its income column. */
function findAmount(row: Row): number | null {
  for (const column of AMOUNT_COLUMNS) {
    const amount = parseAmount(row.getText(column));
    if (typeof amount === 'number' && amount !== 0) return Math.abs(amount);
  }
  return null;
}

export function describeSkippedRow(row: Row, cause: SkipCause): SkippedRow {
  const skippedRow = {rowNumber: row.number, ...cause};
  if (cause.reason === 'columnCountMismatch') {
    return {
      ...skippedRow,
      dateText: '',
      description: row.cells.join(' | '),
      amount: null,
    };
  }
  const hasUsableAmount =
    cause.reason !== 'foreignCurrency' && cause.reason !== 'amountTooLarge';
  return {
    ...skippedRow,
    dateText: row.getText('date'),
    description:
      joinCells(row, NOTE_COLUMNS, ' / ') ||
      joinCells(row, ['category'], '') ||
      joinCells(row, ['paymentMethod', 'depositAccount'], ' → '),
    amount: hasUsableAmount ? findAmount(row) : null,
  };
}
