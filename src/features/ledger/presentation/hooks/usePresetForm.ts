import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, type UseFormReturn} from 'react-hook-form';

import {useDatabaseMutation} from '@/providers/useDatabaseMutation';

import {createPreset, updatePreset} from '../../data/presetRepository';
import {
  presetFormSchema,
  type PresetFormValues,
  type PresetInput,
} from '../../domain/preset';

export type PresetForm = UseFormReturn<PresetFormValues, unknown, PresetInput>;

/** Creates a preset, or updates the one that has `presetId`. */
export function usePresetForm(
  defaultValues: PresetFormValues,
  presetId?: string,
): {form: PresetForm; savePreset(onSaved: () => void): Promise<void>} {
  const form = useForm({
    defaultValues,
    resolver: zodResolver(presetFormSchema),
  });
  const runCreate = useDatabaseMutation(createPreset);
  const runUpdate = useDatabaseMutation(updatePreset);

  async function savePreset(onSaved: () => void): Promise<void> {
    await form.handleSubmit(async input => {
      const result = await (presetId
        ? runUpdate(presetId, input)
        : runCreate(input));
      if (result.isSuccess) onSaved();
    })();
  }

  return {form, savePreset};
}
