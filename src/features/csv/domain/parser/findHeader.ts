import Papa from 'papaparse';

import {CsvFileError} from '../CsvFileError';
import type {Column, CsvFormat} from './csvFormat';
import {MONEY_FORWARD_FORMAT} from './formats/moneyForward';
import {OKATTE_FORMAT, SPREADSHEET_FORMAT} from './formats/okatte';
import {ZAIM_FORMAT} from './formats/zaim';
import {indexSpellings, normalizeKeyword} from './keywords';

/** Papa Parse's own guess counts cells, which a title row or `1,200` in a tab-separated file upsets. */
const DELIMITERS = [',', '\t', ';', '|'];

const SEARCHED_ROW_COUNT = 50;
const SEARCHED_CHARACTER_COUNT = 50_000;
const MIN_KNOWN_COLUMN_COUNT = 2;

/** On a tie, the earlier format is selected. */
const INDEXED_FORMATS = [
  SPREADSHEET_FORMAT,
  OKATTE_FORMAT,
  ZAIM_FORMAT,
  MONEY_FORWARD_FORMAT,
].map(format => ({
  format,
  columnsByKeyword: indexSpellings(format.headerSpellings),
}));

export interface Header {
  format: CsvFormat;
  delimiter: string;
  rowNumber: number;
  cells: string[];
  /** The column of each cell, or undefined where the format does not read it. */
  columns: (Column | undefined)[];
}

function listCandidates(text: string, delimiter: string): Header[] {
  const {data: rows} = Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    preview: SEARCHED_ROW_COUNT,
  });
  return rows.flatMap((cells, rowIndex) => {
    const keywords = cells.map(normalizeKeyword);
    return INDEXED_FORMATS.map(({format, columnsByKeyword}) => ({
      format,
      delimiter,
      rowNumber: rowIndex + 1,
      cells,
      columns: keywords.map(keyword => columnsByKeyword.get(keyword)),
    }));
  });
}

function countKnownColumns({columns}: Header): number {
  return new Set(columns.filter(Boolean)).size;
}

function validateColumns({format, cells, columns}: Header): void {
  const missingNames = format.requiredColumns
    .filter(column => !columns.includes(column))
    .map(column => format.headerSpellings[column]?.[0]);
  if (missingNames.length > 0)
    throw new CsvFileError('missingColumns', missingNames.join(', '));

  const duplicateIndex = columns.findIndex(
    (column, index) => column && columns.indexOf(column) < index,
  );
  if (duplicateIndex >= 0)
    throw new CsvFileError('duplicateColumn', cells[duplicateIndex]);
}

/** Selects the row, delimiter and format that together give the most known column names. */
export function findHeader(text: string): Header {
  const searchedText = text.slice(0, SEARCHED_CHARACTER_COUNT);
  const candidates = DELIMITERS.flatMap(delimiter =>
    listCandidates(searchedText, delimiter),
  );
  const bestCount = Math.max(
    MIN_KNOWN_COLUMN_COUNT,
    ...candidates.map(countKnownColumns),
  );
  const header = candidates.find(
    candidate => countKnownColumns(candidate) === bestCount,
  );
  if (!header) throw new CsvFileError('unknownFormat');
  validateColumns(header);
  return header;
}
