import type {SkipCause} from '../../ledgerCsv';
import {
  NOTE_COLUMNS,
  type Column,
  type CsvFormat,
  type Row,
  type RowFields,
} from '../csvFormat';
import {parseAmount} from '../parseAmount';
import {hasBusinessCategory, isEatingOut} from './subcategories';

/** A spreadsheet may rewrite `1` as `1.0` or `TRUE`. Null means that the cell is not a flag. */
function readFlag(row: Row, column: Column): boolean | null {
  const keyword = row.getKeyword(column);
  const value = parseAmount(row.getText(column));
  if (value === 1 || keyword === 'true') return true;
  if (value === 0 || keyword === 'false') return false;
  return null;
}

function findExclusion(row: Row): SkipCause | null {
  const isTransfer =
    row.getText('isTransfer') !== '' && readFlag(row, 'isTransfer');
  if (isTransfer === null)
    return {reason: 'unknownFlag', value: row.getText('isTransfer')};
  if (isTransfer) return {reason: 'transfer'};
  const isCounted = readFlag(row, 'isCounted');
  if (isCounted === null)
    return {reason: 'unknownFlag', value: row.getText('isCounted')};
  return isCounted ? null : {reason: 'excluded'};
}

function readFields(row: Row): RowFields | SkipCause {
  const exclusion = findExclusion(row);
  if (exclusion) return exclusion;

  const isIncome = row.getKeyword('category') === '収入';
  const institutionName = row.getText('paymentMethod');
  return {
    kind: isIncome ? 'income' : 'expense',
    isBusiness: hasBusinessCategory(row),
    amountText: row.getText('amount'),
    categoryName: row.getText(
      isIncome || isEatingOut(row) ? 'subcategory' : 'category',
    ),
    paymentMethodName: institutionName === 'なし' ? '' : institutionName,
    noteParts: NOTE_COLUMNS.map(row.getText),
  };
}

export const MONEY_FORWARD_FORMAT: CsvFormat = {
  source: 'moneyForward',
  headerSpellings: {
    isCounted: ['計算対象'],
    date: ['日付'],
    store: ['内容'],
    amount: ['金額（円）', '金額'],
    paymentMethod: ['保有金融機関'],
    category: ['大項目'],
    subcategory: ['中項目'],
    memo: ['メモ'],
    isTransfer: ['振替'],
  },
  requiredColumns: ['isCounted', 'date', 'amount', 'category', 'isTransfer'],
  expenseSign: -1,
  readFields,
};
