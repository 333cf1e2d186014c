import type {KeywordKind} from './foodTable';
import {getKeywordKind} from './getKeywordKind';
import {createLookupKey} from './lookupKey';
import {findRuleByKey, type RuleIndex} from './ruleIndex';
import type {FoodGroup, ShelfLifeRule} from './shelfLifeRule';

const DRIED_PASTA_ID = 'pasta';
const PASTA_DISH_KEY = createLookupKey('pasta dish');
/** Foods of these groups describe dried pasta: 全粒粉パスタ. */
const DRIED_PASTA_GROUPS: FoodGroup[] = ['noodle', 'dryGoods'];
const NON_TOPPING_KINDS: KeywordKind[] = ['preservation', 'generic'];

/** Pasta that is named with a topping or a sauce is cooked: きのこのパスタ. */
export function applyPastaTopping(
  rule: ShelfLifeRule,
  matchedRules: ShelfLifeRule[],
  index: RuleIndex,
): ShelfLifeRule {
  if (rule.foodId !== DRIED_PASTA_ID) return rule;
  const hasTopping = matchedRules.some(
    matchedRule =>
      !DRIED_PASTA_GROUPS.includes(matchedRule.foodGroup) &&
      !NON_TOPPING_KINDS.includes(getKeywordKind(matchedRule)),
  );
  return hasTopping ? (findRuleByKey(index, PASTA_DISH_KEY) ?? rule) : rule;
}
