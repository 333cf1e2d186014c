import {getKeywordKind} from './getKeywordKind';
import type {ShelfLifeRule} from './shelfLifeRule';

const FROZEN_FOOD_ID = 'frozenFood';
/** Above this, a food's days already assume its packaging: 缶ビール is beer. */
const PERISHABLE_MAX_DAYS = 60;

/** Adjusts `rule` for words such as 冷凍, 残り and 缶詰 among `matchedRules`. */
export function applyPreservation(
  rule: ShelfLifeRule,
  matchedRules: ShelfLifeRule[],
): ShelfLifeRule {
  if (!rule.isFood || rule.location === 'freezer') return rule;

  const frozenRule = matchedRules.find(({foodId}) => foodId === FROZEN_FOOD_ID);
  if (frozenRule) {
    // Food that is sold frozen keeps longer than food frozen at home.
    const days = Math.max(frozenRule.days, rule.freezerDays ?? 0);
    return {...rule, days, freezerDays: days, location: 'freezer'};
  }

  const preservationRules = matchedRules.filter(
    matchedRule => getKeywordKind(matchedRule) === 'preservation',
  );
  const readyToEatRule = preservationRules.find(
    ({foodGroup}) => foodGroup === 'preparedDish',
  );
  if (readyToEatRule) {
    return rule.days > readyToEatRule.days
      ? {...readyToEatRule, icon: rule.icon}
      : rule;
  }

  if (rule.days > PERISHABLE_MAX_DAYS) return rule;
  return preservationRules[0] ?? rule;
}
