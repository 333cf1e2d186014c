import type {ReactNode} from 'react';
import {useController, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {ControlledAmountField, ControlledTextField} from '@/components/form';

import {getCategoryKind} from '../../domain/entry';
import type {EntryOptions} from '../../domain/entryOptions';
import type {PresetForm} from '../hooks/usePresetForm';
import {CategoryField} from './ClassificationFields';

interface PresetBasicFieldsProps {
  control: PresetForm['control'];
  entryOptions: EntryOptions;
}

/** Name, amount and category, as three siblings. */
export function PresetBasicFields({
  control,
  entryOptions,
}: PresetBasicFieldsProps): ReactNode {
  const {t} = useTranslation();
  const kind = useWatch({control, name: 'kind'});
  const {field, fieldState} = useController({control, name: 'categoryId'});

  return (
    <>
      <ControlledTextField
        control={control}
        name="name"
        label={t('common.name')}
        placeholder={t('presets.namePlaceholder')}
        returnKeyType="done"
      />
      <ControlledAmountField
        control={control}
        name="amount"
        label={t('common.amount')}
        hint={t('presets.amountHint')}
      />
      <CategoryField
        entryOptions={entryOptions}
        kind={getCategoryKind(kind)}
        value={field.value}
        error={fieldState.error?.message}
        onChange={field.onChange}
      />
    </>
  );
}
