import {BUILT_IN_SHELF_LIFE_RULES} from './builtInRules';
import {BUILT_IN_TABLES} from './builtInTables';
import {createLookupKey, parseName} from './lookupKey';
import {FOOD_GROUPS} from './shelfLifeRule';

/** Matches `soy sauce`. */
const ASCII_ONLY_PATTERN = /^[ -~]+$/;

const rules = BUILT_IN_SHELF_LIFE_RULES;
const rows = BUILT_IN_TABLES.flatMap(table => table.rows);
const spellingLists = rows.map(row => row[5].split('|'));

function findDuplicates(values) {
  return [...values]
    .sort()
    .filter((value, index, sorted) => value === sorted[index - 1]);
}

it('lists at least 900 foods', () => {
  const foodIds = rules.filter(rule => rule.isFood).map(rule => rule.foodId);

  expect(new Set(foodIds).size).toBeGreaterThanOrEqual(900);
});

it('has unique food ids', () => {
  expect(findDuplicates(rows.map(([foodId]) => foodId))).toEqual([]);
});

it('has unique normalized keywords', () => {
  const keys = rules.map(rule => createLookupKey(rule.keyword));

  expect(findDuplicates(keys)).toEqual([]);
});

it('gives each keyword the same key as a name with that text', () => {
  const unreachableRules = rules.filter(
    ({keyword}) => parseName(keyword).key !== createLookupKey(keyword),
  );

  expect(unreachableRules).toEqual([]);
});

it('has a rule in every food group', () => {
  expect(new Set(rules.map(rule => rule.foodGroup))).toEqual(
    new Set(FOOD_GROUPS),
  );
});

it('starts every food with a Japanese spelling', () => {
  expect(
    spellingLists.filter(([first]) => ASCII_ONLY_PATTERN.test(first)),
  ).toEqual([]);
});

it('gives every food an English spelling', () => {
  const japaneseOnlyLists = spellingLists.filter(
    spellings => !spellings.some(spelling => ASCII_ONLY_PATTERN.test(spelling)),
  );

  expect(japaneseOnlyLists).toEqual([]);
});

it('keeps days between 1 day and 3 years', () => {
  expect(rules.filter(({days}) => days < 1 || days > 1095)).toEqual([]);
});

it('never shortens a shelf life by freezing', () => {
  const foodIds = rules
    .filter(({days, freezerDays}) => freezerDays !== null && freezerDays < days)
    .map(rule => rule.foodId);

  expect(foodIds).toEqual([]);
});

it('stores every food spelled with 冷凍 in the freezer', () => {
  const locations = rules
    .filter(rule => rule.isFood && rule.keyword.includes('冷凍'))
    .map(rule => rule.location);

  expect(new Set(locations)).toEqual(new Set(['freezer']));
});
