import type {Page} from '@playwright/test';

import {test as baseTest} from '../support';
import {runGuarded} from '../support/guardedTest';

interface Fixtures {
  /** A page in a second browser context, which shares no storage with `page`. */
  oldPhonePage: Page;
}

export const test = baseTest.extend<Fixtures>({
  locale: 'ja-JP',

  oldPhonePage: async ({browser}, provide) => {
    const page = await browser.newPage();
    await runGuarded(page.context(), () => provide(page));
    await page.close();
  },
});
