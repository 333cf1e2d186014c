import fc from 'fast-check';

import {createCategory} from '@/features/categories/data/categoryRepository';
import {createEntry} from '@/features/ledger/data/entryRepository';
import {createTestDatabase} from '@test/createTestDatabase';
import {
  OKATTE_HEADER,
  OKATTE_JAPANESE_HEADER,
  ZAIM_HEADER,
} from '@test/csvFixtures';
import {importFiles, planFiles} from '@test/csvImport';
import {buildExpense} from '@test/factories';

import {changeMappingTarget} from '../domain/importPlan';
import {applyImport} from './importRepository';

const FARE = '2026-01-05,payment,交通,電車,-,-,,,-,JPY,0,180,0,0,180,';
const SNACK = '2026-01-05,payment,食費,食料品,-,-,,,-,JPY,0,180,0,0,180,';
const TRANSFER = '2026-01-05,transfer,-,-,-,-,,,-,JPY,0,0,900,0,900,';

let database;
beforeEach(async () => {
  database = await createTestDatabase();
});

async function countNewEntries(...files) {
  return (await planFiles(database, ...files)).entries.length;
}

async function importTransportAsOther(file) {
  const plan = await planFiles(database, file);
  await applyImport(
    database,
    changeMappingTarget(plan, 'expense:transport', 'other'),
  );
}

it('imports two identical fares as two', async () => {
  expect(await countNewEntries([ZAIM_HEADER, FARE, FARE])).toBe(2);
});

it('adds nothing from the same file again', async () => {
  await importFiles(database, [ZAIM_HEADER, FARE, FARE]);

  expect(await countNewEntries([ZAIM_HEADER, FARE, FARE])).toBe(0);
});

it('adds the third fare when two are stored', async () => {
  await importFiles(database, [ZAIM_HEADER, FARE, FARE]);

  expect(await countNewEntries([ZAIM_HEADER, FARE, FARE, FARE])).toBe(1);
});

it('adds a row that differs only in its category', async () => {
  await importFiles(database, [ZAIM_HEADER, FARE]);

  expect(await countNewEntries([ZAIM_HEADER, SNACK])).toBe(1);
});

it('adds the overlap of files chosen together once', async () => {
  expect(
    await countNewEntries(
      [ZAIM_HEADER, FARE],
      [ZAIM_HEADER, FARE, FARE, SNACK],
      [ZAIM_HEADER, SNACK, FARE],
    ),
  ).toBe(3);
});

it('adds nothing after the first import changed a mapping', async () => {
  await importTransportAsOther([ZAIM_HEADER, FARE]);

  expect(await countNewEntries([ZAIM_HEADER, FARE])).toBe(0);
});

it('adds nothing from the other language after a changed mapping', async () => {
  await importTransportAsOther([
    OKATTE_HEADER,
    '2026-01-05,Expense,180,Transport,Cash,,Living,',
  ]);

  expect(
    await countNewEntries([
      OKATTE_JAPANESE_HEADER,
      '2026/1/5,支出,180,交通費,現金,,生活,',
    ]),
  ).toBe(0);
});

it('adds nothing after the imported entry was edited', async () => {
  await importFiles(database, [ZAIM_HEADER, FARE]);
  await database
    .updateTable('entries')
    .set({date: '2026-03-01', amount: 200})
    .execute();

  expect(await countNewEntries([ZAIM_HEADER, FARE])).toBe(0);
});

it('adds nothing from an export whose category was renamed since', async () => {
  const categoryId = await createCategory(database, 'expense', {
    name: 'Dog',
    isFood: false,
    icon: 'star',
    color: 'teal',
  });
  await createEntry(
    database,
    buildExpense({date: '2026-01-05', amount: 900, categoryId}),
  );

  expect(
    await countNewEntries([
      OKATTE_HEADER,
      '2026-01-05,Expense,900,Pets,Cash,,Living,',
    ]),
  ).toBe(0);
});

it("adds a spreadsheet's row that differs only in a new payment method", async () => {
  const header = 'Date,Kind,Amount,Category,Payment method';
  await importFiles(database, [
    header,
    '2026-01-05,Expense,180,Transport,Suica',
  ]);

  expect(
    await countNewEntries([header, '2026-01-05,Expense,180,Transport,PASMO']),
  ).toBe(1);
});

it('keeps the fingerprint format stable, because entries store it', async () => {
  const {entries} = await planFiles(database, [ZAIM_HEADER, FARE]);

  expect(entries[0].keys.fingerprint).toBe('2026-01-05:180:6ae87dec');
});

it('either imports or skips every data row', async () => {
  await importFiles(database, [ZAIM_HEADER, FARE]);
  const rowsArbitrary = fc.array(
    fc.constantFrom(FARE, SNACK, TRANSFER, 'Total,360'),
  );

  await fc.assert(
    fc.asyncProperty(fc.array(rowsArbitrary), async files => {
      const plan = await planFiles(
        database,
        ...files.map(rows => [ZAIM_HEADER, ...rows]),
      );

      expect(plan.entries.length + plan.skippedRows.length).toBe(
        files.flat().length,
      );
    }),
    {seed: 7},
  );
});
