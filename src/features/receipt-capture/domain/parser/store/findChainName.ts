import {CHAIN_SPELLINGS, PARENT_BRAND_SPELLINGS} from './chainSpellings';

/** A shorter name can be part of another word, as `ライフ` is of `ドライフルーツ`. */
const MIN_DISTINCTIVE_LENGTH = 6;
const MIN_SHARED_BIGRAM_RATIO = 0.7;

/** Matches the voicing mark of a decomposed `ブ`, and the `・` in `ドン・キホーテ`. */
const UNRELIABLE_CHARACTER_PATTERN = /[\u3099\u309a]|[・'★ー-]/g;
/** Matches `ッ`, whose full-size form is the next code point. */
const SMALL_KATAKANA_PATTERN = /[ァィゥェォッャュョ]/g;
/** Matches the space in `FAMILY MART`. */
const LATIN_GAP_PATTERN = /(?<=[A-Z]) (?=[A-Z\d])/g;
/** Matches `AB` and `アイ`: two characters of one word. */
const SAME_SCRIPT_PATTERN = /^(?:[A-Z]{2}|[ァ-ヶ]{2})$/;
/** Matches `万代`, which is also the start of the place name `万代町`. */
const SHORT_KANJI_NAME_PATTERN = /^[一-鿿]{2}$/;
/** Matches `代町`. */
const KANJI_PAIR_PATTERN = /^(?!社)[一-鿿]{2}$/;

interface Spelling {
  name: string;
  key: string;
}

/** Removes the distinctions that recognizers lose most often. */
function toSearchKey(text: string): string {
  return text
    .normalize('NFD')
    .toUpperCase()
    .replace(UNRELIABLE_CHARACTER_PATTERN, '')
    .replace(LATIN_GAP_PATTERN, '')
    .replace(SMALL_KATAKANA_PATTERN, character =>
      String.fromCharCode(character.charCodeAt(0) + 1),
    );
}

function toSpellings(names: string[]): Spelling[] {
  return names.map(name => ({name, key: toSearchKey(name)}));
}

const CHAINS = CHAIN_SPELLINGS.map(toSpellings);
const PARENT_BRANDS = PARENT_BRAND_SPELLINGS.map(toSpellings);

function isWholeWord(text: string, index: number, key: string): boolean {
  if (key.length >= MIN_DISTINCTIVE_LENGTH) return true;
  const joinedPattern = SHORT_KANJI_NAME_PATTERN.test(key)
    ? KANJI_PAIR_PATTERN
    : SAME_SCRIPT_PATTERN;
  return [index, index + key.length].every(
    boundary =>
      !joinedPattern.test(text.charAt(boundary - 1) + text.charAt(boundary)),
  );
}

/** Returns Infinity when `key` is not a word of `text`. */
function findWordIndex(text: string, key: string): number {
  let index = text.indexOf(key);
  while (index !== -1 && !isWholeWord(text, index, key)) {
    index = text.indexOf(key, index + 1);
  }
  return index === -1 ? Infinity : index;
}

function findFirstChain(
  chains: Spelling[][],
  text: string,
): Spelling[] | undefined {
  let firstChain: Spelling[] | undefined;
  let firstIndex = Infinity;
  for (const chain of chains) {
    const index = Math.min(...chain.map(({key}) => findWordIndex(text, key)));
    if (index < firstIndex) {
      firstChain = chain;
      firstIndex = index;
    }
  }
  return firstChain;
}

/** Returns the first chain named in `texts`, in the best spelling that `receiptText` prints. */
export function findChainName(
  texts: string[],
  receiptText: string,
): string | undefined {
  const searchText = toSearchKey(texts.join('\n'));
  const chain =
    findFirstChain(CHAINS, searchText) ??
    findFirstChain(PARENT_BRANDS, searchText);
  if (!chain) return undefined;
  const receiptKey = toSearchKey(receiptText);
  return chain.find(({key}) => receiptKey.includes(key))?.name;
}

/** Whether `text` has both ends of `key` and most of its character pairs. */
function resemblesKey(text: string, key: string): boolean {
  if (key.length < MIN_DISTINCTIVE_LENGTH) return false;
  const startIndex = text.indexOf(key.slice(0, 2));
  if (startIndex === -1 || !text.includes(key.slice(-1), startIndex))
    return false;
  const bigrams = Array.from({length: key.length - 1}, (_, index) =>
    key.slice(index, index + 2),
  );
  const sharedCount = bigrams.filter(bigram => text.includes(bigram)).length;
  return sharedCount >= bigrams.length * MIN_SHARED_BIGRAM_RATIO;
}

/** Returns a chain whose name is in one of `texts` with a few wrong characters. */
export function findMisreadChainName(texts: string[]): string | undefined {
  const searchTexts = texts.map(toSearchKey);
  return CHAINS.flat().find(({key}) =>
    searchTexts.some(text => resemblesKey(text, key)),
  )?.name;
}
