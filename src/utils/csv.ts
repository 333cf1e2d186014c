import Papa from 'papaparse';

/** Japanese Excel reads a file without it as Shift JIS. */
const BYTE_ORDER_MARK = '\uFEFF';

/**
 * Matches the start of `=1+1`, which a spreadsheet would run as a formula. It also matches
 * `'=1+1`, so that escaping is reversible.
 */
const FORMULA_PATTERN = /^'*[=+\-@＝＋－＠\t\r]/;

/** Matches an escape character in pasted text. With one, import does not recognize the file as UTF-8. */
const CONTROL_CHARACTER_PATTERN = /(?![\t\n\r])\p{Cc}/gu;

export type CsvRow = (string | number)[];

function removeControlCharacters(row: CsvRow): CsvRow {
  return row.map(cell =>
    typeof cell === 'string'
      ? cell.replace(CONTROL_CHARACTER_PATTERN, '')
      : cell,
  );
}

/** Text that looks like a formula gets a leading apostrophe. Numbers are written as they are. */
export function formatCsv(rows: CsvRow[]): string {
  const text = Papa.unparse(rows.map(removeControlCharacters), {
    escapeFormulae: FORMULA_PATTERN,
  });
  return `${BYTE_ORDER_MARK}${text}\r\n`;
}

/** Removes the apostrophe that `formatCsv` added. */
export function unescapeCsvText(text: string): string {
  return text.startsWith("'") && FORMULA_PATTERN.test(text)
    ? text.slice(1)
    : text;
}
