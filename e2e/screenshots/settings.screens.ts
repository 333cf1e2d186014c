import {SETTINGS_STORAGE_KEY} from '@/store/settingsStore';

import {answerSystemDialog, openApp, test} from '../support';

test('settings', async ({page, t, captureScreen}) => {
  await openApp(page);
  await page.getByRole('tab', {name: t('tabs.Settings')}).click();
  await captureScreen('settings-top');

  const aboutRow = page.getByRole('button', {name: t('about.title')});
  await aboutRow.scrollIntoViewIfNeeded();
  await captureScreen('settings-bottom');

  await aboutRow.click();
  await captureScreen('settings-about');

  await page.getByRole('button', {name: t('about.licenses')}).click();
  await captureScreen('settings-licenses');

  await page.getByRole('button', {name: '@babel/core'}).click();
  await captureScreen('settings-license-text');
});

test('lock', async ({page, t, captureScreen}) => {
  await openApp(page);
  await page.getByRole('tab', {name: t('tabs.Settings')}).click();
  await page.getByRole('switch', {name: t('lock.setting')}).click();
  await answerSystemDialog(page, 'confirm');
  await page
    .getByRole('switch', {name: t('lock.setting'), checked: true})
    .waitFor();

  await page.reload();
  await answerSystemDialog(page, 'cancel');

  await page.getByRole('button', {name: t('common.retry')}).waitFor();
  await captureScreen('lock');
});

test('start-up error', async ({page, t, captureScreen}) => {
  await page.addInitScript(failingKey => {
    const {getItem} = Storage.prototype;
    Storage.prototype.getItem = function (key) {
      if (key === failingKey) throw new Error('disk I/O error');
      return getItem.call(this, key);
    };
  }, SETTINGS_STORAGE_KEY);

  await openApp(page);

  await page.getByText(t('errors.startupTitle')).waitFor();
  await captureScreen('settings-startup-error');
});
