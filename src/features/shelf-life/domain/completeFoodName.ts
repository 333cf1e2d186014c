import {capitalizeText, type Food} from './food';
import type {KeywordKind} from './foodTable';
import {getKeywordKind} from './getKeywordKind';
import {createLookupKey} from './lookupKey';

/** Matches `ぎゅうにゅう`. */
const HIRAGANA_ONLY_PATTERN = /^[ぁ-ゖ]+$/;
/** Matches `牛` in `牛乳`. */
const KANJI_PATTERN = /[一-鿿]/;

/** These keywords, such as 切身 and 冷凍, are only parts of product names. */
const FRAGMENT_KINDS: KeywordKind[] = [
  'unlistedCut',
  'preservation',
  'suffix',
  'generic',
];

function findCompletion(
  {rule, spellings}: Food,
  prefixKey: string,
): string | null {
  const spelling = spellings.find(({lookupKey}) =>
    lookupKey.startsWith(prefixKey),
  );
  if (!spelling || FRAGMENT_KINDS.includes(getKeywordKind(rule))) return null;
  const isReading =
    HIRAGANA_ONLY_PATTERN.test(spelling.keyword) &&
    KANJI_PATTERN.test(rule.keyword);
  return isReading ? rule.keyword : capitalizeText(spelling.keyword);
}

/** One name for each food with a spelling that starts with `prefix`, shortest first: ぎゅうに gives 牛乳. */
export function completeFoodName(prefix: string, foods: Food[]): string[] {
  const prefixKey = createLookupKey(prefix);
  if (prefixKey === '') return [];
  return foods
    .flatMap(food => findCompletion(food, prefixKey) ?? [])
    .sort((first, second) => first.length - second.length);
}
