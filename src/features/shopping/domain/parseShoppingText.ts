import {parseQuantity, type Measure} from '@/features/fridge/domain/quantity';

import type {ShoppingInput} from './shoppingItem';

// prettier-ignore
const UNITS = new Set([
  '個', 'こ', 'コ', 'ケ', 'ヶ', 'つ', '本', '枚', '袋', '箱', '缶', '瓶', '丁', '玉', '束', '把', '株', '房',
  '斤', '尾', '匹', '杯', '切', '切れ', '柵', '食', '人前', '合', 'パック', 'ケース', 'セット', 'ロール',
  'グラム', 'キロ', 'リットル', 'g', 'kg', 'ml', 'l', 'cc', 'oz', 'lb', 'lbs', 'p', 'pc', 'pcs',
  'piece', 'pieces', 'pack', 'packs', 'bag', 'bags', 'box', 'boxes', 'can', 'cans', 'bottle', 'bottles',
  'carton', 'cartons', 'roll', 'rolls', 'bunch', 'bunches', 'loaf', 'loaves', 'slice', 'slices', 'dozen',
]);

/** Matches the name `牛乳`, the separator ` ` and the quantity `2本` with its unit `本` in `牛乳 2本`. */
const NAME_WITH_QUANTITY_PATTERN =
  /^([\d./]*[^\d./].*?)(\s*(?:\bx|[×*])?\s*)(\d+(?:[./]\d+)?\s*(\D*))$/i;

/** Matches the number `1.5` and the unit `kg` in `1.5 kg`. */
const MEASURE_PATTERN = /^([\d./]+)\s*(\D{0,10})$/;

/** Splits a trailing quantity from the name. A number that is part of a name stays in it: R-1, 単3電池. */
export function parseShoppingText(text: string): ShoppingInput {
  const match = NAME_WITH_QUANTITY_PATTERN.exec(text.normalize('NFKC').trim());
  const [, name = '', separator = '', quantity = '', unit = ''] = match ?? [];
  const hasQuantity =
    unit === '' ? separator !== '' : UNITS.has(unit.toLowerCase());
  return hasQuantity ? {name, quantity} : {name: text.trim(), quantity: ''};
}

/** Free text that is not a number with a unit, such as `少し`, counts as 1. */
export function parseMeasure(quantityText: string): Measure {
  const [, numberText = '', unit = ''] =
    MEASURE_PATTERN.exec(quantityText.normalize('NFKC')) ?? [];
  const quantity = parseQuantity(numberText);
  return quantity === null ? {quantity: 1, unit: ''} : {quantity, unit};
}
