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

/** Equal for names of the same food, such as 卵 and たまご 10個. */
export function getFoodKey(name: string, rules: ShelfLifeRule[]): string {
  const rule = findShelfLifeRule(name, rules);
  return rule?.isFood && SINGLE_FOOD_KINDS.includes(getKeywordKind(rule))
    ? `food:${rule.foodId}`
    : `name:${normalizeText(name)}`;
}
