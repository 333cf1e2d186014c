import {createEntries} from '@/features/ledger/data/entryRepository';
import {createTestDatabase} from '@test/createTestDatabase';
import {buildExpense} from '@test/factories';
import {insertClosedItems} from '@test/insertClosedItems';

import {getFoodLoss, listFoodLossHistory} from './foodLossRepository';

const JANUARY = {start: '2027-01-01', end: '2027-01-31'};

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

it('does not count eating out as food spending', async () => {
  await createEntries(database, [
    buildExpense({amount: 2_000}),
    buildExpense({amount: 900, categoryId: 'eatingOut'}),
  ]);

  expect(await getFoodLoss(database, JANUARY)).toMatchObject({
    foodSpending: 2_000,
  });
});

it('assigns an item to the month in which it was discarded', async () => {
  await insertClosedItems(database, [
    {name: 'Tofu', purchasedOn: '2026-12-20', closedOn: '2026-12-31'},
    {name: 'Milk', purchasedOn: '2026-12-20', closedOn: '2027-01-01'},
  ]);

  expect(await getFoodLoss(database, JANUARY)).toMatchObject({
    items: [{name: 'Milk'}],
  });
});

it('does not count an item that was used up', async () => {
  await insertClosedItems(database, [{status: 'usedUp', price: 300}]);

  expect(await getFoodLoss(database, JANUARY)).toMatchObject({items: []});
});

it('finds the food group from the name', async () => {
  await insertClosedItems(database, [{name: '国産 豚ひき肉'}]);

  expect(await getFoodLoss(database, JANUARY)).toMatchObject({
    items: [{foodGroup: 'meat'}],
  });
});

it('lists the loss of the last six months, oldest first', async () => {
  await insertClosedItems(database, [
    {closedOn: '2026-07-31', price: 1},
    {closedOn: '2026-08-01', price: 20},
    {closedOn: '2027-01-31', price: 300},
  ]);

  const history = await listFoodLossHistory(database, '2027-01', 1);

  expect(history.map(month => month.lossAmount)).toEqual([20, 0, 0, 0, 0, 300]);
});

it('counts discarded and used-up items separately', async () => {
  await insertClosedItems(database, [
    {price: 300},
    {price: null},
    {status: 'usedUp', price: 500},
  ]);

  const history = await listFoodLossHistory(database, '2027-01', 1);

  expect(history.at(-1)).toEqual({
    month: '2027-01',
    lossAmount: 300,
    discardedCount: 2,
    usedUpCount: 1,
  });
});
