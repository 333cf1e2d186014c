import type {Database} from '@/database/database';
import {insertRows} from '@/database/insertRows';
import {createId} from '@/database/values';

import type {FridgeItem, FridgeItemInput} from '../domain/fridgeItem';

/** The earliest best-before date comes first. */
export function listInStockItems(database: Database): Promise<FridgeItem[]> {
  return database
    .selectFrom('fridgeItems')
    .selectAll()
    .where('status', '=', 'inStock')
    .orderBy('bestBefore')
    .orderBy('name')
    .orderBy('id')
    .execute();
}

export async function createFridgeItems(
  database: Database,
  inputs: FridgeItemInput[],
): Promise<FridgeItem[]> {
  const items = inputs.map((input): FridgeItem => ({
    ...input,
    id: createId(),
    status: 'inStock',
    closedOn: null,
  }));
  await insertRows(database, 'fridgeItems', items);
  return items;
}
