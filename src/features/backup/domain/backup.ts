import * as z from 'zod';

import type {Tables} from '@/database/tables';
import {settingsSchema} from '@/store/settings';

import {
  accountMoveSchema,
  accountSchema,
  paymentMethodSchema,
} from './schemas/accountSchemas';
import {
  budgetSchema,
  businessShareSchema,
  categorySchema,
} from './schemas/categorySchemas';
import {timestampSchema} from './schemas/fieldSchemas';
import {
  fridgeItemSchema,
  shelfLifeRuleSchema,
  shoppingItemSchema,
  stapleSchema,
} from './schemas/kitchenSchemas';
import {
  entrySchema,
  fixedRuleSchema,
  presetSchema,
  receiptSchema,
} from './schemas/ledgerSchemas';

export const BACKUP_FORMAT = 'okatte-backup';

export type TableName = keyof Tables;

/**
 * The record schemas follow the database constraints, not the forms: a form's limits depend on
 * today's date and may change between versions, and a stored row must always be restorable.
 */
export const TABLE_SCHEMAS = {
  categories: z.array(categorySchema),
  budgets: z.array(budgetSchema),
  businessShares: z.array(businessShareSchema),
  accounts: z.array(accountSchema),
  paymentMethods: z.array(paymentMethodSchema),
  presets: z.array(presetSchema),
  fixedRules: z.array(fixedRuleSchema),
  receipts: z.array(receiptSchema),
  entries: z.array(entrySchema),
  accountMoves: z.array(accountMoveSchema),
  fridgeItems: z.array(fridgeItemSchema),
  shelfLifeRules: z.array(shelfLifeRuleSchema),
  shoppingItems: z.array(shoppingItemSchema),
  staples: z.array(stapleSchema),
} satisfies Record<TableName, z.ZodArray>;

/** In insertion order: a table references only the tables before it. */
export const TABLE_NAMES = Object.keys(TABLE_SCHEMAS) as TableName[];

/** The lock, the last tab and the backup timestamps describe one phone, not its data. */
export const backupSettingsSchema = settingsSchema.omit({
  lockEnabled: true,
  lastTab: true,
  lastBackupAt: true,
  firstChangeSinceBackupAt: true,
  backupReminderDismissedAt: true,
});

export const backupSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  schemaVersion: z.int().min(1),
  createdAt: timestampSchema,
  settings: backupSettingsSchema,
  ...TABLE_SCHEMAS,
});

export type Backup = z.infer<typeof backupSchema>;

export type BackupHeader = Omit<Backup, TableName>;

export type BackupRecord<Table extends TableName> = Backup[Table][number];

export type BackupRecords = {[Table in TableName]: BackupRecord<Table>[]};

export type RecordCounts = Record<TableName, number>;

export function countBackupRecords(records: BackupRecords): RecordCounts {
  return Object.fromEntries(
    TABLE_NAMES.map(table => [table, records[table].length]),
  ) as RecordCounts;
}

/** A first launch has only categories and payment methods. */
export function hasUserRecords({
  categories,
  paymentMethods,
  ...otherCounts
}: RecordCounts): boolean {
  return Object.values(otherCounts).some(count => count > 0);
}

/** The distinct image file names that `receipts` reference. */
export function listImageFileNames(
  receipts: readonly {imageFileName: string | null}[],
): string[] {
  return [
    ...new Set(receipts.flatMap(({imageFileName}) => imageFileName ?? [])),
  ];
}
