import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import {useCallback, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Button, Chip, ChipRow, Screen, ScreenHeader} from '@/components/ui';

import type {Preset} from '../../domain/preset';
import {useEntryForm} from '../hooks/useEntryForm';
import {useEntryFormActions} from '../hooks/useEntryFormActions';
import type {EntryFormData} from '../hooks/useEntryFormData';
import {useEntryFormLayout} from '../hooks/useEntryFormLayout';
import {AmountCard} from './AmountCard';
import {EntryFields} from './EntryFields';
import {Keypad} from './Keypad';
import {KindControl} from './KindControl';
import {PresetChips} from './PresetChips';
import {SavePresetChip} from './SavePresetChip';

interface EntryFormProps extends EntryFormData {
  entryId: string | undefined;
}

export function EntryForm({
  entryId,
  entryOptions,
  presets,
  defaultValues,
}: EntryFormProps): ReactNode {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const {categoryRowCount, isShortScreen, isNoteFocused, setIsNoteFocused} =
    useEntryFormLayout();
  const {form, kind, selectKind, selectPreset, pressKey} =
    useEntryForm(defaultValues);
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
      {/* The panel's color extends behind the home indicator. */}
      <View
        className="border-t border-border bg-surface"
        style={{marginBottom: -insets.bottom, paddingBottom: insets.bottom}}>
        <View className="gap-1.5 px-5 py-1.5">
          {!isNoteFocused && (
            <Keypad isCompact={isShortScreen} onPressKey={pressKey} />
          )}
          <Button label={t('common.save')} onPress={saveEntry} />
        </View>
      </View>
    </Screen>
  );
}
