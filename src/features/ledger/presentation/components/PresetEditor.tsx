import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {
  ControlledTextField,
  Field,
  FormScreen,
  SwitchRow,
  useUnsavedChangesGuard,
} from '@/components/form';
import {Card} from '@/components/ui';
import {useSetting} from '@/providers/SettingsProvider';

import {changeKind} from '../../domain/entry';
import {buildBlankExpense} from '../../domain/entryForm';
import {selectPayment, type EntryOptions} from '../../domain/entryOptions';
import {
  toPresetFormValues,
  type Preset,
  type PresetFormValues,
} from '../../domain/preset';
import {usePresetForm} from '../hooks/usePresetForm';
import {useDeletePresetWithUndo} from '../hooks/usePresets';
import {PaymentFields, PurposeControl} from './ClassificationFields';
import {KindControl} from './KindControl';
import {PresetBasicFields} from './PresetBasicFields';

interface PresetEditorProps {
  title: string;
  /** Without it, the form creates a preset. */
  preset: Preset | undefined;
  entryOptions: EntryOptions;
}

export function PresetEditor({
  title,
  preset,
  entryOptions,
}: PresetEditorProps): ReactNode {
  const {t} = useTranslation();
  const payment = selectPayment(
    entryOptions,
    useSetting('lastPaymentMethodId'),
  );
  const {form, savePreset} = usePresetForm(
    preset
      ? toPresetFormValues(preset)
      : {...buildBlankExpense(payment), name: ''},
    preset?.id,
  );
  const {closeScreen} = useUnsavedChangesGuard(form.formState.isDirty);
  const deletePresetWithUndo = useDeletePresetWithUndo();
  const values = form.watch();

  function changeValues(changes: Partial<PresetFormValues>): void {
    form.setValues(changes, {shouldDirty: true});
  }

  async function deletePreset(): Promise<void> {
    if (preset && (await deletePresetWithUndo(preset))) closeScreen();
  }

  return (
    <FormScreen
      title={title}
      onSave={() => savePreset(closeScreen)}
      onDelete={preset && deletePreset}>
      <KindControl
        value={values.kind}
        onChange={kind => changeValues(changeKind(values, kind))}
      />
      <PresetBasicFields control={form.control} entryOptions={entryOptions} />
      <View className="flex-row gap-2">
        <PaymentFields
          entryOptions={entryOptions}
          value={values}
          className="flex-1"
          onChange={changeValues}
        />
      </View>
      <ControlledTextField
        control={form.control}
        name="note"
        label={t('common.note')}
        returnKeyType="done"
      />
      {values.purpose !== null && (
        <>
          <Field label={t('fields.purpose')}>
            <PurposeControl
              value={values.purpose}
              onChange={purpose => changeValues({purpose})}
            />
          </Field>
          <Card>
            <SwitchRow
              label={t('entryKinds.refund')}
              value={values.kind === 'refund'}
              onChange={isRefund =>
                changeValues({kind: isRefund ? 'refund' : 'expense'})
              }
            />
          </Card>
        </>
      )}
    </FormScreen>
  );
}
