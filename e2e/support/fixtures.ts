import path from 'node:path';

import type {TFunction} from 'i18next';

import {createI18n} from '@/i18n/createI18n';

import {expectNoAxeViolations} from './accessibility';
import {REPOSITORY_ROOT} from './baseConfig';
import {emulateLargeText} from './emulateLargeText';
import {guardedTest} from './guardedTest';
import type {ScreenOptions} from './screenProject';
import {waitForStableScreen} from './waitForStableScreen';

interface Fixtures {
  /** Translates a key into the project's language. */
  t: TFunction;
  /** Writes `screenshots/<project>/<name>.png` and runs axe on the screen. */
  captureScreen: (name: string) => Promise<void>;
}

export const test = guardedTest.extend<ScreenOptions & Fixtures>({
  hasLargeText: [false, {option: true}],
  language: ['en', {option: true}],
  safeAreaInsets: [{top: 0, bottom: 0}, {option: true}],

  page: async ({page, context, hasLargeText, safeAreaInsets}, provide) => {
    const session = await context.newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', {
      insets: safeAreaInsets,
    });
    if (hasLargeText) await emulateLargeText(page);
    await provide(page);
  },

  t: async ({language}, provide) => {
    await provide(createI18n(language).t);
  },

  captureScreen: async ({page}, provide, {project}) => {
    const outputDirectory = path.join(
      REPOSITORY_ROOT,
      'screenshots',
      project.name,
    );
    await provide(async name => {
      await waitForStableScreen(page);
      await page.screenshot({path: path.join(outputDirectory, `${name}.png`)});
      await expectNoAxeViolations(page, name);
    });
  },
});
