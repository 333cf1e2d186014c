import type {Row} from '../csvFormat';
import {normalizeKeyword} from '../keywords';

/** Zaim and Money Forward ME file these under 食費. In Okatte they must not count as groceries. */
export const EATING_OUT_SUBCATEGORIES = [
  '外食',
  'カフェ',
  '朝ご飯',
  '昼ご飯',
  '晩ご飯',
];

const EATING_OUT_KEYWORDS = EATING_OUT_SUBCATEGORIES.map(normalizeKeyword);

const BUSINESS_KEYWORDS = ['経費', '事業経費', '事業所得', '事業・副業'].map(
  normalizeKeyword,
);

export function isEatingOut(row: Row): boolean {
  return (
    row.getKeyword('category') === '食費' &&
    EATING_OUT_KEYWORDS.includes(row.getKeyword('subcategory'))
  );
}

export function hasBusinessCategory(row: Row): boolean {
  return (
    BUSINESS_KEYWORDS.includes(row.getKeyword('category')) ||
    BUSINESS_KEYWORDS.includes(row.getKeyword('subcategory'))
  );
}
