/** Matches `合`, `@198x` and `1100軽*`, none of which is a whole row. */
const ROW_START_PATTERN =
  /^(?:[合小現お¥]|\(?[@単]¥?[\d,]+ ?[x×]|\d{3,6} ?[軽内外][*※]+)$/i;
/** Matches a `軽` that was read apart from its price. */
const DETACHED_MARK_PATTERN = /^[※軽内外円)]$/;
/** Matches `20%` and `4点`. */
const RATE_OR_COUNT_PATTERN = /^[\d.]{1,5} ?[%点個コ通]$/;
/** Matches `お買上点数`. */
const COUNT_LABEL_PATTERN = /(?:[点品客人] ?数|数 ?量):?$/;
/** Matches `12`. */
const COUNT_PATTERN = /^\d{1,2}$/;
/** Matches `¥1,580`. */
const PRICE_ONLY_PATTERN = /^[-¥*]*[\d,]+\D?$/;
/** Matches `10%対象 ¥1,576 内税 ¥143`. */
const TWO_AMOUNTS_PATTERN =
  /^([^対計預額%]*[対計預額%].*?[¥ ]\d[\d,]*円?) ?(\(?(?:[内外]? ?(?:消費)?税|うち|お?預|お?釣|[合小]計).*\d.*)$/;

function continuesRow(previousText: string, text: string): boolean {
  if (ROW_START_PATTERN.test(previousText)) return true;
  if (PRICE_ONLY_PATTERN.test(previousText))
    return DETACHED_MARK_PATTERN.test(text);
  if (COUNT_PATTERN.test(text)) return COUNT_LABEL_PATTERN.test(previousText);
  return (
    RATE_OR_COUNT_PATTERN.test(text) &&
    !RATE_OR_COUNT_PATTERN.test(previousText)
  );
}

function joinFragments(texts: string[]): string[] {
  const rows: string[][] = [];
  texts.forEach((text, index) => {
    const currentRow = rows.at(-1);
    if (currentRow && continuesRow(texts[index - 1] ?? '', text))
      currentRow.push(text);
    else rows.push([text]);
  });
  return rows.map(fragments => fragments.join(' '));
}

function splitSummaryRow(text: string): string[] {
  return TWO_AMOUNTS_PATTERN.exec(text)?.slice(1) ?? [text];
}

/** Joins the pieces of one label or price, and splits a row that holds two labelled amounts. */
export function regroupFragments(texts: string[]): string[] {
  return joinFragments(texts).flatMap(splitSummaryRow);
}
