import Encoding from 'encoding-japanese';
import fc from 'fast-check';

import {encodeLines, OKATTE_HEADER} from '@test/csvFixtures';

import {CsvFileError} from './CsvFileError';
import {parseLedgerCsv} from './parseLedgerCsv';

function parseLines(...lines) {
  return parseLedgerCsv(encodeLines(...lines));
}

const LUNCH = {kind: 'expense', date: '2026-01-05', amount: 1200};

describe('layout', () => {
  it.each([
    ['Japanese names', '日付,種類,金額\n2026-01-05,支出,1200'],
    ['tabs', 'Date\tKind\tAmount\n2026-01-05\tExpense\t1,200'],
    ['semicolons', 'sep=;\nDate;Kind;Amount\n2026-01-05;Expense;1,200'],
    ['reordered columns', 'Amount,Extra,Date,Kind\n1200,x,2026-01-05,Expense'],
    ['another letter case', 'DATE ,kind,Ａｍｏｕｎｔ\n2026-01-05,EXPENSE,1200'],
    ['a title', 'Ledger, 2026\n\nDate;Kind;Amount\n2026-01-05;Expense;1200'],
    [
      'empty rows',
      'Date,Kind,Amount\n\n  \n2026-01-05,Expense,1200\n,,\n-,-,-',
    ],
    ['mixed line ends', 'Date,Kind,Amount\r2026-01-05,Expense,1200\r\n\n'],
    [
      'spaces before quotes',
      '"Date", "Kind", "Amount"\n"2026-01-05", "Expense", "1,200"',
    ],
    [
      'a repeated header',
      'Date,Kind,Amount\n\uFEFFDate,Kind,Amount\n2026-01-05,Expense,1200',
    ],
    [
      'a repeated header in quotes',
      'Date,Kind,Amount\n\uFEFF"Date","Kind","Amount"\n2026-01-05,Expense,1200',
    ],
    ['an end-of-file mark', 'Date,Kind,Amount\n2026-01-05,Expense,1200\n\x1a'],
    ['a trailing delimiter', 'Date,Kind,Amount\n2026-01-05,Expense,1200,'],
    ['an omitted note', 'Date,Kind,Amount,Note\n2026-01-05,Expense,1200'],
  ])('reads a file with %s', (_description, text) => {
    expect(parseLines(text)).toMatchObject({entries: [LUNCH], skippedRows: []});
  });
});

describe('encoding', () => {
  const text = '日付,種類,金額,メモ\r\n2026-01-05,支出,1200,㈱髙木 ①ﾊﾟﾝ';

  it.each([
    ['UTF-8', Buffer.from(text)],
    ['UTF-8 with a byte order mark', Buffer.from(`\uFEFF${text}`)],
    ['UTF-16LE', Buffer.from(`\uFEFF${text}`, 'utf16le')],
    ['UTF-16BE', Buffer.from(`\uFEFF${text}`, 'utf16le').swap16()],
    ['CP932', Encoding.convert(Encoding.stringToCode(text), 'SJIS', 'UNICODE')],
  ])('decodes %s', (_encoding, bytes) => {
    expect(parseLedgerCsv(Uint8Array.from(bytes)).entries).toMatchObject([
      {note: '㈱髙木 ①ﾊﾟﾝ'},
    ]);
  });
});

describe('rows', () => {
  it('reads a negative expense as a refund', () => {
    expect(
      parseLines(OKATTE_HEADER, '2026-01-05,Expense,-300,Food,,,,').entries,
    ).toMatchObject([{kind: 'refund', amount: 300}]);
  });

  it('reads a three-digit amount beside a three-digit note', () => {
    expect(
      parseLines('Date,Kind,Amount,Note', '2026-01-05,Expense,500,109').entries,
    ).toMatchObject([{amount: 500, note: '109'}]);
  });

  it('skips an amount in another currency', () => {
    expect(
      parseLines('Date,Kind,Amount,Currency', '2026-01-05,Expense,50,USD')
        .skippedRows,
    ).toMatchObject([{reason: 'foreignCurrency', value: 'USD'}]);
  });

  it('shortens a category name to 60 characters', () => {
    const {entries} = parseLines(
      OKATTE_HEADER,
      `2026-01-05,Expense,300,${'𠮷'.repeat(61)},,,,`,
    );

    expect(entries[0].categoryName).toBe('𠮷'.repeat(60));
  });

  it.each([
    [
      'an unquoted thousands comma',
      '2026-01-05,Expense,1,200,Food,Cash,,,',
      'columnCountMismatch',
    ],
    [
      'an unquoted thousands comma and omitted cells',
      '2026-01-05,Expense,¥1,200,Food',
      'columnCountMismatch',
    ],
    [
      'an unquoted comma in its note',
      '2026-01-05,Expense,300,Food,,,,milk, eggs',
      'columnCountMismatch',
    ],
    [
      'an unquoted thousands comma and no note cell',
      '2026-01-05,Expense,1,200,Food,Cash,,Living',
      'columnCountMismatch',
    ],
    [
      'an unquoted six-digit amount and no note cell',
      '2026-01-25,Income,250,000,Salary,Cash,,',
      'columnCountMismatch',
    ],
    ['a truncated end', '2026-01-05,Expense,12', 'columnCountMismatch'],
    ['no date', ',Expense,1200,Food,,,,', 'missingDate'],
    ['a total', '合計,,1200', 'total'],
    ['a total after its amount', ',,1200,Total', 'total'],
    [
      'a mistyped date and 合計 in its note',
      '2026-13-05,Expense,300,Food,,,,3人分の合計',
      'invalidDate',
    ],
    ['an ambiguous date', '01/02/2024,Expense,300,Food,,,,', 'ambiguousDate'],
    ['ten digits', '2026-01-05,Expense,1000000000,Food,,,,', 'amountTooLarge'],
    ['an unknown kind', '2026-01-05,Loan,300,Food,,,,', 'unknownKind'],
    [
      'an unknown purpose',
      '2026-01-05,Expense,300,Food,,,Hobby,',
      'unknownPurpose',
    ],
    [
      'a 2,001-character note',
      `2026-01-05,Expense,300,Food,,,,${'a'.repeat(2001)}`,
      'noteTooLong',
    ],
  ])('skips a row with %s', (_description, row, reason) => {
    expect(parseLines(OKATTE_HEADER, row)).toMatchObject({
      entries: [],
      skippedRows: [{reason}],
    });
  });

  it('numbers rows as a spreadsheet does', () => {
    const {skippedRows} = parseLines(
      'Title',
      OKATTE_HEADER,
      '2026-01-05,Expense,300,Food,,,,"two\nlines"',
      '',
      '2026-01-05,Expense,abc,Food,,,,',
    );

    expect(skippedRows).toMatchObject([{rowNumber: 5, value: 'abc'}]);
  });
});

describe('rejection', () => {
  it.each([
    ['is empty', '\uFEFF\n', 'The file is empty'],
    [
      'has no known header',
      'Name,Phone\nAoi,0120',
      'No Okatte, Zaim or Money Forward ME header',
    ],
    [
      'lacks a column',
      'Date,Amount\n2026-01-05,1200',
      'lacks the required columns Kind',
    ],
    [
      'repeats a column',
      'Date,Kind,Amount,Amount',
      'repeats the column Amount',
    ],
    [
      'leaves a quote open',
      'Date,Kind,Amount\n2026-01-05,Expense,"1\n2026-01-06,Expense,2',
      'not closed correctly in row 2',
    ],
  ])('names the cause when the file %s', (_description, text, message) => {
    expect(() => parseLines(text)).toThrow(message);
  });

  it('refuses more than 50 MB', () => {
    expect(() => parseLedgerCsv(new Uint8Array(50_000_001))).toThrow('50 MB');
  });

  it('throws only CsvFileError for arbitrary bytes', () => {
    fc.assert(
      fc.property(fc.uint8Array({maxLength: 200}), bytes => {
        expect(() => parseLedgerCsv(bytes)).toThrow(CsvFileError);
      }),
      {seed: 7},
    );
  });
});
