import type * as z from 'zod';

import type {PresetRow} from '@/database/tables';
import type {IsoDate} from '@/utils/dates';
import {
  nameSchema,
  noteSchema,
  optionalAmountTextSchema,
} from '@/utils/validation';

import {
  entryClassificationSchema,
  getClassification,
  type EntryInput,
} from './entry';

export type Preset = PresetRow;

export type PresetInput = Omit<Preset, 'id' | 'createdAt'>;

export const presetFormSchema = entryClassificationSchema.extend({
  name: nameSchema,
  amount: optionalAmountTextSchema,
  note: noteSchema,
});

export type PresetFormValues = z.input<typeof presetFormSchema>;

export function toPresetFormValues(preset: PresetInput): PresetFormValues {
  const {name, amount, note} = preset;
  return {
    ...getClassification(preset),
    name,
    amount: String(amount ?? ''),
    note,
  };
}

/** Returns null when `preset` has no amount. Its name stands in for an empty note. */
export function buildPresetEntry(
  preset: PresetInput,
  date: IsoDate,
): EntryInput | null {
  const {amount} = preset;
  if (amount === null) return null;
  const note = preset.note || preset.name;
  return {...getClassification(preset), date, amount, note, receiptId: null};
}
