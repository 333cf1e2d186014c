import type {Database} from '@/database/database';
import type {ShelfLifeRuleRow} from '@/database/tables';
import {createId, toSqlBoolean} from '@/database/values';

import {BUILT_IN_SHELF_LIFE_RULES} from '../domain/builtInRules';
import {estimateShelfLife} from '../domain/estimateShelfLife';
import {createLookupKey} from '../domain/lookupKey';
import {mergeShelfLifeRules} from '../domain/mergeShelfLifeRules';
import type {ShelfLifeRuleInput} from '../domain/shelfLifeForm';
import {FOOD_GROUPS, type ShelfLifeRule} from '../domain/shelfLifeRule';

interface ShelfLifeCorrection {
  name: string;
  isFood: boolean;
  days: number;
}

let lastMerge = {serializedRows: '[]', rules: BUILT_IN_SHELF_LIFE_RULES};

function toRule(row: ShelfLifeRuleRow): ShelfLifeRule {
  return {
    ...row,
    foodGroup: FOOD_GROUPS.find(group => group === row.foodGroup) ?? 'other',
    isFood: row.isFood === 1,
    builtIn: row.builtIn === 1,
    isUserEdited: true,
  };
}

function listUserRuleRows(database: Database): Promise<ShelfLifeRuleRow[]> {
  return database
    .selectFrom('shelfLifeRules')
    .selectAll()
    .orderBy('keyword')
    .execute();
}

/**
 * The built-in table with the user's rules applied. The same array is returned until those rules
 * change, because the matcher caches its index per array.
 */
export async function listShelfLifeRules(
  database: Database,
): Promise<ShelfLifeRule[]> {
  const rows = await listUserRuleRows(database);
  const serializedRows = JSON.stringify(rows);
  if (serializedRows !== lastMerge.serializedRows) {
    const rules = mergeShelfLifeRules(
      BUILT_IN_SHELF_LIFE_RULES,
      rows.map(toRule),
    );
    lastMerge = {serializedRows, rules};
  }
  return lastMerge.rules;
}

export async function insertShelfLifeRule(
  database: Database,
  rule: ShelfLifeRule,
): Promise<void> {
  const {isUserEdited, isFood, builtIn, ...columns} = rule;
  await database
    .insertInto('shelfLifeRules')
    .values({
      ...columns,
      isFood: toSqlBoolean(isFood),
      builtIn: toSqlBoolean(builtIn),
    })
    .execute();
}

/** Deletes a rule that the user added, or the user's edit of a built-in food. */
export async function deleteShelfLifeRule(
  database: Database,
  {builtIn, foodId, keyword}: ShelfLifeRule,
): Promise<void> {
  await database
    .deleteFrom('shelfLifeRules')
    .where(({and}) => and(builtIn ? {builtIn: 1, foodId} : {keyword}))
    .execute();
}

/** The rule takes its group and icon from the food that its keyword matched until now. */
export async function createShelfLifeRule(
  database: Database,
  input: ShelfLifeRuleInput,
): Promise<void> {
  const {foodGroup, icon} = estimateShelfLife(
    input.keyword,
    await listShelfLifeRules(database),
  );
  await insertShelfLifeRule(database, {
    ...input,
    foodId: createId(),
    foodGroup,
    icon,
    builtIn: false,
    isUserEdited: true,
  });
}

export async function updateShelfLifeRule(
  database: Database,
  rule: ShelfLifeRule,
  changes: Partial<ShelfLifeRuleInput>,
): Promise<void> {
  await deleteShelfLifeRule(database, rule);
  await insertShelfLifeRule(database, {...rule, ...changes});
}

export async function resetShelfLifeRules(database: Database): Promise<void> {
  await database.deleteFrom('shelfLifeRules').execute();
}

async function saveCorrection(
  database: Database,
  {name, isFood, days}: ShelfLifeCorrection,
  rules: ShelfLifeRule[],
): Promise<void> {
  const key = createLookupKey(name);
  if (key === '') return;
  const rows = await listUserRuleRows(database);
  const existingRow = rows.find(row => createLookupKey(row.keyword) === key);
  if (existingRow)
    return updateShelfLifeRule(database, toRule(existingRow), {isFood, days});

  const estimate = estimateShelfLife(name, rules);
  await insertShelfLifeRule(database, {
    ...estimate,
    keyword: name,
    foodId: estimate.foodId ?? createId(),
    isFood,
    days,
    builtIn: false,
    isUserEdited: true,
  });
}

/** Stores a rule for the whole of each name, which keeps the other values of the matched food. */
export async function saveShelfLifeCorrections(
  database: Database,
  corrections: ShelfLifeCorrection[],
): Promise<void> {
  const rules = await listShelfLifeRules(database);
  for (const correction of corrections)
    await saveCorrection(database, correction, rules);
}
