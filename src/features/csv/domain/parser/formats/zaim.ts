import type {SkipCause} from '../../ledgerCsv';
import {
  NOTE_COLUMNS,
  type Column,
  type CsvFormat,
  type Row,
  type RowFields,
} from '../csvFormat';
import {indexSpellings, normalizeKeyword} from '../keywords';
import {hasBusinessCategory, isEatingOut} from './subcategories';

const KINDS = indexSpellings({
  expense: ['payment', '支出'],
  income: ['income', '収入'],
  transfer: ['transfer', '振替'],
  balance: ['balance', '残高調整'],
});

/** The free tier writes the second one in the columns that it withholds. */
export const ZAIM_EMPTY_KEYWORDS = ['-', '（プレミアム会員で表示）'].map(
  normalizeKeyword,
);

function readFields(row: Row): RowFields | SkipCause {
  const kind = KINDS.get(row.getKeyword('kind'));
  if (!kind) return {reason: 'unknownKind', value: row.getText('kind')};
  if (kind === 'transfer' || kind === 'balance') return {reason: kind};
  if (row.getKeyword('isCounted').includes('含めない'))
    return {reason: 'excluded'};

  const readText = (column: Column): string =>
    ZAIM_EMPTY_KEYWORDS.includes(row.getKeyword(column))
      ? ''
      : row.getText(column);
  return {
    kind,
    isBusiness: hasBusinessCategory(row),
    amountText: row.getText(
      kind === 'income' ? 'incomeAmount' : 'expenseAmount',
    ),
    categoryName: readText(isEatingOut(row) ? 'subcategory' : 'category'),
    paymentMethodName: readText(
      kind === 'income' ? 'depositAccount' : 'paymentMethod',
    ),
    noteParts: NOTE_COLUMNS.map(readText),
  };
}

export const ZAIM_FORMAT: CsvFormat = {
  source: 'zaim',
  headerSpellings: {
    date: ['日付'],
    kind: ['方法'],
    category: ['カテゴリ', 'カテゴリー'],
    subcategory: ['カテゴリの内訳', 'ジャンル'],
    paymentMethod: ['支払元'],
    depositAccount: ['入金先'],
    item: ['品目', '商品', '名前'],
    memo: ['メモ'],
    store: ['お店', '場所'],
    currency: ['通貨', 'Currency'],
    incomeAmount: ['収入'],
    expenseAmount: ['支出'],
    unconvertedAmount: ['通貨変換前の金額', 'Price (Original)'],
    isCounted: ['集計の設定'],
  },
  requiredColumns: [
    'date',
    'kind',
    'category',
    'incomeAmount',
    'expenseAmount',
  ],
  expenseSign: 1,
  readFields,
};
