import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {FieldError} from '@/components/form';
import {Button, Chip, Sheet} from '@/components/ui';
import {useShowToast} from '@/providers/OverlayProvider';

import {buildPresetValues, type EntryFormValues} from '../../domain/entryForm';
import type {EntryOptions} from '../../domain/entryOptions';
import type {PresetFormValues} from '../../domain/preset';
import {usePresetForm} from '../hooks/usePresetForm';
import {PresetBasicFields} from './PresetBasicFields';

interface SavePresetSheetProps {
  defaultValues: PresetFormValues;
  entryOptions: EntryOptions;
  onClose(): void;
}

function SavePresetSheet({
  defaultValues,
  entryOptions,
  onClose,
}: SavePresetSheetProps): ReactNode {
  const {t} = useTranslation();
  const showToast = useShowToast();
  const {form, savePreset} = usePresetForm(defaultValues);
  const {isDirty, errors} = form.formState;

  function closeWithToast(): void {
    onClose();
    showToast({message: t('presets.saved', {name: form.getValues('name')})});
  }

  return (
    <Sheet
      title={t('presets.saveAs')}
      hasUnsavedChanges={isDirty}
      onClose={onClose}>
      <PresetBasicFields control={form.control} entryOptions={entryOptions} />
      <FieldError error={errors.note?.message} />
      <Button
        label={t('common.save')}
        onPress={() => savePreset(closeWithToast)}
      />
    </Sheet>
  );
}

interface SavePresetChipProps {
  entryOptions: EntryOptions;
  getEntryValues(): EntryFormValues;
}

export function SavePresetChip({
  entryOptions,
  getEntryValues,
}: SavePresetChipProps): ReactNode {
  const {t} = useTranslation();
  const [presetValues, setPresetValues] = useState<PresetFormValues | null>(
    null,
  );

  return (
    <>
      <Chip
        icon={BookmarkPlus}
        label={t('presets.saveAs')}
        onPress={() => setPresetValues(buildPresetValues(getEntryValues()))}
      />
      {presetValues && (
        <SavePresetSheet
          defaultValues={presetValues}
          entryOptions={entryOptions}
          onClose={() => setPresetValues(null)}
        />
      )}
    </>
  );
}
