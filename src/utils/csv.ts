import Papa from 'papaparse';

/** Japanese Excel reads a file without it as Shift JIS. */
const BYTE_ORDER_MARK = '\uFEFF';

/**
 * Matches the start of `=1+1`, which a spreadsheet would run as a formula. It also matches
 * `'=1+1`, so that escaping is reversible.
 */
const FORMULA_PATTERN = /^'*[=+\-@＝＋－＠\t\r]/;

export type CsvRow = (string | number)[];

/** Text that looks like a formula gets a leading apostrophe. Numbers are written as they are. */
export function formatCsv(rows: CsvRow[]): string {
  return `${BYTE_ORDER_MARK}${Papa.unparse(rows, {escapeFormulae: FORMULA_PATTERN})}\r\n`;
}

/** Removes the apostrophe that `formatCsv` added. */
export function unescapeCsvText(text: string): string {
  return text.startsWith("'") && FORMULA_PATTERN.test(text)
    ? text.slice(1)
    : text;
}
