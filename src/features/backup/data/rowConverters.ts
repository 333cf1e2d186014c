import type {Tables} from '@/database/tables';
import {toSqlBoolean} from '@/database/values';
import {buildReceiptSearchText} from '@/features/receipts/domain/receipt';
import {normalizeText} from '@/utils/normalizeText';

import type {BackupRecord, TableName} from '../domain/backup';

/** Each function encodes a record's booleans and arrays, and adds the derived columns. */
export const ROW_CONVERTERS: {
  [Table in TableName]: (record: BackupRecord<Table>) => Tables[Table];
} = {
  categories: category => ({
    ...category,
    isFood: toSqlBoolean(category.isFood),
  }),
  budgets: budget => budget,
  businessShares: share => share,
  accounts: account => account,
  paymentMethods: paymentMethod => paymentMethod,
  presets: preset => preset,
  fixedRules: rule => ({...rule, active: toSqlBoolean(rule.active)}),
  receipts: receipt => ({
    ...receipt,
    lines: JSON.stringify(receipt.lines),
    searchText: buildReceiptSearchText(receipt),
  }),
  entries: entry => ({...entry, searchText: normalizeText(entry.note)}),
  accountMoves: move => move,
  fridgeItems: item => item,
  shelfLifeRules: rule => ({
    ...rule,
    isFood: toSqlBoolean(rule.isFood),
    builtIn: toSqlBoolean(rule.builtIn),
  }),
  shoppingItems: item => ({...item, checked: toSqlBoolean(item.checked)}),
  staples: staple => staple,
};
