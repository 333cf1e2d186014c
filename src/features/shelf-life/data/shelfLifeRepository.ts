import type {Database} from '@/database/database';
import type {ShelfLifeRuleRow} from '@/database/tables';
import {createId, toSqlBoolean} from '@/database/values';

import {BUILT_IN_SHELF_LIFE_RULES} from '../domain/builtInRules';
import {estimateShelfLife} from '../domain/estimateShelfLife';
import {createLookupKey} from '../domain/lookupKey';
import {mergeShelfLifeRules} from '../domain/mergeShelfLifeRules';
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

/** Deletes the user's rules for `keywords` in any spelling, and returns them. */
async function deleteUserRules(
  database: Database,
  keywords: string[],
): Promise<ShelfLifeRuleRow[]> {
  const keys = new Set(keywords.map(createLookupKey));
  const rows = await listUserRuleRows(database);
  const matchingRows = rows.filter(row =>
    keys.has(createLookupKey(row.keyword)),
  );
  await database
    .deleteFrom('shelfLifeRules')
    .where(
      'keyword',
      'in',
      matchingRows.map(row => row.keyword),
    )
    .execute();
  return matchingRows;
}

/** Stores a rule for the whole of `name`, which keeps the other values of the matched food. */
export async function saveShelfLifeCorrection(
  database: Database,
  {name, isFood, days}: ShelfLifeCorrection,
): Promise<void> {
  const estimate = estimateShelfLife(name, await listShelfLifeRules(database));
  const [replacedRow] = await deleteUserRules(database, [name]);
  await database
    .insertInto('shelfLifeRules')
    .values({
      ...estimate,
      keyword: name,
      foodId: estimate.foodId ?? createId(),
      isFood: toSqlBoolean(isFood),
      days,
      // An edit of a built-in food must keep applying to its other spellings.
      builtIn: replacedRow?.builtIn ?? 0,
    })
    .execute();
}
