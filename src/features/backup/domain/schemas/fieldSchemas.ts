import * as z from 'zod';

import {EMOJI_NAMES} from '@/theme/emoji';
import {PALETTE_COLORS} from '@/theme/tokens';

/** Matches `2027-01`. */
const MONTH_PATTERN = /^\d{4}-(0[1-9]|1[0-2])$/;

export const idSchema = z.string().min(1);
export const requiredTextSchema = z.string().min(1);
export const monthSchema = z.string().regex(MONTH_PATTERN);
export const timestampSchema = z.iso.datetime();
export const iconSchema = z.enum(EMOJI_NAMES);
export const colorSchema = z.enum(PALETTE_COLORS);

export function hasDisplayName(record: {
  name: string | null;
  defaultKey: string | null;
}): boolean {
  return record.name !== null || record.defaultKey !== null;
}
