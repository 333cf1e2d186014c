import {countReferences} from '@/database/entryReferences';
import {createFixedRule} from '@/features/fixed-costs/data/fixedRuleRepository';
import {createEntry} from '@/features/ledger/data/entryRepository';
import {buildFixedRule} from '@test/accountHelpers';
import {createTestDatabase} from '@test/createTestDatabase';
import {buildExpense, TODAY} from '@test/factories';

import {CATEGORY_ICONS} from '../domain/categoryDraft';
import {
  createCategory,
  deleteCategory,
  listCategories,
  reorderCategories,
} from './categoryRepository';

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

async function listIds() {
  return (await listCategories(database)).map(category => category.id);
}

it('offers the icon of every default category', async () => {
  const icons = (await listCategories(database)).map(category => category.icon);

  expect(CATEGORY_ICONS).toEqual(expect.arrayContaining(icons));
});

it('adds a category after the others of its kind', async () => {
  const id = await createCategory(database, 'expense', {
    name: 'Pets',
    isFood: false,
    icon: 'dog',
    color: 'pink',
  });

  expect((await listIds()).slice(14, 17)).toEqual(['other', id, 'salary']);
});

it('keeps reordered income categories after the expense categories', async () => {
  await reorderCategories(database, [
    'sales',
    'salary',
    'bonus',
    'otherIncome',
  ]);

  expect((await listIds()).slice(-4)).toEqual([
    'sales',
    'salary',
    'bonus',
    'otherIncome',
  ]);
});

it('reassigns the entries, presets and rules of a deleted category', async () => {
  const {date, receiptId, ...preset} = buildExpense({categoryId: 'housing'});
  await database
    .insertInto('presets')
    .values({...preset, id: 'parking', name: 'Parking', createdAt: TODAY})
    .execute();
  await createFixedRule(
    database,
    buildFixedRule({categoryId: 'housing'}),
    TODAY,
  );

  await deleteCategory(database, 'housing', 'other');

  expect(await countReferences(database, 'categoryId', 'other')).toEqual([
    {source: 'entries', count: 1},
    {source: 'presets', count: 1},
    {source: 'fixedRules', count: 1},
  ]);
});

it("keeps the target's budget", async () => {
  const targetBudget = {
    categoryId: 'food',
    startMonth: '2027-01',
    amount: 40_000,
  };
  await database
    .insertInto('budgets')
    .values([
      targetBudget,
      {...targetBudget, categoryId: 'eatingOut', amount: 15_000},
    ])
    .execute();

  await deleteCategory(database, 'eatingOut', 'food');

  expect(await database.selectFrom('budgets').selectAll().execute()).toEqual([
    targetBudget,
  ]);
});

it("keeps the target's business percentage", async () => {
  const targetShare = {year: 2027, categoryId: 'housing', percentage: 30};
  await database
    .insertInto('businessShares')
    .values([
      targetShare,
      {...targetShare, categoryId: 'phone', percentage: 50},
    ])
    .execute();

  await deleteCategory(database, 'phone', 'housing');

  expect(
    await database.selectFrom('businessShares').selectAll().execute(),
  ).toEqual([targetShare]);
});

it('rejects a target of the other kind', async () => {
  await expect(deleteCategory(database, 'food', 'salary')).rejects.toThrow(
    'not another category of kind expense',
  );
});

it('rejects a category in use without a target', async () => {
  await createEntry(database, buildExpense({categoryId: 'food'}));

  await expect(deleteCategory(database, 'food', null)).rejects.toThrow(
    'FOREIGN KEY',
  );
});

it('rejects deleting the last category of a kind', async () => {
  for (const id of ['bonus', 'sales', 'otherIncome']) {
    await deleteCategory(database, id, null);
  }

  await expect(deleteCategory(database, 'salary', null)).rejects.toThrow(
    'last of kind income',
  );
});
