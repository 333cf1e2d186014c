import {sql} from 'kysely';

import type {Database} from '@/database/database';
import {createId} from '@/database/values';
import type {IsoDate} from '@/utils/dates';

import {buildReceiptSearchText, type ReceiptInput} from '../domain/receipt';

const HAS_ENTRY = sql<boolean>`exists (select 1 from entries where entries.receiptId = receipts.id)`;

/** Resolves to the new receipt's id. */
export async function createReceipt(
  database: Database,
  input: ReceiptInput,
): Promise<string> {
  const id = createId();
  await database
    .insertInto('receipts')
    .values({
      ...input,
      id,
      lines: JSON.stringify(input.lines),
      searchText: buildReceiptSearchText(input),
    })
    .execute();
  return id;
}

/** Creates the receipt for a photo that is attached to an entry without being read. */
export function createImageOnlyReceipt(
  database: Database,
  imageFileName: string,
): Promise<string> {
  return createReceipt(database, {
    imageFileName,
    storeName: null,
    date: null,
    total: null,
    rawText: '',
    lines: [],
  });
}

export async function findReceiptImageFileName(
  database: Database,
  receiptId: string,
): Promise<string | null> {
  const receipt = await database
    .selectFrom('receipts')
    .select('imageFileName')
    .where('id', '=', receiptId)
    .executeTakeFirst();
  return receipt?.imageFileName ?? null;
}

/** Ignores a receipt whose entries were deleted. */
export async function hasSavedReceipt(
  database: Database,
  {date, total}: {date: IsoDate; total: number},
): Promise<boolean> {
  const receipt = await database
    .selectFrom('receipts')
    .select('id')
    .where('date', '=', date)
    .where('total', '=', total)
    .where(HAS_ENTRY)
    .limit(1)
    .executeTakeFirst();
  return receipt !== undefined;
}

/** Deletes every receipt without an entry. Its fridge items stay, with a null `receiptId`. */
export async function deleteUnreferencedReceipts(
  database: Database,
): Promise<void> {
  await database
    .deleteFrom('receipts')
    .where(({not}) => not(HAS_ENTRY))
    .execute();
}
