import {getRuleKey} from './ruleIndex';
import type {ShelfLifeRule} from './shelfLifeRule';

/**
 * Overlays the rules that the user added or edited on the built-in table.
 * A user rule replaces the built-in rule with the same normalized keyword, and
 * an edit of a built-in food applies to every spelling with that `foodId`.
 * The table keeps its order, and the remaining user rules follow it.
 */
export function mergeShelfLifeRules(
  builtInRules: ShelfLifeRule[],
  userRules: ShelfLifeRule[],
): ShelfLifeRule[] {
  // Returning the same array keeps its cached index.
  if (userRules.length === 0) return builtInRules;

  const userRulesByKey = new Map(
    userRules.map(rule => [getRuleKey(rule), rule]),
  );
  const editsByFoodId = new Map(
    userRules.filter(rule => rule.builtIn).map(rule => [rule.foodId, rule]),
  );
  const tableRules = builtInRules.map(rule => {
    const userRule = userRulesByKey.get(getRuleKey(rule));
    if (userRule) return userRule;
    const edit = editsByFoodId.get(rule.foodId);
    return edit ? {...edit, keyword: rule.keyword} : rule;
  });

  const builtInKeys = new Set(builtInRules.map(getRuleKey));
  const addedRules = [...userRulesByKey.values()].filter(
    rule => !builtInKeys.has(getRuleKey(rule)),
  );
  return [...tableRules, ...addedRules];
}
