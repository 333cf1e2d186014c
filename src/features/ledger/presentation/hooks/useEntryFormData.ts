import type {UseQueryResult} from '@tanstack/react-query';

import type {Purpose} from '@/database/enums';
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
  getDefaultPayments,
  toEntryFormValues,
  type DefaultPayments,
  type EntryFormValues,
} from '../../domain/entryForm';
import type {EntryOptions, Payment} from '../../domain/entryOptions';
import type {Preset} from '../../domain/preset';

/** `entryId` edits an entry. The other parameters fill in a new one. */
export type EntryFormParams = {
  entryId?: string;
  date?: IsoDate;
  purpose?: Purpose;
  presetId?: string;
};

export interface EntryFormData {
  entryId: string | undefined;
  entryOptions: EntryOptions;
  presets: Preset[];
  defaultPayments: DefaultPayments;
  defaultValues: EntryFormValues;
}

export function useEntryFormData(
  params: EntryFormParams,
): UseQueryResult<EntryFormData> {
  const today = useToday();
  const lastPaymentMethodId = useSetting('lastPaymentMethodId');
  const {entryId, presetId, date = today, purpose = 'living'} = params;

  function buildNewValues(
    payment: Payment,
    presets: Preset[],
  ): EntryFormValues {
    const values = {
      ...buildBlankExpense(payment),
      date,
      purpose,
      receiptId: null,
    };
    const preset = presets.find(({id}) => id === presetId);
    return preset ? applyPreset(values, preset) : values;
  }

  return useDatabaseQuery(
    ['entryFormData', entryId, presetId, date, purpose, lastPaymentMethodId],
    async database => {
      const entryOptions = await getEntryOptions(database);
      const presets = await listPresets(database);
      const entry = entryId ? await findEntry(database, entryId) : null;
      const defaultPayments = getDefaultPayments(
        entryOptions,
        lastPaymentMethodId,
      );
      const defaultValues = entry
        ? toEntryFormValues(entry)
        : buildNewValues(defaultPayments.expense, presets);
      return {entryId, entryOptions, presets, defaultPayments, defaultValues};
    },
  );
}
