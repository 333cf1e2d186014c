import {encodeLines, MONEY_FORWARD_HEADER} from '@test/csvFixtures';

import {parseLedgerCsv} from '../../parseLedgerCsv';

function parseRow(row) {
  const {entries, skippedRows} = parseLedgerCsv(
    encodeLines(MONEY_FORWARD_HEADER, row),
  );
  return entries[0] ?? skippedRows[0];
}

it('reads a negative amount as an expense', () => {
  expect(
    parseRow('1,2025/04/08,青葉薬局,-860,みどりカード,健康・医療,薬,目薬,0,x'),
  ).toEqual({
    rowNumber: 2,
    kind: 'expense',
    date: '2025-04-08',
    amount: 860,
    purpose: 'living',
    categoryName: '健康・医療',
    paymentMethodName: 'みどりカード',
    note: '青葉薬局 / 目薬',
  });
});

it('reads a positive amount in an expense category as a refund', () => {
  expect(parseRow('1,2025/04/08,,860,,日用品,,,0,x')).toMatchObject({
    kind: 'refund',
    amount: 860,
  });
});

it('names an income category after 中項目', () => {
  expect(parseRow('1,2025/04/15,,64000,,収入,年金,,0,x')).toMatchObject({
    kind: 'income',
    categoryName: '年金',
  });
});

it('reads 事業・副業 as business income', () => {
  expect(parseRow('1,2025/04/15,,9000,,収入,事業・副業,,0,x').kind).toBe(
    'businessIncome',
  );
});

it('marks 事業経費 as business', () => {
  expect(parseRow('1,2025/04/15,,-9000,,その他,事業経費,,0,x').purpose).toBe(
    'business',
  );
});

it.each([
  ['1.0', '0.0'],
  ['TRUE', 'FALSE'],
  ['１', '０'],
  ['1', ''],
])('reads the flags "%s" and "%s"', (isCounted, isTransfer) => {
  expect(
    parseRow(`${isCounted},2025/04/15,,-500,,食費,,,${isTransfer},x`).kind,
  ).toBe('expense');
});

it.each([
  ['transfer', '0,2025/04/27,,-41000,,未分類,未分類,,1,x'],
  ['excluded', '0,2025/04/27,,-500,,食費,,,0,x'],
  ['unknownFlag', 'n/a,2025/04/27,,-500,,食費,,,0,x'],
  ['negativeIncome', '1,2025/04/27,,-500,,収入,給与,,0,x'],
])('skips a row as %s', (reason, row) => {
  expect(parseRow(row).reason).toBe(reason);
});

it('rejects a file without the transfer column', () => {
  const bytes = encodeLines(MONEY_FORWARD_HEADER.replace(',振替', ''));

  expect(() => parseLedgerCsv(bytes)).toThrow(
    'lacks the required columns 振替',
  );
});
