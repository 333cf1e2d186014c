import {createTestDatabase} from '@test/createTestDatabase';
import {buildFridgeItem, TODAY} from '@test/factories';

import {
  closeFridgeItem,
  listClosedItems,
  undoCloseFridgeItem,
} from './fridgeHistoryRepository';
import {createFridgeItems, listInStockItems} from './fridgeRepository';

let database;
let eggs;

beforeEach(async () => {
  database = await createTestDatabase();
  [eggs] = await createFridgeItems(database, [
    buildFridgeItem({name: 'Eggs', quantity: 10, price: 300}),
  ]);
});

function closeEggs(overrides) {
  return closeFridgeItem(database, eggs.id, {
    status: 'discarded',
    closedOn: TODAY,
    ...overrides,
  });
}

function listHistory(overrides) {
  return listClosedItems(database, {offset: 0, limit: 10, ...overrides});
}

it('records a discarded part with its share of the price', async () => {
  await closeEggs({quantity: 2});

  expect(await listHistory()).toMatchObject([
    {status: 'discarded', quantity: 2, price: 60},
  ]);
});

it('keeps the remainder in stock', async () => {
  await closeEggs({quantity: 2});

  expect(await listInStockItems(database)).toMatchObject([
    {quantity: 8, price: 240},
  ]);
});

it('leaves nothing in stock when the part is the whole item', async () => {
  await closeEggs({quantity: 10});

  expect(await listInStockItems(database)).toEqual([]);
});

it('merges a part back on undo', async () => {
  await undoCloseFridgeItem(database, await closeEggs({quantity: 2}));

  expect(
    await database.selectFrom('fridgeItems').selectAll().execute(),
  ).toEqual([eggs]);
});

it('returns an item to stock on undo after it was closed twice', async () => {
  await closeEggs();

  await undoCloseFridgeItem(database, await closeEggs());

  expect(await listInStockItems(database)).toEqual([eggs]);
});

it('filters the history by status', async () => {
  await closeEggs({quantity: 1, status: 'usedUp'});
  await closeEggs({quantity: 2, status: 'discarded'});

  expect(await listHistory({status: 'usedUp'})).toMatchObject([{quantity: 1}]);
});

it('pages the history from the latest date', async () => {
  await closeEggs({quantity: 1, closedOn: '2027-01-17'});
  await closeEggs({quantity: 1, closedOn: '2027-01-19'});
  await closeEggs({quantity: 1, closedOn: '2027-01-18'});

  expect(await listHistory({offset: 1, limit: 2})).toMatchObject([
    {closedOn: '2027-01-18'},
    {closedOn: '2027-01-17'},
  ]);
});
