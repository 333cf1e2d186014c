import type {Database} from '@/database/database';
import {
  createFridgeItems,
  listInStockItems,
} from '@/features/fridge/data/fridgeRepository';
import {getEntryOptions} from '@/features/ledger/data/entryOptionsRepository';
import {createEntries} from '@/features/ledger/data/entryRepository';
import {createReceipt} from '@/features/receipts/data/receiptRepository';
import {
  listShelfLifeRules,
  saveShelfLifeCorrections,
} from '@/features/shelf-life/data/shelfLifeRepository';
import {
  deleteShoppingItems,
  listShoppingItems,
} from '@/features/shopping/data/shoppingRepository';

import type {ReviewChanges} from '../domain/review/buildReviewChanges';
import type {ReviewContext} from '../domain/review/reviewContext';

export async function getReviewContext(
  database: Database,
): Promise<ReviewContext> {
  return {
    entryOptions: await getEntryOptions(database),
    rules: await listShelfLifeRules(database),
    inStockItems: await listInStockItems(database),
    shoppingItems: await listShoppingItems(database),
  };
}

export async function saveReviewChanges(
  database: Database,
  changes: ReviewChanges,
): Promise<void> {
  const receiptId =
    changes.receipt && (await createReceipt(database, changes.receipt));
  await createEntries(
    database,
    changes.entries.map(entry => ({...entry, receiptId})),
  );
  await createFridgeItems(
    database,
    changes.fridgeItems.map(item => ({...item, receiptId})),
  );
  await deleteShoppingItems(database, changes.clearedShoppingItemIds);
  await saveShelfLifeCorrections(database, changes.corrections);
}
