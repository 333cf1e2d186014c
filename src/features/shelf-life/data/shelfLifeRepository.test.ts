import {createTestDatabase} from '@test/createTestDatabase';

import {estimateShelfLife} from '../domain/estimateShelfLife';
import {findShelfLifeRule} from '../domain/findShelfLifeRule';
import {
  createShelfLifeRule,
  deleteShelfLifeRule,
  listShelfLifeRules,
  resetShelfLifeRules,
  saveShelfLifeCorrections,
  updateShelfLifeRule,
} from './shelfLifeRepository';

const HOMEMADE_JAM = {
  keyword: '自家製ジャム',
  isFood: true,
  location: 'fridge',
  days: 14,
  freezerDays: null,
};

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

async function findRule(name) {
  return findShelfLifeRule(name, await listShelfLifeRules(database));
}

async function getDays(name) {
  return estimateShelfLife(name, await listShelfLifeRules(database)).days;
}

it('returns the same array while the user rules are unchanged', async () => {
  await createShelfLifeRule(database, HOMEMADE_JAM);

  expect(await listShelfLifeRules(database)).toBe(
    await listShelfLifeRules(database),
  );
});

it('applies an edit to every spelling of a built-in food', async () => {
  await updateShelfLifeRule(database, await findRule('牛乳'), {days: 10});

  expect(await getDays('milk')).toBe(10);
});

it('stores one row for a food that is edited twice', async () => {
  await updateShelfLifeRule(database, await findRule('牛乳'), {days: 10});
  await updateShelfLifeRule(database, await findRule('milk'), {days: 12});

  expect(
    await database.selectFrom('shelfLifeRules').select('days').execute(),
  ).toEqual([{days: 12}]);
});

it('restores the built-in days when an edit is deleted', async () => {
  await updateShelfLifeRule(database, await findRule('牛乳'), {days: 10});

  await deleteShelfLifeRule(database, await findRule('milk'));

  expect(await getDays('牛乳')).toBe(7);
});

it('matches an added food inside a longer name', async () => {
  await createShelfLifeRule(database, HOMEMADE_JAM);

  expect(await getDays('母の自家製ジャム')).toBe(14);
});

it('removes edits on a reset', async () => {
  await updateShelfLifeRule(database, await findRule('牛乳'), {days: 10});

  await resetShelfLifeRules(database);

  expect(await getDays('牛乳')).toBe(7);
});

describe('saveShelfLifeCorrections', () => {
  it('keeps the id and icon of the matched food', async () => {
    await saveShelfLifeCorrections(database, [
      {name: '低温殺菌牛乳', isFood: true, days: 4},
    ]);

    expect(await findRule('低温殺菌牛乳')).toMatchObject({
      days: 4,
      foodId: 'milk',
      icon: 'milk',
    });
  });

  it('leaves the other names of the matched food unchanged', async () => {
    await saveShelfLifeCorrections(database, [
      {name: '低温殺菌牛乳', isFood: true, days: 4},
    ]);

    expect(await getDays('牛乳')).toBe(7);
  });

  it('keeps the last correction of a name in any kana script', async () => {
    await saveShelfLifeCorrections(database, [
      {name: 'ホゲホゲ', isFood: true, days: 4},
      {name: 'ほげほげ', isFood: true, days: 9},
    ]);

    expect(await getDays('ホゲホゲ')).toBe(9);
  });

  it('skips a name that has only punctuation', async () => {
    await saveShelfLifeCorrections(database, [
      {name: '***', isFood: true, days: 4},
    ]);

    expect(
      await database.selectFrom('shelfLifeRules').selectAll().execute(),
    ).toEqual([]);
  });
});
