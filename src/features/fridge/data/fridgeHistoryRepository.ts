import {sql} from 'kysely';

import type {Database} from '@/database/database';
import {insertRows} from '@/database/insertRows';
import {createId} from '@/database/values';
import type {IsoDate} from '@/utils/dates';

import type {
  ClosedFridgeItem,
  ClosedStatus,
  FridgeItem,
} from '../domain/fridgeItem';
import {splitItem} from '../domain/splitItem';
import {
  deleteFridgeItems,
  getFridgeItem,
  updateFridgeItem,
} from './fridgeRepository';

interface CloseRequest {
  status: ClosedStatus;
  closedOn: IsoDate;
  /** The default is the whole item. */
  quantity?: number;
}

interface CloseResult {
  originalItem: FridgeItem;
  /** The closed item that was split off, or null when the whole item was closed. */
  partId: string | null;
}

interface HistoryPageRequest {
  status?: ClosedStatus;
  offset: number;
  limit: number;
}

/** Records all or part of an item as used up or discarded. */
export async function closeFridgeItem(
  database: Database,
  id: string,
  {status, closedOn, quantity}: CloseRequest,
): Promise<CloseResult> {
  const originalItem = await getFridgeItem(database, id);
  const {part, remainder} = splitItem(
    originalItem,
    quantity ?? originalItem.quantity,
  );
  if (remainder.quantity === 0) {
    await updateFridgeItem(database, id, {status, closedOn});
    return {originalItem, partId: null};
  }

  const partId = createId();
  await updateFridgeItem(database, id, remainder);
  await insertRows(database, 'fridgeItems', [
    {...part, id: partId, status, closedOn},
  ]);
  return {originalItem, partId};
}

export async function undoCloseFridgeItem(
  database: Database,
  {originalItem, partId}: CloseResult,
): Promise<void> {
  const {id, quantity, price} = originalItem;
  await updateFridgeItem(database, id, {quantity, price});
  await restoreFridgeItem(database, id);
  if (partId !== null) await deleteFridgeItems(database, [partId]);
}

export function restoreFridgeItem(
  database: Database,
  id: string,
): Promise<void> {
  return updateFridgeItem(database, id, {status: 'inStock', closedOn: null});
}

/** The latest `closedOn` comes first. */
export function listClosedItems(
  database: Database,
  {status, offset, limit}: HistoryPageRequest,
): Promise<ClosedFridgeItem[]> {
  const query = database
    .selectFrom('fridgeItems')
    .selectAll()
    .where('closedOn', 'is not', null)
    .$narrowType<{status: ClosedStatus; closedOn: IsoDate}>()
    .orderBy('closedOn', 'desc')
    // Every index ends with the rowid, so this order needs no sort.
    .orderBy(sql`rowid`, 'desc')
    .offset(offset)
    .limit(limit);
  return (status ? query.where('status', '=', status) : query).execute();
}
