import type {Database} from '@/database/database';
import {listClosedItems} from '@/features/fridge/data/fridgeHistoryRepository';
import {listInStockItems} from '@/features/fridge/data/fridgeRepository';
import type {
  ClosedFridgeItem,
  FridgeItem,
} from '@/features/fridge/domain/fridgeItem';

import type {ShoppingItem, Staple} from '../domain/shoppingItem';
import {listShoppingItems} from './shoppingRepository';
import {listStaples} from './stapleRepository';

const USED_UP_ITEM_LIMIT = 100;

export interface ShoppingOverview {
  items: ShoppingItem[];
  staples: Staple[];
  inStockItems: FridgeItem[];
  /** The most recent ones, which feed the suggestions. */
  usedUpItems: ClosedFridgeItem[];
}

/** The records that the Shopping tab shows. */
export async function getShoppingOverview(
  database: Database,
): Promise<ShoppingOverview> {
  return {
    items: await listShoppingItems(database),
    staples: await listStaples(database),
    inStockItems: await listInStockItems(database),
    usedUpItems: await listClosedItems(database, {
      status: 'usedUp',
      offset: 0,
      limit: USED_UP_ITEM_LIMIT,
    }),
  };
}
