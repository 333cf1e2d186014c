import {isRawMeatOrFish} from './getKeywordKind';
import type {ParsedName} from './lookupKey';
import {findRuleByKey, type RuleIndex} from './ruleIndex';
import type {ShelfLifeRule} from './shelfLifeRule';
import {STOP_WORD_KEYS} from './stopWords';

/** Equal to the maximum length of an item name. */
const MAX_KEY_LENGTH = 60;
/** Kana keys up to this length occur inside many words: パン in パンツ. */
const SHORT_KANA_LENGTH = 2;
/** Kana keys of this length occur inside some words: プリン in スプリング. */
const MEDIUM_KANA_LENGTH = 3;

/** Matches `ばたー`. */
const KANA_ONLY_PATTERN = /^[ぁ-ゖー]+$/;
/** Matches `c` in `ccれもん`. */
const ALPHANUMERIC_START_PATTERN = /^[a-z\d]/;
/** Matches `g` in `egg`. */
const ALPHANUMERIC_END_PATTERN = /[a-z\d]$/;

export interface Token {
  key: string;
  /** Offsets in the name's lookup key; `end` is exclusive. */
  start: number;
  end: number;
  /** Null for a stop word. */
  rule: ShelfLifeRule | null;
}

/** Sorts the longest token first and, on a tie, the later one. */
export function compareTokens(first: Token, second: Token): number {
  return second.key.length - first.key.length || second.start - first.start;
}

function findCandidates(name: ParsedName, index: RuleIndex): Token[] {
  const candidates: Token[] = [];
  for (let start = 0; start < name.key.length; start++) {
    const maxEnd = Math.min(name.key.length, start + MAX_KEY_LENGTH);
    for (let end = start + 1; end <= maxEnd; end++) {
      const key = name.key.slice(start, end);
      const rule = findRuleByKey(index, key);
      if (rule || STOP_WORD_KEYS.has(key)) {
        candidates.push({key, start, end, rule});
      }
    }
  }
  return candidates;
}

function isInsideLatinWord(token: Token, name: ParsedName): boolean {
  const {key, start, end} = token;
  return (
    (ALPHANUMERIC_START_PATTERN.test(key) &&
      !name.boundaryOffsets.has(start)) ||
    (ALPHANUMERIC_END_PATTERN.test(key) && !name.boundaryOffsets.has(end))
  );
}

/** A Japanese word is delimited by a boundary or by another known word. */
function isInsideJapaneseWord(
  token: Token,
  name: ParsedName,
  candidates: Token[],
): boolean {
  const {key, start, end, rule} = token;
  if (key.length > MEDIUM_KANA_LENGTH) return false;
  const startsWord =
    name.boundaryOffsets.has(start) ||
    candidates.some(other => other.end === start);
  const endsWord =
    name.boundaryOffsets.has(end) ||
    candidates.some(other => other.start === end);

  if (KANA_ONLY_PATTERN.test(key)) {
    return key.length <= SHORT_KANA_LENGTH
      ? !startsWord || !endsWord
      : !startsWord && !endsWord;
  }
  // One kanji counts at the end of a compound (麦茶, not 茶碗). An animal also
  // counts at the start, because an unlisted cut follows it (豚頬).
  const isAnimal = rule !== null && isRawMeatOrFish(rule);
  return key.length === 1 && !endsWord && !isAnimal;
}

function removeOverlaps(candidates: Token[]): Token[] {
  const tokens: Token[] = [];
  for (const candidate of [...candidates].sort(compareTokens)) {
    const hasOverlap = tokens.some(
      token => token.start < candidate.end && candidate.start < token.end,
    );
    if (!hasOverlap) tokens.push(candidate);
  }
  return tokens;
}

/** The keywords and stop words of `name`, without overlaps. */
export function tokenizeName(name: ParsedName, index: RuleIndex): Token[] {
  const candidates = findCandidates(name, index).filter(
    token => !isInsideLatinWord(token, name),
  );
  return removeOverlaps(
    candidates.filter(token => !isInsideJapaneseWord(token, name, candidates)),
  );
}
