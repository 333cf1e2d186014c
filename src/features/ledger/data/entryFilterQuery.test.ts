import {createAccount} from '@/features/accounts/data/accountRepository';
import {listCategories} from '@/features/categories/data/categoryRepository';
import {createI18n} from '@/i18n/createI18n';
import {createTestDatabase} from '@test/createTestDatabase';
import {buildAccount, buildExpense, buildIncome} from '@test/factories';
import {createTestReceipt} from '@test/ledgerFixtures';

import {findMatchingCategoryIds} from '../domain/entryFilter';
import {selectFilteredEntries} from './entryFilterQuery';
import {createEntries} from './entryRepository';

const {t} = createI18n('ja');

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

async function listMatchingNotes(filter) {
  const categories = await listCategories(database);
  const categoryIds = findMatchingCategoryIds(categories, filter.searchText, t);
  const rows = await selectFilteredEntries(database, filter, categoryIds)
    .select('note')
    .orderBy('createdAt')
    .execute();
  return rows.map(row => row.note);
}

it.each([
  [{kind: 'expense'}, ['rent', 'refund']],
  [{kind: 'income'}, ['salary', 'sale']],
  [{kind: 'fixed'}, ['rent']],
  [{purpose: 'living'}, ['rent', 'salary']],
  [{purpose: 'business'}, ['refund', 'sale']],
])('filters by %j', async (filter, expected) => {
  await createEntries(database, [
    buildExpense({note: 'rent', fixedMonth: '2027-01'}),
    buildExpense({note: 'refund', kind: 'refund', purpose: 'business'}),
    buildIncome({note: 'salary'}),
    buildIncome({note: 'sale', kind: 'businessIncome'}),
  ]);

  expect(await listMatchingNotes(filter)).toEqual(expected);
});

it('combines all six filters', async () => {
  const account = await createAccount(database, buildAccount());
  const fields = {
    categoryId: 'food',
    paymentMethodId: 'card',
    accountId: account.id,
    purpose: 'business',
  };
  const mismatches = [
    {date: '2027-01-18'},
    {date: '2027-01-20'},
    {categoryId: 'other'},
    {paymentMethodId: 'cash'},
    {accountId: null},
    {purpose: 'living'},
    {fixedMonth: null},
  ];
  await createEntries(
    database,
    [{note: 'match'}, ...mismatches].map(overrides =>
      buildExpense({...fields, fixedMonth: '2027-01', ...overrides}),
    ),
  );

  const notes = await listMatchingNotes({
    ...fields,
    kind: 'fixed',
    startDate: '2027-01-19',
    endDate: '2027-01-19',
  });

  expect(notes).toEqual(['match']);
});

describe('search', () => {
  beforeEach(async () => {
    const receiptId = await createTestReceipt(database, {
      lines: [{text: 'ﾀﾏｺﾞ 10ｺ', amount: 268, isFood: true}],
    });
    await createEntries(database, [
      buildExpense({note: 'Weekend', receiptId}),
      buildExpense({note: 'Bread 30% off', date: '2019-05-01'}),
      buildExpense({note: 'Bus', categoryId: 'transport'}),
    ]);
  });

  it.each([
    [
      'finds a note of any date, ignoring case and width',
      'ＢＲＥＡＤ',
      ['Bread 30% off'],
    ],
    ['finds a translated category name', '交通', ['Bus']],
    ['finds a store name', 'maruya', ['Weekend']],
    [
      'finds a half-width katakana receipt line by hiragana',
      'たまご',
      ['Weekend'],
    ],
    [
      'finds words that are split between note and receipt',
      'たまご weekend',
      ['Weekend'],
    ],
    ['requires every word', 'たまご bread', []],
    ['treats % as a literal', '%', ['Bread 30% off']],
    ['treats _ as a literal', '_', []],
    ['ignores blank text', ' ', ['Weekend', 'Bread 30% off', 'Bus']],
  ])('%s', async (_title, searchText, expected) => {
    expect(await listMatchingNotes({searchText})).toEqual(expected);
  });

  it('combines with a filter', async () => {
    expect(
      await listMatchingNotes({searchText: 'b', categoryId: 'transport'}),
    ).toEqual(['Bus']);
  });
});
