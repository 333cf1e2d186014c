import {encodeLines, ZAIM_HEADER} from '@test/csvFixtures';

import {parseLedgerCsv} from '../../parseLedgerCsv';

function parseRow(row, header = ZAIM_HEADER) {
  const {entries, skippedRows} = parseLedgerCsv(encodeLines(header, row));
  return entries[0] ?? skippedRows[0];
}

const PAYMENT_ROW =
  '2025-04-08,payment,食費,食料品,お財布,-,牛乳,特売,青葉屋,JPY,0,238,0,0,238,常に集計に含める';

it('reads a payment', () => {
  expect(parseRow(PAYMENT_ROW)).toEqual({
    rowNumber: 2,
    kind: 'expense',
    date: '2025-04-08',
    amount: 238,
    purpose: 'living',
    categoryName: '食費',
    paymentMethodName: 'お財布',
    note: '青葉屋 / 牛乳 / 特売',
  });
});

it('reads the older column names', () => {
  const header = ZAIM_HEADER.replace('カテゴリの内訳', 'ジャンル')
    .replace('品目', '商品')
    .replace('お店', '場所');

  expect(parseRow(PAYMENT_ROW, header).note).toBe('青葉屋 / 牛乳 / 特売');
});

it('takes the payment method of income from the deposit account', () => {
  expect(
    parseRow(
      '2025-04-25,income,給与所得,-,-,みどり銀行,,,-,JPY,210000,0,0,0,210000,常に集計に含める',
    ),
  ).toMatchObject({
    kind: 'income',
    amount: 210_000,
    paymentMethodName: 'みどり銀行',
  });
});

it('treats dashes and the free tier placeholder as empty', () => {
  const row = '2025-04-08,payment,交通,バス,-,-,,,-,?,0,230,?,?,?,?'.replaceAll(
    '?',
    '（プレミアム会員で表示）',
  );

  expect(parseRow(row)).toMatchObject({
    amount: 230,
    paymentMethodName: '',
    note: '',
  });
});

it('reads negative spending as a refund', () => {
  expect(
    parseRow('2025-04-08,payment,食費,食料品,-,-,,,-,JPY,0,-30,0,0,-30,'),
  ).toMatchObject({kind: 'refund', amount: 30});
});

it('marks the 経費 subcategory as business', () => {
  expect(
    parseRow('2025-04-08,payment,その他,経費,-,-,,,-,JPY,0,900,0,0,900,')
      .purpose,
  ).toBe('business');
});

it('reads 事業所得 as business income', () => {
  expect(
    parseRow('2025-04-08,income,事業所得,-,-,-,,,-,JPY,900,0,0,0,900,').kind,
  ).toBe('businessIncome');
});

it('separates meals out from groceries', () => {
  expect(
    parseRow('2025-04-08,payment,食費,昼ご飯,-,-,,,-,JPY,0,900,0,0,900,')
      .categoryName,
  ).toBe('昼ご飯');
});

it('uses the yen amount of a converted payment', () => {
  expect(
    parseRow('2025-04-08,payment,エンタメ,-,-,-,,,-,USD,0,1480,0,0,9.99,')
      .amount,
  ).toBe(1480);
});

it.each([
  [
    'transfer',
    '2025-04-08,transfer,-,-,銀行,お財布,,,-,JPY,0,0,9000,0,9000,集計に含めない',
  ],
  ['balance', '2025-04-08,balance,-,-,お財布,-,,,-,JPY,0,0,0,40,40,'],
  [
    'excluded',
    '2025-04-08,payment,その他,-,-,-,,,-,JPY,0,700,0,0,700,集計に含めない',
  ],
  ['zeroAmount', '2025-04-08,payment,食費,-,-,-,,,-,JPY,0,0,0,0,0,'],
  ['foreignCurrency', '2025-04-08,payment,食費,-,-,-,,,-,USD,0,12,0,0,12.00,'],
  ['unknownKind', '2025-04-08,loan,食費,-,-,-,,,-,JPY,0,12,0,0,12,'],
])('skips a row as %s', (reason, row) => {
  expect(parseRow(row).reason).toBe(reason);
});

it('describes a skipped transfer by its accounts and amount', () => {
  expect(
    parseRow('2025-04-08,transfer,-,-,銀行,お財布,,,-,JPY,0,0,9000,0,9000,'),
  ).toMatchObject({description: '銀行 → お財布', amount: 9000});
});

it('reads numeric text cells in a row with a trailing delimiter', () => {
  expect(
    parseRow('2025-04-08,payment,交通,バス,-,-,2,109,-,JPY,0,230,0,0,230,,'),
  ).toMatchObject({amount: 230, note: '2 / 109'});
});

it('skips an unquoted thousands comma', () => {
  expect(
    parseRow('2025-04-08,payment,交通,バス,-,-,,,-,JPY,0,1,230,0,0,1230,')
      .reason,
  ).toBe('columnCountMismatch');
});
