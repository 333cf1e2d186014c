import type {
  RecognizedLine,
  RecognizedText,
} from '../../../../services/textReader';

/** A printed row holds about 50 characters. The limit bounds the cost of every pattern. */
const MAX_LINE_LENGTH = 160;
const MIN_SPACED_CHARACTER_RATIO = 0.3;

/** Matches `\r\n`. */
const LINE_BREAK_PATTERN = /[\r\n]+/;
/** Matches the spaces in `合計   ¥100`. */
const WHITESPACE_PATTERN = /\s+/g;
/** Matches `計`. */
const JAPANESE_CHARACTER_PATTERN = /[ぁ-ヿ一-鿿]/g;
/** Matches the space in `合 計`. */
const JAPANESE_GAP_PATTERN = /(?<=[ぁ-ヿ一-鿿]) (?=[ぁ-ヿ一-鿿])/g;
/** Matches `−` in `−50`, and `▲` in `値引 ▲50`. */
const MINUS_VARIANT_PATTERN =
  /[‐-―−]|(?:[▲△] ?|(?<=^| )[ー一])(?=[¥\\]?[\d,]+\D?$)/g;
/** Matches the separate voicing mark in `ト゛`, which NFKC alone does not combine. */
const SPACING_VOICING_MARK_PATTERN = /[゛゜]/g;
/** Matches `✕` in `2コ✕単98`. */
const MULTIPLICATION_VARIANT_PATTERN = /[✕✖╳]/g;
/** Matches `1O1`, but not the `O` in `CO2`. */
const DIGITS_WITH_LETTER_O_PATTERN =
  /(?<![A-Za-z\d])[Oo]*\d[\dOo]*(?![A-Za-z])/g;
/** Matches `O`. */
const LETTER_O_PATTERN = /o/gi;
/** Matches `l` in `¥l,580` and in `年l2月`. */
const MISREAD_ONE_PATTERN = /(?<=[¥年月][\d,]{0,6})[Il|](?=[,.]?\d|[月日])/g;
/** Matches `, ` in `1, 580` and `.` in `1.580`, but not in `1.500L`. */
const THOUSANDS_SEPARATOR_PATTERN =
  /(?<=\d) ?[,.、。] ?(?=\d{3}(?![\dLlgk%]))/g;
/** Matches `F` in `お釣り F6,101`. */
const MISREAD_YEN_SIGN_PATTERN = /(?<=^| )[FY半羊](?=\d[\d,]+[)※*軽内外]?$)/;
/** Matches `¥1, 4 6 6`, which is how double-width digits are read. */
const SPACED_AMOUNT_PATTERN = /¥ ?\d(?:[ ,.]{1,3}\d){2,6}$|¥\d{1,2} \d{3}$/;
/** Matches `, ` in `1, 4`. */
const DIGIT_SEPARATOR_PATTERN = /[ ,.]+/g;

export function removeWhitespace(text: string): string {
  return text.replace(WHITESPACE_PATTERN, '');
}

function normalizeCharacters(text: string): string {
  return text
    .replace(SPACING_VOICING_MARK_PATTERN, mark =>
      mark.normalize('NFKC').trim(),
    )
    .normalize('NFKC')
    .replace(WHITESPACE_PATTERN, ' ')
    .trim()
    .slice(0, MAX_LINE_LENGTH)
    .replace(MINUS_VARIANT_PATTERN, '-')
    .replace(MULTIPLICATION_VARIANT_PATTERN, '×')
    .replaceAll('\\', '¥');
}

function repairAmounts(text: string): string {
  return text
    .replace(MISREAD_ONE_PATTERN, '1')
    .replace(DIGITS_WITH_LETTER_O_PATTERN, digits =>
      digits.replace(LETTER_O_PATTERN, '0'),
    )
    .replace(THOUSANDS_SEPARATOR_PATTERN, ',')
    .replace(MISREAD_YEN_SIGN_PATTERN, '¥')
    .replace(SPACED_AMOUNT_PATTERN, amount =>
      amount.replace(DIGIT_SEPARATOR_PATTERN, ''),
    );
}

/** Some recognizers put a space after every Japanese word or character. */
function hasInsertedSpaces(lines: RecognizedLine[]): boolean {
  const text = lines.map(line => line.text).join('\n');
  const gapCount = text.match(JAPANESE_GAP_PATTERN)?.length ?? 0;
  const characterCount = text.match(JAPANESE_CHARACTER_PATTERN)?.length ?? 0;
  return gapCount > characterCount * MIN_SPACED_CHARACTER_RATIO;
}

function getSourceLines({text, lines}: RecognizedText): RecognizedLine[] {
  return lines.length > 0
    ? lines
    : text.split(LINE_BREAK_PATTERN).map(lineText => ({text: lineText}));
}

/** Returns the non-empty lines in NFKC, with common misreadings of amounts repaired. */
export function normalizeLines(
  recognizedText: RecognizedText,
): RecognizedLine[] {
  const lines = getSourceLines(recognizedText)
    .map(({text, frame}) => ({
      text: repairAmounts(normalizeCharacters(text)),
      frame,
    }))
    .filter(line => line.text !== '');
  if (!hasInsertedSpaces(lines)) return lines;
  return lines.map(({text, frame}) => ({
    text: text.replace(JAPANESE_GAP_PATTERN, ''),
    frame,
  }));
}
