import {parseISO} from 'date-fns/parseISO';
import * as z from 'zod';

import {EMOJI_NAMES} from '@/theme/emoji';
import {PALETTE_COLORS} from '@/theme/tokens';

/** Matches `2027-01`. */
const MONTH_PATTERN = /^\d{4}-(0[1-9]|1[0-2])$/;

/** Matches `+09:00` in `2027-01-05T12:00:00+09:00`. */
const UTC_OFFSET_PATTERN = /[+-]\d{2}:?\d{2}$/;

/** Timestamps are compared as text, so an offset or a space from a JSON tool is converted back. */
function normalizeTimestamp(timestamp: string): string {
  if (!UTC_OFFSET_PATTERN.test(timestamp)) return timestamp.replace(' ', 'T');
  // `toJSON` returns null for an invalid date.
  return parseISO(timestamp).toJSON() ?? timestamp;
}

export const idSchema = z.string().min(1);
export const requiredTextSchema = z.string().min(1);
export const monthSchema = z.string().regex(MONTH_PATTERN);
export const timestampSchema = z
  .string()
  .overwrite(normalizeTimestamp)
  .pipe(z.iso.datetime());
export const iconSchema = z.enum(EMOJI_NAMES);
export const colorSchema = z.enum(PALETTE_COLORS);

export function hasDisplayName(record: {
  name: string | null;
  defaultKey: string | null;
}): boolean {
  return record.name !== null || record.defaultKey !== null;
}
