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

/** The other goods are categories: `medicine` covers both 目薬 and 胃腸薬. */
const SINGLE_PRODUCT_GOODS_IDS = [
  'toiletPaper',
  'tissues',
  'paperTowels',
  'plasticWrap',
  'aluminumFoil',
  'bakingPaper',
  'dishSoap',
  'detergent',
  'softener',
  'bleach',
  'toothpaste',
  'sunscreen',
  'diapers',
  'masks',
];

const foodKeysByRules = new WeakMap<ShelfLifeRule[], Map<string, string>>();

function isSingleProduct(rule: ShelfLifeRule): boolean {
  return rule.isFood
    ? SINGLE_FOOD_KINDS.includes(getKeywordKind(rule))
    : SINGLE_PRODUCT_GOODS_IDS.includes(rule.foodId);
}

/** True for ポッキー and 目薬, but not for 剤, which ends many names. */
function hasSpecificKeyword(rule: ShelfLifeRule): boolean {
  const kind = getKeywordKind(rule);
  return (kind === 'brand' || kind === 'nonFood') && rule.keyword.length > 1;
}

function createFoodKey(name: string, rules: ShelfLifeRule[]): string {
  const rule = findShelfLifeRule(name, rules);
  if (rule && isSingleProduct(rule)) return `food:${rule.foodId}`;
  if (rule && hasSpecificKeyword(rule)) return `keyword:${rule.keyword}`;
  return `name:${normalizeText(name)}`;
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
