import type {UseQueryResult} from '@tanstack/react-query';

import {useSetting} from '@/providers/SettingsProvider';
import {useToday} from '@/providers/TodayProvider';
import {useDatabaseQuery} from '@/providers/useDatabaseQuery';
import type {IsoDate} from '@/utils/dates';

import {getEntryOptions} from '../../data/entryOptionsRepository';
import {findEntry} from '../../data/entryRepository';
import {listPresets} from '../../data/presetRepository';
import {
  applyPreset,
  buildBlankExpense,
  toEntryFormValues,
  type EntryFormValues,
} from '../../domain/entryForm';
import {selectPayment, type EntryOptions} from '../../domain/entryOptions';
import type {Preset} from '../../domain/preset';

/** `entryId` edits an entry. `date` and `presetId` fill in a new one. */
export type EntryFormParams = {
  entryId?: string;
  date?: IsoDate;
  presetId?: string;
};

export interface EntryFormData {
  entryOptions: EntryOptions;
  presets: Preset[];
  defaultValues: EntryFormValues;
}

export function useEntryFormData(
  params: EntryFormParams,
): UseQueryResult<EntryFormData> {
  const today = useToday();
  const lastPaymentMethodId = useSetting('lastPaymentMethodId');
  const {entryId, presetId, date = today} = params;

  function buildNewValues(
    entryOptions: EntryOptions,
    presets: Preset[],
  ): EntryFormValues {
    const payment = selectPayment(entryOptions, lastPaymentMethodId);
    const values = {...buildBlankExpense(payment), date, receiptId: null};
    const preset = presets.find(({id}) => id === presetId);
    return preset ? applyPreset(values, preset) : values;
  }

  return useDatabaseQuery(
    ['entryFormData', entryId, presetId, date, lastPaymentMethodId],
    async database => {
      const entryOptions = await getEntryOptions(database);
      const presets = await listPresets(database);
      const entry = entryId ? await findEntry(database, entryId) : null;
      const defaultValues = entry
        ? toEntryFormValues(entry)
        : buildNewValues(entryOptions, presets);
      return {entryOptions, presets, defaultValues};
    },
  );
}
