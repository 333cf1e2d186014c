import {useNavigation} from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {
  Card,
  IconButton,
  Notice,
  QueryContent,
  Screen,
  ScreenHeader,
  SwipeToDelete,
} from '@/components/ui';

import {NoPresets} from '../components/NoPresets';
import {PresetRow} from '../components/PresetRow';
import {useDeletePresetWithUndo, usePresets} from '../hooks/usePresets';

export function PresetsScreen(): ReactNode {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const query = usePresets();
  const deletePresetWithUndo = useDeletePresetWithUndo();
  const addPreset = (): void => navigate('PresetForm');

  return (
    <Screen
      header={
        <ScreenHeader title={t('presets.title')}>
          <IconButton icon={Plus} label={t('common.add')} onPress={addPreset} />
        </ScreenHeader>
      }>
      <QueryContent query={query}>
        {({presets, entryOptions}) =>
          presets.length === 0 ? (
            <NoPresets onAdd={addPreset} />
          ) : (
            <>
              <Card>
                {presets.map(preset => (
                  <SwipeToDelete
                    key={preset.id}
                    itemId={preset.id}
                    onDelete={() => deletePresetWithUndo(preset)}>
                    {accessibilityProps => (
                      <PresetRow
                        preset={preset}
                        entryOptions={entryOptions}
                        onPress={() =>
                          navigate('PresetForm', {presetId: preset.id})
                        }
                        {...accessibilityProps}
                      />
                    )}
                  </SwipeToDelete>
                ))}
              </Card>
              <Notice message={t('presets.usageHint')} className="mt-3" />
            </>
          )
        }
      </QueryContent>
    </Screen>
  );
}
