import * as z from 'zod';

import {addMonthsToDate, type IsoDate} from './dates';
import {parseYen} from './money';

// Every message is a translation key. Forms and imports share these schemas.

export const MAX_AMOUNT = 999_999_999;
export const MAX_NAME_LENGTH = 60;
const MAX_NOTE_LENGTH = 2_000;
export const EARLIEST_DATE: IsoDate = '1970-01-01';

/** The phone's SQLite binding truncates text at NUL. */
function sanitizeText(text: string): string {
  return text.replaceAll('\0', '').trim();
}

/** Counts code points, so that 𠮷 is one character. */
function isWithinLength(text: string, maxLength: number): boolean {
  return text.length <= maxLength || [...text].length <= maxLength;
}

export const nameSchema = z
  .string()
  .overwrite(sanitizeText)
  .min(1, 'validation.nameRequired')
  .refine(
    name => isWithinLength(name, MAX_NAME_LENGTH),
    'validation.nameTooLong',
  );

export const noteSchema = z
  .string()
  .overwrite(sanitizeText)
  .refine(
    note => isWithinLength(note, MAX_NOTE_LENGTH),
    'validation.noteTooLong',
  );

export const amountSchema = z
  .number('validation.amountRequired')
  .min(1, 'validation.amountTooSmall')
  .max(MAX_AMOUNT, 'validation.amountTooLarge')
  .int('validation.amountInvalid');

const yenTextSchema = z
  .string()
  .trim()
  .min(1, 'validation.amountRequired')
  .transform(parseYen)
  .pipe(z.number('validation.amountInvalid'));

/** Parses typed text such as `１，２００円`. */
export const amountTextSchema = yenTextSchema.pipe(amountSchema);

/** Empty text becomes null. */
export const optionalAmountTextSchema = z
  .string()
  .transform(text => text.trim() || null)
  .pipe(amountTextSchema.nullable());

/** Also accepts zero and negative amounts. */
export const signedAmountTextSchema = yenTextSchema.refine(
  amount => Math.abs(amount) <= MAX_AMOUNT,
  'validation.amountTooLarge',
);

export const isoDateSchema = z.iso.date('validation.dateInvalid');

export function getLatestRecordDate(today: IsoDate): IsoDate {
  return addMonthsToDate(today, 12);
}

/** The date of a new or edited record, at most one year after `today`. */
export function createRecordDateSchema(today: IsoDate): typeof isoDateSchema {
  const latestDate = getLatestRecordDate(today);
  return isoDateSchema
    .refine(date => date >= EARLIEST_DATE, 'validation.dateInvalid')
    .refine(date => date <= latestDate, 'validation.dateTooLate');
}
