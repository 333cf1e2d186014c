import type {PlaywrightTestOptions, Project} from '@playwright/test';

import type {Language} from '@/i18n/createI18n';
import type {ColorScheme} from '@/theme/tokens';

const LOCALES = {en: 'en-US', ja: 'ja-JP'};

const PHONES = {
  small: {
    viewport: {width: 360, height: 640},
    safeAreaInsets: {top: 24, bottom: 16},
  },
  large: {
    viewport: {width: 430, height: 932},
    safeAreaInsets: {top: 59, bottom: 34},
  },
};

export interface ScreenOptions {
  hasLargeText: boolean;
  language: Language;
  safeAreaInsets: {top: number; bottom: number};
}

export function createScreenProject(
  colorScheme: ColorScheme,
  language: Language,
  size: keyof typeof PHONES,
): Project<PlaywrightTestOptions & ScreenOptions> {
  return {
    name: `${colorScheme}-${language}-${size}`,
    testMatch: 'screenshots/*.screens.ts',
    use: {
      ...PHONES[size],
      colorScheme,
      language,
      locale: LOCALES[language],
      deviceScaleFactor: 2,
    },
  };
}
