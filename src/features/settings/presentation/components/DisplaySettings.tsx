import Languages from 'lucide-react-native/icons/languages';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {SelectRow} from '@/components/form';
import {Card, IconTile, ListRow, SegmentedControl} from '@/components/ui';
import {useSetting, useUpdateSettings} from '@/providers/SettingsProvider';
import {APPEARANCES, LANGUAGE_SETTINGS} from '@/store/settings';

export function DisplaySettings(): ReactNode {
  const {t} = useTranslation();
  const updateSettings = useUpdateSettings();
  const appearance = useSetting('appearance');
  const language = useSetting('language');

  return (
    <Card>
      <ListRow
        title={t('settings.appearance')}
        leading={<IconTile icon={SunMoon} />}
      />
      <SegmentedControl
        label={t('settings.appearance')}
        options={APPEARANCES.map(value => ({
          value,
          label: t(`settings.appearances.${value}`),
        }))}
        value={appearance}
        className="mx-3.5 mb-1.5"
        onChange={value => updateSettings({appearance: value})}
      />
      <SelectRow
        label={t('settings.language')}
        leading={<IconTile icon={Languages} />}
        options={LANGUAGE_SETTINGS.map(value => ({
          value,
          label: t(`settings.languages.${value}`),
        }))}
        value={language}
        onChange={value => updateSettings({language: value})}
      />
    </Card>
  );
}
