import Papa from 'papaparse';

import {CsvFileError} from '../CsvFileError';
import {memoizeByText} from '../memoize';
import type {Column, Row} from './csvFormat';
import type {Header} from './findHeader';
import {normalizeKeyword} from './keywords';

/** Matches an empty cell, and a ruled line such as `---`. */
const BLANK_CELL_PATTERN = /^[\s\-=_`]*$/;

/** In `a, "b, c"`, Papa Parse recognizes the quote only when the space before it is removed. */
function removeQuotePadding(text: string, {cells, delimiter}: Header): string {
  const isPadded = cells.slice(1).some(cell => cell.startsWith(' '));
  return isPadded ? text.replaceAll(`${delimiter} "`, `${delimiter}"`) : text;
}

/** Files that were joined into one repeat their header. */
function isDataRow(cells: string[], header: Header): boolean {
  const isBlank = cells.every(cell => BLANK_CELL_PATTERN.test(cell));
  const isHeader = header.cells.every(
    (name, index) => cells[index]?.trim() === name.trim(),
  );
  return !isBlank && !isHeader;
}

/** Visits one row at a time, because the cells of a whole file take several times its size. */
export function visitDataRows(
  text: string,
  header: Header,
  visitRow: (row: Row) => void,
): void {
  const getKeyword = memoizeByText(normalizeKeyword);
  let rowNumber = 0;

  Papa.parse<string[]>(removeQuotePadding(text, header), {
    delimiter: header.delimiter,
    newline: '\n',
    step: ({data: cells, errors}) => {
      rowNumber += 1;
      if (rowNumber <= header.rowNumber) return;
      // The cell may have absorbed the following rows, which could then not be reported.
      if (errors.length > 0)
        throw new CsvFileError('unbalancedQuote', rowNumber);
      if (!isDataRow(cells, header)) return;

      const getText = (column: Column): string =>
        cells[header.columns.indexOf(column)]?.trim() ?? '';
      visitRow({
        number: rowNumber,
        cells,
        getText,
        getKeyword: column => getKeyword(getText(column)),
      });
    },
  });
}
