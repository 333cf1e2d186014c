import * as z from 'zod';

import {STORAGE_LOCATIONS} from '@/database/enums';
import {nameSchema} from '@/utils/validation';

import {createLookupKey} from './lookupKey';
import {getRuleIndex, getRuleKey} from './ruleIndex';
import type {ShelfLifeRule} from './shelfLifeRule';

const MAX_DAYS = 3_650;

/** Matches `14`. */
const DIGITS_PATTERN = /^\d+$/;

const daysTextSchema = z
  .string()
  .normalize('NFKC')
  .trim()
  .regex(DIGITS_PATTERN, 'shelfLife.daysInvalid')
  .transform(Number)
  .pipe(
    z.number('shelfLife.daysInvalid').max(MAX_DAYS, 'shelfLife.daysInvalid'),
  );

const shelfLifeFormSchema = z.object({
  keyword: nameSchema.refine(
    keyword => createLookupKey(keyword) !== '',
    'validation.nameRequired',
  ),
  isFood: z.boolean(),
  location: z.enum(STORAGE_LOCATIONS),
  days: daysTextSchema,
  freezerDays: z
    .string()
    .transform(text => text.trim() || null)
    .pipe(daysTextSchema.nullable()),
});

export type ShelfLifeFormValues = z.input<typeof shelfLifeFormSchema>;
export type ShelfLifeRuleInput = z.output<typeof shelfLifeFormSchema>;

/** Rejects a keyword that belongs to any of `rules` but `editedRule`. */
export function createShelfLifeFormSchema(
  rules: ShelfLifeRule[],
  editedRule: ShelfLifeRule | undefined,
): typeof shelfLifeFormSchema {
  const editedKey = editedRule && getRuleKey(editedRule);
  return shelfLifeFormSchema.extend({
    keyword: shelfLifeFormSchema.shape.keyword.refine(keyword => {
      const key = createLookupKey(keyword);
      return key === editedKey || !getRuleIndex(rules).has(key);
    }, 'shelfLife.duplicateKeyword'),
  });
}

export function toShelfLifeFormValues(
  input: ShelfLifeRuleInput,
): ShelfLifeFormValues {
  return {
    keyword: input.keyword,
    isFood: input.isFood,
    location: input.location,
    days: String(input.days),
    freezerDays: String(input.freezerDays ?? ''),
  };
}
