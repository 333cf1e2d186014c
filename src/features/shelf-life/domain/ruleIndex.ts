import {createLookupKey} from './lookupKey';
import type {ShelfLifeRule} from './shelfLifeRule';

/** Rules by the lookup key of their keyword. */
export type RuleIndex = Map<string, ShelfLifeRule>;

const PLURAL_ENDINGS = [
  {plural: 's', singular: ''},
  {plural: 'es', singular: ''},
  {plural: 'ies', singular: 'y'},
  {plural: 'ves', singular: 'f'},
];

const keysByRule = new WeakMap<ShelfLifeRule, string>();
const indexesByRules = new WeakMap<ShelfLifeRule[], RuleIndex>();

/** Cached, so that a user's edit does not normalize the built-in table again. */
export function getRuleKey(rule: ShelfLifeRule): string {
  let key = keysByRule.get(rule);
  if (key === undefined) {
    key = createLookupKey(rule.keyword);
    keysByRule.set(rule, key);
  }
  return key;
}

function buildRuleIndex(rules: ShelfLifeRule[]): RuleIndex {
  const index: RuleIndex = new Map();
  for (const rule of rules) {
    const key = getRuleKey(rule);
    const isUserRule = !rule.builtIn || rule.isUserEdited;
    if (key !== '' && (isUserRule || !index.has(key))) index.set(key, rule);
  }
  return index;
}

/** Cached per array, so `rules` must not be mutated after the first call. */
export function getRuleIndex(rules: ShelfLifeRule[]): RuleIndex {
  let index = indexesByRules.get(rules);
  if (index === undefined) {
    index = buildRuleIndex(rules);
    indexesByRules.set(rules, index);
  }
  return index;
}

/** Finds the rule for `key`, or for its singular if it is an English plural. */
export function findRuleByKey(
  index: RuleIndex,
  key: string,
): ShelfLifeRule | null {
  const exactRule = index.get(key);
  if (exactRule) return exactRule;
  if (!key.endsWith('s')) return null;
  for (const {plural, singular} of PLURAL_ENDINGS) {
    if (!key.endsWith(plural)) continue;
    const rule = index.get(key.slice(0, -plural.length) + singular);
    if (rule) return rule;
  }
  return null;
}
