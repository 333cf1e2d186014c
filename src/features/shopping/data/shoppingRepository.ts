import type {Database} from '@/database/database';
import {insertRows} from '@/database/insertRows';
import {createId, createTimestamp, toSqlBoolean} from '@/database/values';
import {
  createFridgeItems,
  deleteFridgeItems,
} from '@/features/fridge/data/fridgeRepository';
import type {FridgeItemInput} from '@/features/fridge/domain/fridgeItem';

import {
  findByName,
  type ShoppingInput,
  type ShoppingItem,
} from '../domain/shoppingItem';
import {setIsStaple} from './stapleRepository';

/** The newest item comes first. */
export async function listShoppingItems(
  database: Database,
): Promise<ShoppingItem[]> {
  const rows = await database
    .selectFrom('shoppingItems')
    .selectAll()
    .orderBy('createdAt', 'desc')
    .execute();
  return rows.map(row => ({...row, checked: row.checked === 1}));
}

/** Skips the items whose name is already on the list. */
export async function insertShoppingItems(
  database: Database,
  items: ShoppingItem[],
): Promise<void> {
  const listedItems = await listShoppingItems(database);
  const rows = items
    .filter(item => !findByName(listedItems, item.name))
    .map(item => ({...item, checked: toSqlBoolean(item.checked)}));
  await insertRows(database, 'shoppingItems', rows);
}

/** A name that is already listed keeps its row, which is unchecked and takes any new quantity. */
export async function addShoppingItem(
  database: Database,
  {name, quantity}: ShoppingInput,
): Promise<void> {
  const listedItem = findByName(await listShoppingItems(database), name);
  if (listedItem) {
    await database
      .updateTable('shoppingItems')
      .set({checked: 0, quantity: quantity || listedItem.quantity})
      .where('id', '=', listedItem.id)
      .execute();
  } else {
    await database
      .insertInto('shoppingItems')
      .values({
        id: createId(),
        name,
        quantity,
        checked: 0,
        createdAt: createTimestamp(),
      })
      .execute();
  }
}

/** Without `isStaple`, the staples stay as they are. */
export async function updateShoppingItem(
  database: Database,
  id: string,
  {isStaple, ...input}: ShoppingInput & {isStaple?: boolean},
): Promise<void> {
  await database
    .updateTable('shoppingItems')
    .set(input)
    .where('id', '=', id)
    .execute();
  if (isStaple !== undefined) await setIsStaple(database, input, isStaple);
}

export async function setShoppingItemChecked(
  database: Database,
  id: string,
  isChecked: boolean,
): Promise<void> {
  await database
    .updateTable('shoppingItems')
    .set({checked: toSqlBoolean(isChecked)})
    .where('id', '=', id)
    .execute();
}

export async function deleteShoppingItems(
  database: Database,
  ids: string[],
): Promise<void> {
  await database.deleteFrom('shoppingItems').where('id', 'in', ids).execute();
}

/** Removes `items` from the list, stocks `fridgeInputs` and returns the ids of the new fridge items. */
export async function moveItemsToFridge(
  database: Database,
  items: ShoppingItem[],
  fridgeInputs: FridgeItemInput[],
): Promise<string[]> {
  const fridgeItems = await createFridgeItems(database, fridgeInputs);
  await deleteShoppingItems(
    database,
    items.map(item => item.id),
  );
  return fridgeItems.map(item => item.id);
}

export async function undoMoveToFridge(
  database: Database,
  items: ShoppingItem[],
  fridgeItemIds: string[],
): Promise<void> {
  await deleteFridgeItems(database, fridgeItemIds);
  await insertShoppingItems(database, items);
}
