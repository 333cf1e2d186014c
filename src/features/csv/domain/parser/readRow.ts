import {
  MAX_AMOUNT,
  MAX_NAME_LENGTH,
  noteSchema,
} from '../../../../utils/validation';
import type {CsvEntry, SkipCause, SkippedRow} from '../ledgerCsv';
import type {DateParser} from './createDateParser';
import type {CsvFormat, Row, RowFields} from './csvFormat';
import {describeSkippedRow} from './describeSkippedRow';
import type {Header} from './findHeader';
import {isForeignAmount} from './isForeignAmount';
import {isMisaligned} from './isMisaligned';
import {parseAmount} from './parseAmount';

const NOTE_SEPARATOR = ' / ';

/** Matches `Subtotal` and `1月合計`. */
const TOTAL_LABEL_PATTERN = /(totals?|[合総小]計|^計)$/i;

function readAmount(
  {kind, isBusiness, amountText}: RowFields,
  {expenseSign}: CsvFormat,
): Pick<CsvEntry, 'kind' | 'amount' | 'purpose'> | SkipCause {
  const signedAmount = parseAmount(amountText);
  if (typeof signedAmount !== 'number') return signedAmount;
  const amount = Math.abs(signedAmount);
  if (amount === 0) return {reason: 'zeroAmount'};
  if (amount > MAX_AMOUNT) return {reason: 'amountTooLarge', value: amountText};

  if (kind === 'income') {
    if (signedAmount < 0) return {reason: 'negativeIncome', value: amountText};
    return {
      kind: isBusiness ? 'businessIncome' : 'income',
      amount,
      purpose: null,
    };
  }
  return {
    kind: Math.sign(signedAmount) === expenseSign ? kind : 'refund',
    amount,
    purpose: isBusiness ? 'business' : 'living',
  };
}

/** Only the first text is a label, because the note of an entry may also end in `合計`. */
function hasTotalLabel({cells}: Row): boolean {
  const label = cells
    .map(cell => cell.trim())
    .find(text => text !== '' && typeof parseAmount(text) !== 'number');
  return TOTAL_LABEL_PATTERN.test(label ?? '');
}

function truncateName(name: string): string {
  return [...name.replaceAll('\0', '')]
    .slice(0, MAX_NAME_LENGTH)
    .join('')
    .trim();
}

function readEntry(
  row: Row,
  header: Header,
  parseDate: DateParser,
): CsvEntry | SkipCause {
  const date = parseDate(row.getText('date'));
  if (typeof date !== 'string' && hasTotalLabel(row)) return {reason: 'total'};
  if (isMisaligned(row.cells, header)) return {reason: 'columnCountMismatch'};
  if (row.getText('date') === '') return {reason: 'missingDate'};
  if (typeof date !== 'string') return date;
  const fields = header.format.readFields(row);
  if ('reason' in fields) return fields;
  if (isForeignAmount(row, fields.amountText))
    return {reason: 'foreignCurrency', value: row.getText('currency')};
  const amountFields = readAmount(fields, header.format);
  if ('reason' in amountFields) return amountFields;
  const note = noteSchema.safeParse(
    fields.noteParts.filter(Boolean).join(NOTE_SEPARATOR),
  );
  if (!note.success) return {reason: 'noteTooLong'};

  return {
    rowNumber: row.number,
    date,
    ...amountFields,
    categoryName: truncateName(fields.categoryName),
    paymentMethodName: truncateName(fields.paymentMethodName),
    note: note.data,
  };
}

export function readRow(
  row: Row,
  header: Header,
  parseDate: DateParser,
): CsvEntry | SkippedRow {
  const result = readEntry(row, header, parseDate);
  return 'reason' in result ? describeSkippedRow(row, result) : result;
}
