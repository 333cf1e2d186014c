import {normalizeText} from '@/utils/normalizeText';

import {findShelfLifeRule} from './findShelfLifeRule';
import type {KeywordKind} from './foodTable';
import {getKeywordKind} from './getKeywordKind';
import type {ShelfLifeRule} from './shelfLifeRule';

/** A rule of any other kind covers unrelated products, such as everything canned. */
const SINGLE_FOOD_KINDS: KeywordKind[] = [
  'product',
  'rawMeatOrFish',
  'ingredient',
];

const foodKeysByRules = new WeakMap<ShelfLifeRule[], Map<string, string>>();

function createFoodKey(name: string, rules: ShelfLifeRule[]): string {
  const rule = findShelfLifeRule(name, rules);
  return rule?.isFood && SINGLE_FOOD_KINDS.includes(getKeywordKind(rule))
    ? `food:${rule.foodId}`
    : `name:${normalizeText(name)}`;
}

/**
 * Equal for names of the same food, such as 卵 and たまご 10個. Cached, because each search and each
 * change of stock looks up every item.
 */
export function getFoodKey(name: string, rules: ShelfLifeRule[]): string {
  const foodKeysByName =
    foodKeysByRules.get(rules) ?? new Map<string, string>();
  foodKeysByRules.set(rules, foodKeysByName);
  const foodKey = foodKeysByName.get(name) ?? createFoodKey(name, rules);
  foodKeysByName.set(name, foodKey);
  return foodKey;
}
