import {applyPastaTopping} from './applyPastaTopping';
import {applyPreservation} from './applyPreservation';
import {KEYWORD_KINDS} from './foodTable';
import {getKeywordKind, isRawMeatOrFish} from './getKeywordKind';
import {parseName, type ParsedName} from './lookupKey';
import {findRuleByKey, getRuleIndex} from './ruleIndex';
import type {ShelfLifeRule} from './shelfLifeRule';
import {QUALIFIER_SUFFIX_KEYS} from './stopWords';
import {compareTokens, tokenizeName, type Token} from './tokenizeName';

/** Matches `cake`. */
const LATIN_ONLY_PATTERN = /^[a-z]+$/;

interface KeywordToken extends Token {
  rule: ShelfLifeRule;
}

function isKeyword(token: Token): token is KeywordToken {
  return token.rule !== null;
}

/** Drops いちご from いちご味 and カレー from カレー用, unless no keyword remains. */
function selectUnqualifiedKeywords(tokens: Token[]): KeywordToken[] {
  const suffixes = tokens.filter(({key}) => QUALIFIER_SUFFIX_KEYS.has(key));
  const keywords = tokens.filter(isKeyword);
  const unqualifiedKeywords = keywords.filter(
    keyword => !suffixes.some(suffix => suffix.start === keyword.end),
  );
  return unqualifiedKeywords.length > 0 ? unqualifiedKeywords : keywords;
}

/**
 * Drops ソース from 鶏もも バジルソース, where a separator ends the product's name.
 * English is exempt, because it also separates compounds: "chicken stock".
 */
function removeAddedSeasonings(
  keywords: KeywordToken[],
  name: ParsedName,
): KeywordToken[] {
  const dishes = keywords.filter(
    ({rule, end}) =>
      name.separatorOffsets.has(end) &&
      (isRawMeatOrFish(rule) || rule.foodGroup === 'preparedDish'),
  );
  return keywords.filter(({rule, key, start}) => {
    const isAddedSeasoning =
      rule.foodGroup === 'seasoning' &&
      !LATIN_ONLY_PATTERN.test(key) &&
      dishes.some(dish => dish.end <= start);
    return !isAddedSeasoning;
  });
}

function selectFirstKind(keywords: KeywordToken[]): KeywordToken[] {
  const kinds = keywords.map(({rule}) => getKeywordKind(rule));
  const firstKind = KEYWORD_KINDS.find(kind => kinds.includes(kind));
  return keywords.filter(({rule}) => getKeywordKind(rule) === firstKind);
}

/** True for チョコレートケーキ, チョコレートのケーキ and "chocolate cake". */
function isCompound(modifier: Token, head: Token, name: ParsedName): boolean {
  if (head.start === modifier.end + 1) return name.key[modifier.end] === 'の';
  if (head.start !== modifier.end) return false;
  return (
    !name.separatorOffsets.has(head.start) || LATIN_ONLY_PATTERN.test(head.key)
  );
}

/** The head of a compound is its last word. */
function selectHeads(
  keywords: KeywordToken[],
  name: ParsedName,
): KeywordToken[] {
  return keywords.filter(
    keyword => !keywords.some(head => isCompound(keyword, head, name)),
  );
}

/** ベーコン炒め is a dish and ゼリー型 is an object, but クッキーサンド is still a snack. */
function applySuffix(
  rule: ShelfLifeRule,
  keywords: KeywordToken[],
  name: ParsedName,
): ShelfLifeRule {
  if (!rule.isFood || getKeywordKind(rule) === 'brand') return rule;
  const suffix = selectHeads(keywords, name).find(
    head =>
      getKeywordKind(head.rule) === 'suffix' &&
      name.separatorOffsets.has(head.end) &&
      keywords.some(modifier => isCompound(modifier, head, name)),
  );
  if (!suffix || (suffix.rule.isFood && rule.foodGroup === 'snack'))
    return rule;
  return suffix.rule;
}

/**
 * Finds the rule for the product that `name` denotes. For frozen food the
 * result is a copy whose `days` and `location` are those of the freezer.
 */
export function findShelfLifeRule(
  name: string,
  rules: ShelfLifeRule[],
): ShelfLifeRule | null {
  const index = getRuleIndex(rules);
  const parsedName = parseName(name);
  const wholeNameRule = findRuleByKey(index, parsedName.key);
  if (wholeNameRule) return wholeNameRule;

  const tokens = tokenizeName(parsedName, index);
  const keywords = removeAddedSeasonings(
    selectUnqualifiedKeywords(tokens),
    parsedName,
  );
  const heads = selectHeads(selectFirstKind(keywords), parsedName);
  const [longestHead] = heads.sort(compareTokens);
  if (!longestHead) return null;

  const matchedRules = keywords.map(({rule}) => rule);
  const productRule = applySuffix(longestHead.rule, keywords, parsedName);
  return applyPreservation(
    applyPastaTopping(productRule, matchedRules, index),
    matchedRules,
  );
}
