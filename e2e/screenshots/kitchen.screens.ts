import type {Locator, Page} from '@playwright/test';

import {expect, openApp, test} from '../support';

const LONG_NAME = '北海道産の濃厚なめらかプレミアムカスタードプリン'
  .repeat(3)
  .slice(0, 60);

const SAMPLE_NAMES = {
  en: {
    milk: 'Milk',
    meat: 'Minced meat',
    onions: 'Onions',
    salmon: 'Salmon',
    prefix: 'to',
  },
  ja: {
    milk: '牛乳',
    meat: '合挽き肉',
    onions: '玉ねぎ',
    salmon: '鮭',
    prefix: 'た',
  },
};

function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', {name, exact: true});
}

function getField(page: Page, name: string): Locator {
  return page.getByRole('textbox', {name, exact: true});
}

test('kitchen without records', async ({page, t, captureScreen}) => {
  await openApp(page);
  await page.getByRole('tab', {name: t('tabs.Fridge')}).click();
  await page.getByText(t('fridge.emptyTitle')).waitFor();
  await captureScreen('kitchen-fridge-empty');

  await getButton(page, t('fridge.history.title')).click();
  await captureScreen('kitchen-history-empty');
  await getButton(page, t('fridge.history.openFridge')).click();

  await getButton(page, t('common.add')).click();
  await getField(page, t('fridge.form.quantity')).fill('0');
  await getButton(page, t('common.save')).click();
  await captureScreen('kitchen-form-errors');

  await getField(page, t('common.name')).fill(LONG_NAME);
  await getField(page, t('fridge.form.quantity')).fill('99999');
  await getField(page, t('fridge.form.unit')).fill('パック');
  await getField(page, t('fridge.form.price')).fill('999999999');
  await getButton(page, t('common.save')).click();
  await captureScreen('kitchen-fridge-long');

  await getButton(page, new RegExp(`^${LONG_NAME}`)).click();
  await captureScreen('kitchen-item-long');
  await getButton(page, t('common.close')).click();

  await page.getByRole('tab', {name: t('tabs.Shopping')}).click();
  await captureScreen('kitchen-shopping-empty');

  await getButton(page, t('staples.addTitle')).click();
  await captureScreen('kitchen-staples-empty');
  await getButton(page, t('common.back')).click();

  const field = getField(page, t('shopping.addItem'));
  await field.fill(`${LONG_NAME} 12パック`);
  await field.press('Enter');
  await expect(field).toBeEmpty();
  await expect(field).toBeFocused();
  await field.fill(`${LONG_NAME}あ`);
  await field.press('Enter');
  await captureScreen('kitchen-shopping-long');
});

test('fridge', async ({page, t, language, captureScreen}) => {
  const {meat} = SAMPLE_NAMES[language];
  await openApp(page, {sample: true});
  await page.getByRole('tab', {name: t('tabs.Fridge')}).click();
  const meatRow = getButton(page, new RegExp(`^${meat}`));
  await meatRow.waitFor();
  await captureScreen('kitchen-fridge');

  await meatRow.click();
  await getButton(page, t('fridge.part.increase')).click();
  await captureScreen('kitchen-item');

  await getButton(page, t('fridge.part.use')).click();
  await getButton(page, new RegExp(`^${t('fridge.statuses.discarded')}`))
    .first()
    .click();
  await captureScreen('kitchen-fridge-undo');

  await meatRow.click();
  await getButton(page, t('common.edit')).click();
  await page
    .getByRole('radio', {name: t('locations.freezer'), exact: true})
    .click();
  await captureScreen('kitchen-form');
  await getButton(page, t('common.save')).click();

  await page.getByRole('radio', {name: `${t('locations.freezer')} 4`}).click();
  await captureScreen('kitchen-freezer');

  await getButton(page, t('common.search')).click();
  await page.getByRole('searchbox').fill('zzz');
  await captureScreen('kitchen-fridge-no-results');
  await getButton(page, t('fridge.showAll')).click();

  await getButton(page, t('fridge.history.title')).click();
  await getButton(page, t('fridge.history.restore', {name: meat})).waitFor();
  await captureScreen('kitchen-history');

  await getButton(page, t('fridge.history.restore', {name: meat})).click();
  await captureScreen('kitchen-history-undo');
  await getButton(page, t('common.back')).click();
  await expect(meatRow).toHaveCount(2);
  await captureScreen('kitchen-fridge-restored');
});

test('shopping', async ({page, t, language, captureScreen}) => {
  const {milk, onions, salmon, prefix} = SAMPLE_NAMES[language];
  await openApp(page, {sample: true});
  await page.getByRole('tab', {name: t('tabs.Shopping')}).click();
  await page.getByRole('checkbox', {name: onions}).waitFor();
  await captureScreen('kitchen-shopping');

  await getButton(page, t('shopping.move.title')).click();
  await captureScreen('kitchen-move');
  await getField(page, t('shopping.move.price', {name: salmon})).fill('398');
  await getButton(page, t('shopping.move.confirm', {itemCount: 2})).click();
  await page.getByRole('alert').click();
  await captureScreen('kitchen-shopping-moved');

  await page.getByRole('checkbox', {name: onions}).click();
  await getField(page, t('shopping.addItem')).fill(prefix);
  await captureScreen('kitchen-shopping-suggestions');

  await getButton(page, new RegExp(`^${onions}(,|$)`)).click();
  await captureScreen('kitchen-shopping-edit');
  await getButton(page, t('common.close')).click();

  await getField(page, t('shopping.addItem')).clear();
  await getButton(page, t('staples.edit')).click();
  await captureScreen('kitchen-staples');

  await getButton(page, new RegExp(`^${milk}`)).click();
  await captureScreen('kitchen-staple-edit');
});

test('kitchen settings', async ({page, t, language, captureScreen}) => {
  const {milk} = SAMPLE_NAMES[language];
  await openApp(page);
  await page.getByRole('tab', {name: t('tabs.Settings')}).click();
  await page.getByRole('switch', {name: t('fridgeReminder.setting')}).click();
  await getButton(page, t('settings.shelfLife')).scrollIntoViewIfNeeded();
  await captureScreen('kitchen-reminder');

  await getButton(page, t('settings.shelfLife')).click();
  await page.getByText(t('shelfLife.disclaimer')).waitFor();
  await captureScreen('kitchen-shelf-life');

  await page.getByRole('searchbox').fill(milk);
  await getButton(page, new RegExp(`^${milk} `))
    .first()
    .click();
  await getField(page, t('shelfLife.days')).fill('10');
  await captureScreen('kitchen-shelf-life-edit');
  await getButton(page, t('common.save')).click();
  await page.getByText(t('shelfLife.edited')).waitFor();
  await captureScreen('kitchen-shelf-life-search');

  await page.getByRole('searchbox').fill('Vegemite');
  await captureScreen('kitchen-shelf-life-no-results');

  await getButton(page, t('shelfLife.addTitle')).click();
  await captureScreen('kitchen-shelf-life-add');
  await getField(page, t('shelfLife.days')).fill('9999');
  await getButton(page, t('common.save')).click();
  await captureScreen('kitchen-shelf-life-error');
});
