import {createCategory} from '@/features/categories/data/categoryRepository';
import {createEntry} from '@/features/ledger/data/entryRepository';
import {createTestDatabase} from '@test/createTestDatabase';
import {OKATTE_HEADER} from '@test/csvFixtures';
import {importFiles} from '@test/csvImport';
import {buildExpense} from '@test/factories';

import {listImportBatches, undoImport} from './importBatchRepository';

let database;
beforeEach(async () => {
  database = await createTestDatabase();
});

function importPetExpense(date = '2026-01-05') {
  return importFiles(database, [
    OKATTE_HEADER,
    `${date},Expense,900,Pets,Gift card`,
  ]);
}

function listCustomRows(table) {
  return database
    .selectFrom(table)
    .selectAll()
    .where('name', 'is not', null)
    .execute();
}

it('lists imports newest first', async () => {
  await importPetExpense('2026-02-01');
  await importPetExpense('2026-01-05');

  expect(await listImportBatches(database)).toMatchObject([
    {start: '2026-01-05', entryCount: 1},
    {start: '2026-02-01', entryCount: 1},
  ]);
});

it('deletes only the entries of the undone import', async () => {
  await createEntry(database, buildExpense({date: '2026-03-01'}));
  await importPetExpense('2026-02-01');

  await undoImport(database, await importPetExpense('2026-01-05'));

  expect(
    await database
      .selectFrom('entries')
      .select('date')
      .orderBy('date')
      .execute(),
  ).toEqual([{date: '2026-02-01'}, {date: '2026-03-01'}]);
});

it.each(['categories', 'paymentMethods'])(
  'deletes the %s that the import created',
  async table => {
    await undoImport(database, await importPetExpense());

    expect(await listCustomRows(table)).toEqual([]);
  },
);

it('keeps a category that the user created', async () => {
  await createCategory(database, 'expense', {
    name: 'Pets',
    isFood: false,
    icon: 'star',
    color: 'teal',
  });

  await undoImport(database, await importPetExpense());

  expect(await listCustomRows('categories')).toHaveLength(1);
});

it('keeps an imported category that another entry uses', async () => {
  const batchId = await importPetExpense();
  const [category] = await listCustomRows('categories');
  await createEntry(database, buildExpense({categoryId: category.id}));

  await undoImport(database, batchId);

  expect(await listCustomRows('categories')).toHaveLength(1);
});

it('keeps an imported category that has a budget', async () => {
  const batchId = await importPetExpense();
  const [category] = await listCustomRows('categories');
  await database
    .insertInto('budgets')
    .values({categoryId: category.id, startMonth: '2027-01', amount: 5000})
    .execute();

  await undoImport(database, batchId);

  expect(await listCustomRows('categories')).toHaveLength(1);
});

it('deletes a category shared by two imports with the last of them', async () => {
  const firstBatchId = await importPetExpense('2026-01-05');
  const secondBatchId = await importPetExpense('2026-02-01');

  await undoImport(database, firstBatchId);
  await undoImport(database, secondBatchId);

  expect(await listCustomRows('categories')).toEqual([]);
});

it('keeps the last payment method', async () => {
  const batchId = await importPetExpense();
  await database
    .deleteFrom('paymentMethods')
    .where('name', 'is', null)
    .execute();

  await undoImport(database, batchId);

  expect(await listCustomRows('paymentMethods')).toHaveLength(1);
});
