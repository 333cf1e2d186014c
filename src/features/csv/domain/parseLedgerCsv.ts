// This module and everything it imports use relative paths, so that it loads without a path alias.

import Encoding from 'encoding-japanese';

import {CsvFileError} from './CsvFileError';
import {MAX_CSV_BYTE_COUNT, type LedgerCsv} from './ledgerCsv';
import {createDateParser} from './parser/createDateParser';
import {findHeader, type Header} from './parser/findHeader';
import {readRow} from './parser/readRow';
import {visitDataRows} from './parser/visitDataRows';

/** Matches `\r\n`. Papa Parse accepts one kind of line end in a file, and edited files mix them. */
const CARRIAGE_RETURN_PATTERN = /\r\n?/g;

function collectDateValues(text: string, header: Header): Set<string> {
  const values = new Set<string>();
  visitDataRows(text, header, row => values.add(row.getText('date')));
  return values;
}

/**
 * Reads an Okatte, Zaim or Money Forward ME file. A row that is not an entry is skipped with its
 * reason; a file that cannot be read at all throws `CsvFileError`.
 */
export function parseLedgerCsv(bytes: Uint8Array): LedgerCsv {
  if (bytes.length > MAX_CSV_BYTE_COUNT)
    throw new CsvFileError('tooLarge', bytes.length);
  const text = Encoding.convert(bytes, {
    to: 'UNICODE',
    from: 'AUTO',
    type: 'string',
  }).replace(CARRIAGE_RETURN_PATTERN, '\n');
  if (text.trim() === '') throw new CsvFileError('empty');

  const header = findHeader(text);
  const parseDate = createDateParser(collectDateValues(text, header));
  const ledgerCsv: LedgerCsv = {
    source: header.format.source,
    entries: [],
    skippedRows: [],
  };
  visitDataRows(text, header, row => {
    const result = readRow(row, header, parseDate);
    if ('reason' in result) ledgerCsv.skippedRows.push(result);
    else ledgerCsv.entries.push(result);
  });
  return ledgerCsv;
}
