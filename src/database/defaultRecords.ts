import type {Kysely} from 'kysely';

import type {EmojiName} from '@/theme/emoji';
import type {PaletteColor} from '@/theme/tokens';

import type {
  CategoryKind,
  DefaultCategoryKey,
  DefaultPaymentMethodKey,
} from './enums';
import type {Tables} from './tables';
import {toSqlBoolean} from './values';

type DefaultCategory = [
  key: DefaultCategoryKey,
  kind: CategoryKind,
  icon: EmojiName,
  color: PaletteColor,
];

const DEFAULT_CATEGORIES: DefaultCategory[] = [
  ['food', 'expense', 'apple', 'green'],
  ['eatingOut', 'expense', 'noodles', 'orange'],
  ['household', 'expense', 'toiletPaper', 'sky'],
  ['transport', 'expense', 'train', 'teal'],
  ['housing', 'expense', 'house', 'indigo'],
  ['utilities', 'expense', 'lightBulb', 'yellow'],
  ['phone', 'expense', 'phone', 'violet'],
  ['health', 'expense', 'pill', 'red'],
  ['leisure', 'expense', 'palette', 'pink'],
  ['clothing', 'expense', 'shirt', 'sky'],
  ['social', 'expense', 'gift', 'red'],
  ['education', 'expense', 'books', 'teal'],
  ['taxAndInsurance', 'expense', 'governmentBuilding', 'slate'],
  ['supplies', 'expense', 'pencil', 'violet'],
  ['other', 'expense', 'package', 'slate'],
  ['salary', 'income', 'banknote', 'green'],
  ['bonus', 'income', 'partyPopper', 'yellow'],
  ['sales', 'income', 'briefcase', 'teal'],
  ['otherIncome', 'income', 'coin', 'slate'],
];

const INITIAL_PAYMENT_METHOD_KEYS: DefaultPaymentMethodKey[] = [
  'cash',
  'card',
  'eMoney',
  'bankTransfer',
];

/** The rows of a first launch. A default row's id is its `defaultKey`. */
export async function insertDefaultRecords(
  database: Kysely<Tables>,
): Promise<void> {
  const categories = DEFAULT_CATEGORIES.map(
    ([key, kind, icon, color], sortOrder) => ({
      id: key,
      defaultKey: key,
      kind,
      isFood: toSqlBoolean(key === 'food'),
      icon,
      color,
      sortOrder,
    }),
  );
  const paymentMethods = INITIAL_PAYMENT_METHOD_KEYS.map((key, sortOrder) => ({
    id: key,
    defaultKey: key,
    sortOrder,
  }));
  await database.insertInto('categories').values(categories).execute();
  await database.insertInto('paymentMethods').values(paymentMethods).execute();
}
