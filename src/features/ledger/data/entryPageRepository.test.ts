import {createTestDatabase} from '@test/createTestDatabase';
import {buildExpense} from '@test/factories';

import {buildEntryListItems} from '../domain/entryList';
import {getEntryPage} from './entryPageRepository';
import {createEntries} from './entryRepository';

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

async function listAllPages() {
  const pages = [await getEntryPage(database, {}, [], null)];
  while (pages.at(-1).nextCursor) {
    pages.push(await getEntryPage(database, {}, [], pages.at(-1).nextCursor));
  }
  return pages;
}

it('lists the latest date first, and within it the latest entry', async () => {
  await createEntries(database, [
    buildExpense({date: '2027-01-19', note: 'breakfast'}),
    buildExpense({date: '2027-01-19', note: 'lunch'}),
    buildExpense({date: '2027-01-18', note: 'dinner'}),
  ]);

  const {entries} = await getEntryPage(database, {}, [], null);

  expect(entries.map(entry => entry.note)).toEqual([
    'lunch',
    'breakfast',
    'dinner',
  ]);
});

it('totals only the matching entries of a day', async () => {
  await createEntries(database, [
    buildExpense({amount: 800}),
    buildExpense({categoryId: 'transport'}),
  ]);

  const {dayTotals} = await getEntryPage(
    database,
    {categoryId: 'food'},
    [],
    null,
  );

  expect(dayTotals[0].spending).toBe(800);
});

describe('a day that spans several pages', () => {
  beforeEach(() =>
    createEntries(
      database,
      Array.from({length: 100}, () => buildExpense({amount: 10})),
    ),
  );

  it('has its whole total on the first page', async () => {
    const page = await getEntryPage(database, {}, [], null);

    expect(page.entries).toHaveLength(40);
    expect(page.dayTotals[0].spending).toBe(1_000);
  });

  it('has one header', async () => {
    const items = buildEntryListItems(await listAllPages());

    expect(items.filter(item => item.type === 'day')).toHaveLength(1);
  });

  it('lists each entry once when the creation times are equal', async () => {
    await database
      .updateTable('entries')
      .set({createdAt: '2027-01-19T03:00:00.000Z'})
      .execute();

    const ids = (await listAllPages()).flatMap(page =>
      page.entries.map(entry => entry.id),
    );

    expect(ids).toHaveLength(100);
    expect(new Set(ids).size).toBe(100);
  });
});
