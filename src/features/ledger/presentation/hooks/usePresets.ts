import type {UseQueryResult} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {useShowToast} from '@/providers/OverlayProvider';
import {useDatabaseMutation} from '@/providers/useDatabaseMutation';
import {useDatabaseQuery} from '@/providers/useDatabaseQuery';

import {getEntryOptions} from '../../data/entryOptionsRepository';
import {
  deletePreset,
  insertPreset,
  listPresets,
} from '../../data/presetRepository';
import type {EntryOptions} from '../../domain/entryOptions';
import type {Preset} from '../../domain/preset';

/** The presets, with the records that they refer to. */
export function usePresets(): UseQueryResult<{
  presets: Preset[];
  entryOptions: EntryOptions;
}> {
  return useDatabaseQuery(['presets'], async database => ({
    presets: await listPresets(database),
    entryOptions: await getEntryOptions(database),
  }));
}

/** The returned function resolves to whether the preset was deleted. */
export function useDeletePresetWithUndo(): (
  preset: Preset,
) => Promise<boolean> {
  const {t} = useTranslation();
  const showToast = useShowToast();
  const runDelete = useDatabaseMutation(deletePreset);
  const runInsert = useDatabaseMutation(insertPreset);

  return async preset => {
    const result = await runDelete(preset.id);
    if (!result.isSuccess) return false;
    showToast({
      message: t('presets.deleted', {name: preset.name}),
      onUndo: () => runInsert(preset),
    });
    return true;
  };
}
