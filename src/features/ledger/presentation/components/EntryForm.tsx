import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import {useCallback, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, View} from 'react-native';

import {Chip, ChipRow, Screen, ScreenHeader} from '@/components/ui';

import type {Preset} from '../../domain/preset';
import {useEntryForm} from '../hooks/useEntryForm';
import {useEntryFormActions} from '../hooks/useEntryFormActions';
import type {EntryFormData} from '../hooks/useEntryFormData';
import {useEntryFormLayout} from '../hooks/useEntryFormLayout';
import {AmountCard} from './AmountCard';
import {EntryFields} from './EntryFields';
import {KeypadPanel} from './KeypadPanel';
import {KindControl} from './KindControl';
import {PresetChips} from './PresetChips';
import {SavePresetChip} from './SavePresetChip';

export function EntryForm(data: EntryFormData): ReactNode {
  const {entryId, entryOptions, presets} = data;
  const {t} = useTranslation();
  const {categoryRowCount, isKeypadCompact, isNoteFocused, setIsNoteFocused} =
    useEntryFormLayout();
  const {form, kind, selectKind, selectPreset, pressKey} = useEntryForm(data);
  const {saveEntry, duplicateEntry, deleteEntry} = useEntryFormActions(
    form,
    entryId,
  );

  // A preset replaces the note's input, which then reports no blur.
  const selectPresetAndShowKeypad = useCallback(
    (preset: Preset) => {
      Keyboard.dismiss();
      setIsNoteFocused(false);
      selectPreset(preset);
    },
    [selectPreset, setIsNoteFocused],
  );

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          variant="close"
          title={<KindControl value={kind} onChange={selectKind} />}
        />
      }>
      <View className="gap-2 px-5">
        <ChipRow>
          {entryId ? (
            <>
              <Chip
                icon={Copy}
                label={t('entryForm.duplicate')}
                onPress={duplicateEntry}
              />
              <Chip
                icon={Trash}
                label={t('common.delete')}
                onPress={deleteEntry}
              />
            </>
          ) : (
            <PresetChips
              presets={presets}
              onSelect={selectPresetAndShowKeypad}
            />
          )}
          <SavePresetChip
            entryOptions={entryOptions}
            getEntryValues={form.getValues}
          />
        </ChipRow>
        <AmountCard control={form.control} />
      </View>
      <EntryFields
        control={form.control}
        entryOptions={entryOptions}
        categoryRowCount={categoryRowCount}
        isNoteFocused={isNoteFocused}
        onNoteFocusChange={setIsNoteFocused}
      />
      <KeypadPanel
        isCompact={isKeypadCompact}
        isKeypadVisible={!isNoteFocused}
        onPressKey={pressKey}
        onSave={saveEntry}
      />
    </Screen>
  );
}
