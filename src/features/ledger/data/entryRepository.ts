import type {Database} from '@/database/database';
import {insertRows} from '@/database/insertRows';
import {createId, createTimestamp} from '@/database/values';
import {
  createAccountMoves,
  type AccountMoveInput,
} from '@/features/accounts/data/accountMoveRepository';
import {normalizeText} from '@/utils/normalizeText';

import {
  getSignedAmount,
  type Entry,
  type EntryInput,
  type EntryOrigin,
} from '../domain/entry';

function buildEntry(input: EntryInput & EntryOrigin): Entry {
  return {
    fixedRuleId: null,
    fixedMonth: null,
    importBatchId: null,
    importFingerprint: null,
    ...input,
    id: createId(),
    searchText: normalizeText(input.note),
    createdAt: createTimestamp(),
  };
}

function buildAccountMoves(entry: Entry): AccountMoveInput[] {
  const {id, accountId, date, createdAt} = entry;
  if (accountId === null) return [];
  return [
    {
      accountId,
      date,
      amount: getSignedAmount(entry),
      entryId: id,
      transferId: null,
      memo: '',
      createdAt,
    },
  ];
}

/** Writes complete rows with their account moves. It also undoes `deleteEntry`. */
export async function insertEntries(
  database: Database,
  entries: readonly Entry[],
): Promise<void> {
  await insertRows(database, 'entries', entries);
  await createAccountMoves(database, entries.flatMap(buildAccountMoves));
}

export function createEntries(
  database: Database,
  inputs: readonly (EntryInput & EntryOrigin)[],
): Promise<void> {
  return insertEntries(database, inputs.map(buildEntry));
}

export async function createEntry(
  database: Database,
  input: EntryInput,
): Promise<Entry> {
  const entry = buildEntry(input);
  await insertEntries(database, [entry]);
  return entry;
}

export async function findEntry(
  database: Database,
  entryId: string,
): Promise<Entry | null> {
  const entry = await database
    .selectFrom('entries')
    .selectAll()
    .where('id', '=', entryId)
    .executeTakeFirst();
  return entry ?? null;
}

/** Returns the deleted entry. The foreign key cascades to its account move. */
export async function deleteEntry(
  database: Database,
  entryId: string,
): Promise<Entry> {
  const entry = await findEntry(database, entryId);
  if (!entry) throw new Error(`No entry has entryId ${entryId}`);
  await database.deleteFrom('entries').where('id', '=', entryId).execute();
  return entry;
}

/** Replaces the row under the same id, which also rebuilds its account move. */
export async function updateEntry(
  database: Database,
  entryId: string,
  input: EntryInput,
): Promise<void> {
  const entry = await deleteEntry(database, entryId);
  await insertEntries(database, [
    {...entry, ...input, searchText: normalizeText(input.note)},
  ]);
}

export async function deleteImportedEntries(
  database: Database,
  importBatchId: string,
): Promise<void> {
  await database
    .deleteFrom('entries')
    .where('importBatchId', '=', importBatchId)
    .execute();
}
