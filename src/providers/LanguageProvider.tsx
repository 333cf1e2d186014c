import {useMemo, useState, type PropsWithChildren, type ReactNode} from 'react';
import {I18nextProvider} from 'react-i18next';

import {createI18n, selectLanguage, type Language} from '@/i18n/createI18n';

import {useServices} from './ServicesContext';
import {useSetting} from './SettingsProvider';
import {useForegroundEffect} from './useForegroundEffect';

export function LanguageProvider({children}: PropsWithChildren): ReactNode {
  const {device} = useServices();
  const getDeviceLanguage = (): Language =>
    selectLanguage(device.getLanguageCodes());
  const [deviceLanguage, setDeviceLanguage] = useState(getDeviceLanguage);
  useForegroundEffect(() => setDeviceLanguage(getDeviceLanguage()));

  const setting = useSetting('language');
  const language = setting === 'system' ? deviceLanguage : setting;
  const i18n = useMemo(() => createI18n(language), [language]);

  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
