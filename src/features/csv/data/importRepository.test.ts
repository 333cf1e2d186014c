import {createAccount} from '@/features/accounts/data/accountRepository';
import {createTestDatabase} from '@test/createTestDatabase';
import {OKATTE_HEADER} from '@test/csvFixtures';
import {importFiles, planFiles} from '@test/csvImport';
import {buildAccount} from '@test/factories';

import {changeMappingTarget} from '../domain/importPlan';
import {applyImport} from './importRepository';

let database;
beforeEach(async () => {
  database = await createTestDatabase();
});

function importRows(...rows) {
  return importFiles(database, [OKATTE_HEADER, ...rows]);
}

function listRows(table) {
  return database.selectFrom(table).selectAll().execute();
}

async function listImportedRows(table) {
  return (await listRows(table)).filter(row => row.importBatchId !== null);
}

it('summarizes the dates, spending net of refunds, and income', async () => {
  const {summary} = await planFiles(database, [
    OKATTE_HEADER,
    '2026-03-01,Expense,1000,Food',
    '2026-01-05,Refund,300,Food',
    '2026-02-01,Business income,5000,Sales',
  ]);

  expect(summary).toEqual({
    entryCount: 3,
    spending: 700,
    income: 5000,
    start: '2026-01-05',
    end: '2026-03-01',
  });
});

it('skips a date more than one year ahead', async () => {
  const {skippedRows} = await planFiles(database, [
    OKATTE_HEADER,
    '2028-01-19,Expense,100,Food',
    '2028-01-20,Expense,100,Food',
  ]);

  expect(skippedRows).toMatchObject([{rowNumber: 3, reason: 'dateTooLate'}]);
});

it.each([
  ['Expense', '食費', 'food'],
  ['Expense', 'EATING OUT', 'eatingOut'],
  ['Expense', 'Food.', 'food'],
  ['Expense', 'ｴﾝﾀﾒ', 'leisure'],
  ['Expense', '', 'other'],
  ['Income', 'その他', 'otherIncome'],
])('maps the %s category "%s" to %s', async (kind, name, categoryId) => {
  await importRows(`2026-01-05,${kind},100,${name}`);

  expect(await listRows('entries')).toMatchObject([{categoryId}]);
});

it('prefers a category of the same name to a similar default', async () => {
  await database
    .updateTable('categories')
    .set({name: 'カフェ'})
    .where('id', '=', 'social')
    .execute();

  await importRows('2026-01-05,Expense,100,カフェ');

  expect(await listRows('entries')).toMatchObject([{categoryId: 'social'}]);
});

it('uses the last category for a blank one when Other was deleted', async () => {
  await database.deleteFrom('categories').where('id', '=', 'other').execute();

  await importRows('2026-01-05,Expense,100,');

  expect(await listRows('entries')).toMatchObject([{categoryId: 'supplies'}]);
});

it('creates an unknown category once for all its spellings', async () => {
  await importRows(
    '2026-01-05,Expense,100,Pets',
    '2026-01-06,Expense,100,PETS',
  );

  expect(await listImportedRows('categories')).toMatchObject([
    {name: 'Pets', kind: 'expense'},
  ]);
});

it('uses the category that the user chose', async () => {
  const plan = await planFiles(database, [
    OKATTE_HEADER,
    '2026-01-05,Expense,100,Pets',
  ]);

  await applyImport(
    database,
    changeMappingTarget(plan, 'expense:pets', 'leisure'),
  );

  expect(await listRows('entries')).toMatchObject([{categoryId: 'leisure'}]);
});

it('refuses to create more than 200 records', async () => {
  const rows = Array.from(
    {length: 201},
    (_, index) => `2026-01-05,Expense,100,Name ${index},Cash`,
  );

  await expect(importRows(...rows)).rejects.toMatchObject({
    code: 'tooManyNames',
  });
});

it('creates one Unspecified payment method for all imports', async () => {
  await importRows(
    '2026-01-05,Expense,100,Food,',
    '2026-01-06,Expense,100,Food,未設定',
  );
  await importRows('2026-01-07,Expense,100,Food,');

  expect(await listImportedRows('paymentMethods')).toMatchObject([
    {name: null, defaultKey: 'unspecified'},
  ]);
});

it('moves no money in the account that a row names', async () => {
  await createAccount(database, buildAccount({name: 'Wallet'}));

  await importRows('2026-01-05,Expense,100,Food,Cash,Wallet,Living,');

  expect(await listRows('accountMoves')).toEqual([]);
});
