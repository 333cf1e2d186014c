import {zodResolver} from '@hookform/resolvers/zod';
import {useCallback, useMemo} from 'react';
import {
  useForm,
  useWatch,
  type Control,
  type UseFormReturn,
} from 'react-hook-form';

import type {EntryKind} from '@/database/enums';
import {useServices} from '@/providers/ServicesContext';
import {useToday} from '@/providers/TodayProvider';

import {applyKey, type CalculatorKey} from '../../domain/calculator';
import {changeKind, getCategoryKind, type EntryInput} from '../../domain/entry';
import {
  applyPreset,
  createEntryFormSchema,
  hasDefaultPayment,
  type EntryFormValues,
} from '../../domain/entryForm';
import type {Preset} from '../../domain/preset';
import type {EntryFormData} from './useEntryFormData';

export type EntryFormMethods = UseFormReturn<
  EntryFormValues,
  unknown,
  EntryInput
>;
export type EntryFormControl = Control<EntryFormValues, unknown, EntryInput>;

interface EntryFormState {
  form: EntryFormMethods;
  kind: EntryKind;
  selectKind(kind: EntryKind): void;
  selectPreset(preset: Preset): void;
  pressKey(key: CalculatorKey): void;
}

/** `selectPreset` and `pressKey` are memoized, so that a key press re-renders no list. */
export function useEntryForm({
  entryId,
  defaultPayments,
  defaultValues,
}: EntryFormData): EntryFormState {
  const {device} = useServices();
  const today = useToday();
  const schema = useMemo(() => createEntryFormSchema(today), [today]);
  const form = useForm({defaultValues, resolver: zodResolver(schema)});
  const {getValues, setValue, setValues} = form;
  const kind = useWatch({control: form.control, name: 'kind'});
  const shouldValidate = form.formState.isSubmitted;

  const changeValues = useCallback(
    (values: EntryFormValues) =>
      setValues(values, {shouldDirty: true, shouldValidate}),
    [setValues, shouldValidate],
  );

  const selectPreset = useCallback(
    (preset: Preset) => {
      device.playHaptic('selection');
      changeValues(applyPreset(getValues(), preset));
    },
    [changeValues, device, getValues],
  );

  const pressKey = useCallback(
    (key: CalculatorKey) => {
      device.playHaptic('selection');
      setValue('amount', applyKey(getValues('amount'), key), {
        shouldDirty: true,
        shouldValidate,
      });
    },
    [device, getValues, setValue, shouldValidate],
  );

  function selectKind(selectedKind: EntryKind): void {
    const values = getValues();
    const changedValues = changeKind(values, selectedKind);
    if (entryId || !hasDefaultPayment(values, defaultPayments)) {
      changeValues(changedValues);
    } else {
      const payment = defaultPayments[getCategoryKind(selectedKind)];
      changeValues({...changedValues, ...payment});
    }
  }

  return {form, kind, selectKind, selectPreset, pressKey};
}
