import {BUILT_IN_TABLES} from './builtInTables';
import type {KeywordKind} from './foodTable';
import type {ShelfLifeRule} from './shelfLifeRule';

const KEYWORD_KINDS_BY_FOOD_ID = new Map(
  BUILT_IN_TABLES.flatMap(({keywordKind, rows}) =>
    rows.map(([foodId]) => [foodId, keywordKind] as const),
  ),
);

/** A food that the user added has the kind `product`. */
export function getKeywordKind(rule: ShelfLifeRule): KeywordKind {
  const defaultKind = rule.isFood ? 'product' : 'nonFood';
  return KEYWORD_KINDS_BY_FOOD_ID.get(rule.foodId) ?? defaultKind;
}

export function isRawMeatOrFish(rule: ShelfLifeRule): boolean {
  const kind = getKeywordKind(rule);
  return kind === 'rawMeatOrFish' || kind === 'unlistedCut';
}
