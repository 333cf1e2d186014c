import * as z from 'zod';

const MIN_QUANTITY = 0.01;
const MAX_QUANTITY = 99_999;

/** Matches `1.5` and `.5`. */
const DECIMAL_PATTERN = /^\d*\.?\d+$/;
/** Matches `1/2`. */
const FRACTION_PATTERN = /^(\d+)\/(\d+)$/;
/** Matches `p` in `pcs`. */
const LATIN_UNIT_PATTERN = /^[a-z]/i;

export interface Measure {
  quantity: number;
  unit: string;
}

/** Quantities have two decimal places. */
export function roundQuantity(quantity: number): number {
  return Math.round(quantity * 100) / 100;
}

function parseNumber(text: string): number {
  if (DECIMAL_PATTERN.test(text)) return Number(text);
  const fraction = FRACTION_PATTERN.exec(text);
  return fraction ? Number(fraction[1]) / Number(fraction[2]) : NaN;
}

/** Reads `１.５` and `1/2`. Returns null unless the value is between 0.01 and 99,999. */
export function parseQuantity(text: string): number | null {
  const quantity = parseNumber(text.normalize('NFKC').trim());
  return quantity >= MIN_QUANTITY && quantity <= MAX_QUANTITY
    ? roundQuantity(quantity)
    : null;
}

export const quantityTextSchema = z
  .string()
  .transform(parseQuantity)
  .pipe(z.number('fridge.quantityInvalid'));

/** `300 g` and `3個` */
export function formatMeasure({quantity, unit}: Measure): string {
  return LATIN_UNIT_PATTERN.test(unit)
    ? `${quantity} ${unit}`
    : `${quantity}${unit}`;
}

/** The text beside an item's name: `300 g`, `×2`, or nothing for one item without a unit. */
export function formatItemQuantity(measure: Measure): string {
  if (measure.unit !== '') return formatMeasure(measure);
  return measure.quantity === 1 ? '' : `×${measure.quantity}`;
}
