import {createTestDatabase} from '@test/createTestDatabase';
import {buildFridgeItem, TODAY} from '@test/factories';

import {closeFridgeItem} from './fridgeHistoryRepository';
import {
  countUrgentItems,
  createFridgeItems,
  listInStockItems,
} from './fridgeRepository';

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

function createItemsDueOn(...dates) {
  return createFridgeItems(
    database,
    dates.map(bestBefore => buildFridgeItem({bestBefore})),
  );
}

it('lists the earliest best-before date first', async () => {
  await createItemsDueOn('2027-02-01', '2027-01-20');

  expect(await listInStockItems(database)).toMatchObject([
    {bestBefore: '2027-01-20'},
    {bestBefore: '2027-02-01'},
  ]);
});

it('counts items that are expired or due within two days as urgent', async () => {
  await createItemsDueOn('2027-01-01', '2027-01-21', '2027-01-22');

  expect(await countUrgentItems(database, TODAY)).toBe(2);
});

it('does not count a closed item as urgent', async () => {
  const [item] = await createItemsDueOn(TODAY);

  await closeFridgeItem(database, item.id, {status: 'usedUp', closedOn: TODAY});

  expect(await countUrgentItems(database, TODAY)).toBe(0);
});
