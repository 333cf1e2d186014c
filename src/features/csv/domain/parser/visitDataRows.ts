import Papa from 'papaparse';

import {CsvFileError} from '../CsvFileError';
import {memoizeByText} from '../memoize';
import type {Column, Row} from './csvFormat';
import type {Header} from './findHeader';
import {normalizeKeyword} from './keywords';

/** Matches an empty cell, a ruled line such as `---`, and the Ctrl-Z that `copy` appends on Windows. */
const BLANK_CELL_PATTERN = /^[\s\p{Cc}\-=_`]*$/u;

/** In `a, "b, c"`, Papa Parse recognizes the quote only when the space before it is removed. */
function removeQuotePadding(text: string, {cells, delimiter}: Header): string {
  const isPadded = cells.slice(1).some(cell => cell.startsWith(' '));
  return isPadded ? text.replaceAll(`${delimiter} "`, `${delimiter}"`) : text;
}

function isBlank(cells: string[]): boolean {
  return cells.every(cell => BLANK_CELL_PATTERN.test(cell));
}

/** Visits one row at a time, because the cells of a whole file take several times its size. */
export function visitDataRows(
  text: string,
  header: Header,
  visitRow: (row: Row) => void,
): void {
  const getKeyword = memoizeByText(normalizeKeyword);
  let rowNumber = 0;

  /** Files that were joined into one repeat their header. */
  function isHeader(cells: string[]): boolean {
    return header.cells.every(
      (name, index) => getKeyword(cells[index] ?? '') === getKeyword(name),
    );
  }

  Papa.parse<string[]>(removeQuotePadding(text, header), {
    delimiter: header.delimiter,
    newline: '\n',
    step: ({data: cells, errors}) => {
      rowNumber += 1;
      if (rowNumber <= header.rowNumber) return;
      // The cell may have absorbed the following rows, which could then not be reported.
      if (errors.length > 0)
        throw new CsvFileError('unbalancedQuote', rowNumber);
      if (isBlank(cells) || isHeader(cells)) return;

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
