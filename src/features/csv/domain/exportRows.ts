import type {TFunction} from 'i18next';

import type {EntryInput} from '@/features/ledger/domain/entry';
import type {EntryOptions} from '@/features/ledger/domain/entryOptions';
import {getCategoryName, getPaymentMethodName} from '@/i18n/recordNames';
import type {CsvRow} from '@/utils/csv';

type ExportedEntry = Omit<EntryInput, 'receiptId'>;

export function buildHeaderRow(t: TFunction): string[] {
  return [
    t('common.date'),
    t('fields.kind'),
    t('common.amount'),
    t('fields.category'),
    t('fields.paymentMethod'),
    t('fields.account'),
    t('fields.purpose'),
    t('common.note'),
  ];
}

/** The header, then one row for each entry, in the language of `t`. */
export function buildExportRows(
  entries: ExportedEntry[],
  {categories, paymentMethods, accounts}: EntryOptions,
  t: TFunction,
): CsvRow[] {
  const categoryNames = new Map(
    categories.map(category => [category.id, getCategoryName(category, t)]),
  );
  const paymentMethodNames = new Map(
    paymentMethods.map(method => [method.id, getPaymentMethodName(method, t)]),
  );
  const accountNames = new Map<string | null, string>(
    accounts.map(account => [account.id, account.name]),
  );
  const kindNames = t('entryKinds', {returnObjects: true});
  const purposeNames = t('purposes', {returnObjects: true});

  const entryRows = entries.map(entry => [
    entry.date,
    kindNames[entry.kind],
    entry.amount,
    categoryNames.get(entry.categoryId) ?? '',
    paymentMethodNames.get(entry.paymentMethodId) ?? '',
    accountNames.get(entry.accountId) ?? '',
    entry.purpose ? purposeNames[entry.purpose] : '',
    entry.note,
  ]);
  return [buildHeaderRow(t), ...entryRows];
}
