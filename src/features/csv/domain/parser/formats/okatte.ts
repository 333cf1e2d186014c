import {unescapeCsvText} from '../../../../../utils/csv';
import type {SkipCause} from '../../ledgerCsv';
import {
  NOTE_COLUMNS,
  type Column,
  type CsvFormat,
  type Row,
  type RowFields,
} from '../csvFormat';
import {indexSpellings} from '../keywords';

// An export writes the app's translations. When one changes, add the new spelling here and keep
// the old one, so that older files stay readable.

const KINDS = indexSpellings({
  expense: ['Expense', '支出', 'Expenses', 'Spending', 'Payment'],
  refund: ['Refund', '返金', '返品'],
  income: ['Income', '収入'],
  businessIncome: ['Business income', '事業収入'],
});

const PURPOSES = indexSpellings({
  living: ['Living', '生活', '生活費', ''],
  business: ['Business', '事業', '経費'],
});

function readFields(row: Row): RowFields | SkipCause {
  const kind = KINDS.get(row.getKeyword('kind'));
  if (!kind) return {reason: 'unknownKind', value: row.getText('kind')};
  const purpose = PURPOSES.get(row.getKeyword('purpose'));
  if (!purpose)
    return {reason: 'unknownPurpose', value: row.getText('purpose')};

  const readText = (column: Column): string =>
    unescapeCsvText(row.getText(column));
  return {
    kind: kind === 'businessIncome' ? 'income' : kind,
    isBusiness: kind === 'businessIncome' || purpose === 'business',
    amountText: row.getText('amount'),
    categoryName: readText('category'),
    paymentMethodName: readText('paymentMethod'),
    noteParts: NOTE_COLUMNS.map(readText),
  };
}

/** A table that the user keeps by hand. */
export const SPREADSHEET_FORMAT: CsvFormat = {
  source: 'spreadsheet',
  headerSpellings: {
    date: ['Date', '日付'],
    kind: ['Kind', '種類', 'Type', '種別', '収支'],
    amount: ['Amount', '金額', '金額（円）', 'Amount (JPY)', 'Amount (yen)'],
    currency: ['Currency', '通貨'],
    category: ['Category', 'カテゴリ', 'カテゴリー', '費目'],
    paymentMethod: ['Payment method', '支払い方法', '支払方法'],
    purpose: ['Purpose', '用途'],
    store: ['Store', 'お店'],
    item: ['Item', '品目', 'Description', '内容'],
    memo: ['Note', 'メモ', 'Notes', 'Memo', '備考'],
  },
  requiredColumns: ['date', 'kind', 'amount'],
  expenseSign: 1,
  readFields,
};

/** The account column identifies an export. Its values are not imported. */
export const OKATTE_FORMAT: CsvFormat = {
  ...SPREADSHEET_FORMAT,
  source: 'okatte',
  headerSpellings: {
    ...SPREADSHEET_FORMAT.headerSpellings,
    account: ['Account', '口座'],
  },
};
