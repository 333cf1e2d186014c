import fc from 'fast-check';

import {createEntries} from '@/features/ledger/data/entryRepository';
import {createI18n} from '@/i18n/createI18n';
import {createTestDatabase} from '@test/createTestDatabase';
import {encodeLines} from '@test/csvFixtures';
import {importFiles, planFiles} from '@test/csvImport';
import {buildAccount, buildExpense, buildIncome} from '@test/factories';

import {parseLedgerCsv} from '../domain/parseLedgerCsv';
import {exportLedgerCsv, getExportSummary} from './exportRepository';

const {t} = createI18n('en');

const ENTRIES_OF_EVERY_KIND = [
  buildExpense({purpose: 'business', note: 'Ink, "black"\nA4'}),
  buildExpense({
    kind: 'refund',
    categoryId: 'taxAndInsurance',
    paymentMethodId: 'eMoney',
  }),
  buildIncome({amount: 999_999_999, categoryId: 'otherIncome'}),
  buildIncome({kind: 'businessIncome', categoryId: 'sales', note: '=ロゴ🎨'}),
];

let database;
beforeEach(async () => {
  database = await createTestDatabase();
});

async function exportEntries(entries, {filter = {}, language = 'en'} = {}) {
  await createEntries(database, entries);
  return exportLedgerCsv(database, filter, createI18n(language).t);
}

async function exportAndReadNote(note) {
  const text = await exportEntries([buildExpense({note})]);
  return parseLedgerCsv(encodeLines(text)).entries.at(-1).note;
}

it('writes a byte order mark, the header, and names instead of ids', async () => {
  await database
    .insertInto('accounts')
    .values(buildAccount({id: 'a1', createdAt: '2027-01-01T00:00:00.000Z'}))
    .execute();

  expect(
    await exportEntries([buildExpense({accountId: 'a1', note: 'Milk'})]),
  ).toBe(
    '\uFEFFDate,Kind,Amount,Category,Payment method,Account,Purpose,Note\r\n' +
      '2027-01-19,Expense,1000,Food,Cash,Wallet,Living,Milk\r\n',
  );
});

it('writes only the entries that match the filter', async () => {
  const text = await exportEntries(ENTRIES_OF_EVERY_KIND, {
    filter: {searchText: 'insurance'},
  });

  expect(parseLedgerCsv(encodeLines(text)).entries).toMatchObject([
    {kind: 'refund'},
  ]);
});

it('has no summary without entries', async () => {
  expect(await getExportSummary(database, {}, t)).toBeNull();
});

it.each(['=1+1', '+81', '-10%', '@home'])(
  'keeps the note %s as text in a spreadsheet',
  async note => {
    expect(await exportEntries([buildExpense({note})])).toContain(`"'${note}"`);
  },
);

it('returns every note unchanged', async () => {
  const noteArbitrary = fc
    .string({unit: fc.constantFrom(...`=+-@'",;\t\n a１ｱ𠮷`)})
    .map(text => text.trim());

  await fc.assert(
    fc.asyncProperty(noteArbitrary, async note => {
      expect(await exportAndReadNote(note)).toBe(note);
    }),
    {seed: 7},
  );
});

it('removes control characters that would make the file unreadable', async () => {
  expect(await exportAndReadNote('牛\u001b乳\u0001')).toBe('牛乳');
});

describe.each(['en', 'ja'])('an export in %s', language => {
  it('recreates the entries in an empty ledger', async () => {
    const text = await exportEntries(ENTRIES_OF_EVERY_KIND, {language});
    const emptyDatabase = await createTestDatabase();

    await importFiles(emptyDatabase, [text]);

    expect(
      await emptyDatabase
        .selectFrom('entries')
        .selectAll()
        .orderBy('createdAt')
        .execute(),
    ).toMatchObject(ENTRIES_OF_EVERY_KIND);
  });

  it('adds nothing to the ledger that it came from', async () => {
    const text = await exportEntries(ENTRIES_OF_EVERY_KIND, {language});

    const {skippedRows} = await planFiles(database, [text]);

    expect(skippedRows.map(row => row.reason)).toEqual(
      Array(4).fill('duplicate'),
    );
  });
});
