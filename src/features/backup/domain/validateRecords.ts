import {CATEGORY_KINDS} from '@/database/enums';

import {
  TABLE_NAMES,
  type BackupRecord,
  type BackupRecords,
  type TableName,
} from './backup';
import {BackupError} from './backupError';

type UntypedRecord = Record<string, unknown>;

/** As in SQL, a key with a null field never conflicts. */
const UNIQUE_KEYS: {[Table in TableName]: (keyof BackupRecord<Table>)[][]} = {
  categories: [['id'], ['defaultKey']],
  budgets: [['categoryId', 'startMonth']],
  businessShares: [['categoryId', 'year']],
  accounts: [['id']],
  paymentMethods: [['id'], ['defaultKey']],
  presets: [['id']],
  fixedRules: [['id']],
  receipts: [['id']],
  entries: [['id'], ['fixedRuleId', 'fixedMonth']],
  accountMoves: [['id'], ['entryId']],
  fridgeItems: [['id']],
  shelfLifeRules: [['keyword']],
  shoppingItems: [['id']],
  staples: [['id']],
};

/** A field name references the same table wherever it occurs. */
const REFERENCED_TABLES = {
  categoryId: 'categories',
  accountId: 'accounts',
  defaultAccountId: 'accounts',
  paymentMethodId: 'paymentMethods',
  fixedRuleId: 'fixedRules',
  receiptId: 'receipts',
  entryId: 'entries',
} as const;

function validateUniqueKey(
  table: TableName,
  tableRecords: UntypedRecord[],
  fields: string[],
): void {
  const seenKeys = new Set<string>();
  tableRecords.forEach((record, index) => {
    const values = fields.map(field => record[field]);
    if (values.includes(null)) return;
    const key = values.join('/');
    if (seenKeys.has(key)) {
      throw new BackupError(
        'duplicateRecord',
        `${table}[${index}].${fields.join('+')}`,
      );
    }
    seenKeys.add(key);
  });
}

export function validateUniqueKeys(records: BackupRecords): void {
  for (const table of TABLE_NAMES) {
    for (const fields of UNIQUE_KEYS[table]) {
      validateUniqueKey(table, records[table], fields);
    }
  }
}

function findDanglingIndex(
  tableRecords: UntypedRecord[],
  field: string,
  existingIds: Set<string>,
): number {
  return tableRecords.findIndex(record => {
    const id = record[field];
    return typeof id === 'string' && !existingIds.has(id);
  });
}

export function validateReferences(records: BackupRecords): void {
  for (const [field, referencedTable] of Object.entries(REFERENCED_TABLES)) {
    const existingIds = new Set(records[referencedTable].map(({id}) => id));
    for (const table of TABLE_NAMES) {
      const index = findDanglingIndex(records[table], field, existingIds);
      if (index !== -1) {
        throw new BackupError(
          'danglingReference',
          `${table}[${index}].${field}`,
        );
      }
    }
  }
}

/** The entry form needs a payment method and a category of each kind. */
export function validateRequiredRecords({
  paymentMethods,
  categories,
}: BackupRecords): void {
  if (paymentMethods.length === 0) throw new BackupError('noPaymentMethod');
  for (const kind of CATEGORY_KINDS) {
    if (!categories.some(category => category.kind === kind)) {
      throw new BackupError('noCategory');
    }
  }
}
