import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Button, Card, QueryContent, Sheet} from '@/components/ui';
import {useToday} from '@/providers/TodayProvider';

import {buildPresetEntry, type Preset} from '../../domain/preset';
import {useCreateEntryWithUndo} from '../hooks/useEntryActions';
import {useShowDateInLedger} from '../hooks/useLedgerTab';
import {usePresets} from '../hooks/usePresets';
import {NoPresets} from './NoPresets';
import {PresetRow} from './PresetRow';

/** One tap records a preset for today. A preset without an amount opens the entry form. */
export function QuickAddSheet({onClose}: {onClose(): void}): ReactNode {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const today = useToday();
  const query = usePresets();
  const createEntryWithUndo = useCreateEntryWithUndo();
  const showDateInLedger = useShowDateInLedger();

  async function recordPreset(preset: Preset): Promise<void> {
    const input = buildPresetEntry(preset, today);
    if (input === null) {
      onClose();
      navigate('EntryForm', {presetId: preset.id});
    } else if (await createEntryWithUndo(input)) {
      onClose();
      showDateInLedger(today);
    }
  }

  function openScreen(name: 'Presets' | 'PresetForm'): void {
    onClose();
    navigate(name);
  }

  return (
    <Sheet title={t('presets.recordNow')} onClose={onClose}>
      <QueryContent query={query}>
        {({presets, entryOptions}) =>
          presets.length === 0 ? (
            <NoPresets onAdd={() => openScreen('PresetForm')} />
          ) : (
            <>
              <Card>
                {presets.map(preset => (
                  <PresetRow
                    key={preset.id}
                    preset={preset}
                    entryOptions={entryOptions}
                    onPress={() => recordPreset(preset)}
                  />
                ))}
              </Card>
              <Button
                variant="tonal"
                label={t('presets.manage')}
                onPress={() => openScreen('Presets')}
              />
            </>
          )
        }
      </QueryContent>
    </Sheet>
  );
}
