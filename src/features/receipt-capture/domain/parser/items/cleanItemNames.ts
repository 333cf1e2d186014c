/** Matches `0059 ` and `344` before a name, but not the size in `500ml` or `100%`. */
const LEADING_CODE_PATTERN =
  /^(?:\d{3,}(?![\d%円枚個本入均種年]|[mck]?[lgm](?![a-z]))|\d\d(?=[ *※]))/i;
/** Matches `◆` in `◆まいたけ`. */
const LEADING_SYMBOLS_PATTERN = /^[^\dA-Za-zÀ-ÿぁ-ヺ一-鿿(【「[<]+/;
/** Matches `内*`, `外8 ` and `軽`, but not the start of `内祝` or `軽井沢`. */
const LEADING_TAX_MARK_PATTERN =
  /^(?:[([][内外軽非※*][)\]]|[内外軽非特](?:税|8|10|[a-z])?(?=[ *※●★◆])|軽(?![井量食油石自快いく]))/;
/** Matches ` 軽` and ` 4901234567890` after a name. */
const TRAILING_MARK_PATTERN =
  /(?:[ *※★☆◆◇●|:.^(-]|[([][内外軽非※*][)\]]| [内外非]|(?<![手気])軽|(?<!\d)\d{8,13})+$/;
/** Matches `F` in `Fピーマン`. */
const COLUMN_MARK_PATTERN = /^[内外FXx](?![A-Za-z\d])/;

function removeLeadingSymbols(text: string): string {
  return text.replace(LEADING_SYMBOLS_PATTERN, '');
}

function removeCodesAndMarks(label: string): string {
  // A tax mark is printed on either side of the product code.
  return [
    LEADING_TAX_MARK_PATTERN,
    LEADING_CODE_PATTERN,
    LEADING_TAX_MARK_PATTERN,
    TRAILING_MARK_PATTERN,
  ].reduce(
    (name, pattern) => removeLeadingSymbols(name.replace(pattern, '')),
    removeLeadingSymbols(label),
  );
}

/**
 * Removes product codes and tax marks. A letter joined to a name is a mark only
 * when at least half of the names start with one.
 */
export function cleanItemNames(labels: string[]): string[] {
  const names = labels.map(label => removeCodesAndMarks(label) || label);
  const markedCount = names.filter(
    (name, index) =>
      COLUMN_MARK_PATTERN.test(name) ||
      COLUMN_MARK_PATTERN.test(labels[index] ?? ''),
  ).length;
  if (markedCount < Math.max(2, names.length / 2)) return names;
  return names.map(
    name => removeLeadingSymbols(name.replace(COLUMN_MARK_PATTERN, '')) || name,
  );
}
