import {normalizeText} from '../../../utils/normalizeText';

/** Matches `ヨ-` in `ヨ-グルト`. */
const KANA_WITH_DASH_PATTERN = /([ぁ-ゖァ-ヶ])[-‐−―~〜]/g;
/** Matches ` (` in `鮭 (甘口)`. */
const SEPARATOR_PATTERN = /[\s!-/:-@[-`{-~‐-※■-◯★☆、。〈-】〔〕・¥]+/g;
/** Matches `ゃ` in `きゃべつ`. */
const SMALL_KANA_PATTERN = /[ぁぃぅぇぉっゃゅょ]/g;
/** Matches `国産`, `ミニトマト`, `200` and `g` in `国産ミニトマト200g`. */
const SCRIPT_RUN_PATTERN =
  /[ァ-ヶー]+|[ぁ-ゖー]+|[a-zà-öø-ÿ]+|\d+|[^ァ-ヶぁ-ゖーa-zà-öø-ÿ\d]+/gi;

export interface ParsedName {
  key: string;
  /** Offsets in `key` at either end and where a separator was removed. */
  separatorOffsets: Set<number>;
  /** `separatorOffsets` plus the offsets where the script changes. */
  boundaryOffsets: Set<number>;
}

function restoreLongVowels(text: string): string {
  return text.replace(KANA_WITH_DASH_PATTERN, '$1ー');
}

/** In Unicode, each small kana directly precedes its full-size form. */
function enlargeSmallKana(text: string): string {
  return text.replace(SMALL_KANA_PATTERN, character =>
    String.fromCharCode(character.charCodeAt(0) + 1),
  );
}

/**
 * Normalized text without the differences that receipt printers introduce:
 * separators, `-` for `ー`, and full-size for small kana.
 */
export function createLookupKey(text: string): string {
  const normalizedText = restoreLongVowels(normalizeText(text));
  return enlargeSmallKana(normalizedText.replace(SEPARATOR_PATTERN, ''));
}

/** The lookup key of `name`, with the word boundaries that the key loses. */
export function parseName(name: string): ParsedName {
  const separatorOffsets = new Set([0]);
  const boundaryOffsets = new Set([0]);
  const text = restoreLongVowels(name.normalize('NFKC'));
  let key = '';
  for (const segment of text.split(SEPARATOR_PATTERN)) {
    for (const scriptRun of segment.match(SCRIPT_RUN_PATTERN) ?? []) {
      key += createLookupKey(scriptRun);
      boundaryOffsets.add(key.length);
    }
    separatorOffsets.add(key.length);
  }
  return {key, separatorOffsets, boundaryOffsets};
}
