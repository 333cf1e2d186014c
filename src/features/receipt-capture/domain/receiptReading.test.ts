import {TODAY} from '@test/factories';
import {GROCERY_RECEIPT, toRecognizedText} from '@test/receiptFixtures';

import {createReceiptReading} from './receiptReading';

function readText(text) {
  return createReceiptReading(toRecognizedText(text), TODAY);
}

it.each(['', 'ようこそ\nいらっしゃいませ'])(
  'finds nothing readable in %j',
  text => {
    expect(readText(text)).toBeNull();
  },
);

it('truncates a name to 60 characters without splitting one', () => {
  const {lines} = readText(
    GROCERY_RECEIPT.replace(
      '牛乳',
      `${'あいうえお'.repeat(11)}かきくけ𠮷田牛乳`,
    ),
  );

  expect(lines[0].text).toBe(`${'あいうえお'.repeat(11)}かきくけ𠮷`);
});

it('removes NUL from every text', () => {
  const reading = readText(
    GROCERY_RECEIPT.replace('牛乳', '牛\0乳').replace('こも', 'こ\0も'),
  );

  expect(JSON.stringify(reading)).not.toContain('\\u0000');
});
