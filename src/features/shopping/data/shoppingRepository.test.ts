import {listInStockItems} from '@/features/fridge/data/fridgeRepository';
import {createTestDatabase} from '@test/createTestDatabase';
import {buildFridgeItem} from '@test/factories';

import {
  addShoppingItem,
  insertShoppingItems,
  listShoppingItems,
  moveItemsToFridge,
  setShoppingItemChecked,
  undoMoveToFridge,
  updateShoppingItem,
} from './shoppingRepository';
import {createStaple, listStaples} from './stapleRepository';

let database;
let eggs;

beforeEach(async () => {
  database = await createTestDatabase();
  await addShoppingItem(database, {name: 'たまご', quantity: '10個'});
  [eggs] = await listShoppingItems(database);
});

it('keeps one row for たまご and タマゴ', async () => {
  await addShoppingItem(database, {name: 'タマゴ', quantity: ''});

  expect(await listShoppingItems(database)).toEqual([eggs]);
});

it('takes the new quantity of a name that is added again', async () => {
  await addShoppingItem(database, {name: 'たまご', quantity: '6個'});

  expect(await listShoppingItems(database)).toMatchObject([{quantity: '6個'}]);
});

it('unchecks a bought item that is added again', async () => {
  await setShoppingItemChecked(database, eggs.id, true);

  await addShoppingItem(database, {name: 'たまご', quantity: ''});

  expect(await listShoppingItems(database)).toMatchObject([{checked: false}]);
});

it('does not reinsert an item whose name is on the list', async () => {
  await insertShoppingItems(database, [{...eggs, id: 'deleted'}]);

  expect(await listShoppingItems(database)).toEqual([eggs]);
});

it('removes the staple of an item that is unmarked', async () => {
  await createStaple(database, {name: 'タマゴ', quantity: ''});

  await updateShoppingItem(database, eggs.id, {
    name: 'たまご',
    quantity: '',
    isStaple: false,
  });

  expect(await listStaples(database)).toEqual([]);
});

it('reverses a move to the fridge on undo', async () => {
  const fridgeItemIds = await moveItemsToFridge(
    database,
    [eggs],
    [buildFridgeItem()],
  );

  await undoMoveToFridge(database, [eggs], fridgeItemIds);

  expect(await listShoppingItems(database)).toEqual([eggs]);
  expect(await listInStockItems(database)).toEqual([]);
});
