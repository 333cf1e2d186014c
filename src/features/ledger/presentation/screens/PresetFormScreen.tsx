import type {StaticScreenProps} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {QueryScreen} from '@/components/ui';

import {PresetEditor} from '../components/PresetEditor';
import {usePresets} from '../hooks/usePresets';

export function PresetFormScreen({
  route,
}: StaticScreenProps<{presetId: string} | undefined>): ReactNode {
  const {t} = useTranslation();
  const query = usePresets();
  const presetId = route.params?.presetId;
  const title = t(presetId ? 'presets.edit' : 'presets.add');

  return (
    <QueryScreen query={query} title={title}>
      {({presets, entryOptions}) => (
        <PresetEditor
          key={presetId}
          title={title}
          preset={presets.find(({id}) => id === presetId)}
          entryOptions={entryOptions}
        />
      )}
    </QueryScreen>
  );
}
