import type {Row} from './csvFormat';
import {ZAIM_EMPTY_KEYWORDS} from './formats/zaim';
import {parseAmount} from './parseAmount';

const YEN_KEYWORDS = [
  '',
  'jpy',
  'yen',
  '円',
  '日本円',
  '¥',
  '\\',
  ...ZAIM_EMPTY_KEYWORDS,
];

/** Zaim converts other currencies to the user's main one, which is not always yen. */
export function isForeignAmount(row: Row, amountText: string): boolean {
  if (YEN_KEYWORDS.includes(row.getKeyword('currency'))) return false;
  const unconvertedText = row.getText('unconvertedAmount') || amountText;
  return (
    unconvertedText === amountText ||
    parseAmount(unconvertedText) === parseAmount(amountText)
  );
}
