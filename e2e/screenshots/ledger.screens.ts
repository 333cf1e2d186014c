import type {Locator, Page} from '@playwright/test';

import {expect, openApp, test} from '../support';

const LONG_NAME =
  'A very long name that uses all sixty characters of the field';

async function holdUntilSheetOpens(button: Locator): Promise<void> {
  const page = button.page();
  await button.hover();
  await page.mouse.down();
  await page.getByRole('dialog').waitFor();
  await page.mouse.up();
}

function getButton(scope: Page | Locator, name: string): Locator {
  return scope.getByRole('button', {name, exact: true});
}

function getRadio(page: Page, name: string): Locator {
  return page.getByRole('radio', {name, exact: true});
}

async function pressButtons(
  page: Page,
  names: Iterable<string>,
): Promise<void> {
  for (const name of names) await getButton(page, name).click();
}

async function swipeLeft(row: Locator): Promise<void> {
  await row.hover({position: {x: 200, y: 12}});
  const box = await row.boundingBox();
  if (!box) throw new Error('row has no bounding box');
  await row.page().mouse.down();
  await row.page().mouse.move(box.x, box.y + 12, {steps: 10});
  await row.page().mouse.up();
}

test('first entries', async ({page, t, captureScreen}) => {
  await openApp(page);
  await page.getByText(t('ledger.emptyTitle')).waitFor();
  await captureScreen('ledger-empty');

  await holdUntilSheetOpens(getButton(page, t('ledger.add')));
  await page.getByText(t('presets.emptyTitle')).waitFor();
  await captureScreen('ledger-no-presets');
  await getButton(page, t('common.close')).click();

  await getButton(page, t('monthSwitcher.previousMonth')).click();
  await captureScreen('ledger-empty-month');

  await pressButtons(page, [
    t('ledger.backToThisMonth'),
    t('ledger.add'),
    t('common.save'),
  ]);
  await page.getByText(t('validation.categoryRequired')).waitFor();
  await captureScreen('ledger-form-errors');

  await pressButtons(page, '999999999');
  await getRadio(page, t('defaultCategories.taxAndInsurance')).click();
  await page.getByRole('textbox', {name: t('common.note')}).fill(LONG_NAME);
  await captureScreen('ledger-form-note');

  await pressButtons(page, [t('common.save'), t('ledger.add')]);
  await getRadio(page, t('entryKinds.businessIncome')).click();
  await getRadio(page, t('defaultCategories.sales')).click();
  await pressButtons(page, '999999999');
  await captureScreen('ledger-form-income');

  await getButton(page, t('common.save')).click();
  await getButton(page, t('ledger.add')).waitFor();
  await expect(page.getByRole('alert')).toBeHidden();
  await captureScreen('ledger-largest-amounts');

  await getButton(page, t('ledger.shortcuts.calendar')).click();
  await captureScreen('ledger-calendar-largest-amounts');

  await getButton(page, t('common.back')).click();
  const row = page.getByRole('button', {name: LONG_NAME});
  await row.click();
  await getButton(page, t('entryForm.duplicate')).waitFor();
  await captureScreen('ledger-form-edit');

  await getButton(page, t('common.close')).click();
  await swipeLeft(row);
  await getButton(page, t('common.undo')).waitFor();
  await captureScreen('ledger-deleted');
});

test('history', async ({page, t, captureScreen}) => {
  await openApp(page, {sample: true});
  await page.getByRole('progressbar', {name: t('ledger.budgetUsed')}).waitFor();
  await captureScreen('ledger-list');

  await getButton(page, t('monthSwitcher.previousMonth')).click();
  await getButton(page, t('ledger.shortcuts.calendar')).click();
  await captureScreen('ledger-calendar');

  await pressButtons(page, [t('common.back'), t('entryFilter.title')]);
  await getRadio(page, t('purposes.business')).click();
  await captureScreen('ledger-filter');

  await page.getByRole('dialog').getByRole('button').last().click();
  await getButton(page, t('entryFilter.exportCsv')).waitFor();
  await captureScreen('ledger-filtered');

  await pressButtons(page, [t('common.back'), t('common.search')]);
  await page.getByRole('searchbox').fill(t('defaultCategories.food'));
  await expect(page.getByText(`${t('entryKinds.income')} +`)).toBeHidden();
  await captureScreen('ledger-search');

  await getButton(page, t('entryFilter.exportCsv')).hover();
  await page.mouse.wheel(0, 10_000);
  await captureScreen('ledger-second-page');

  await page.getByRole('searchbox').fill('%');
  await page.getByText(t('entryFilter.noResultsTitle')).waitFor();
  await captureScreen('ledger-no-results');
});

test('presets', async ({page, t, hasLargeText, captureScreen}) => {
  await openApp(page, {sample: true});
  await getButton(page, t('ledger.add')).click();
  await pressButtons(page, [...'980', t('entryForm.keys.+'), ...'220']);
  await getRadio(page, t('defaultCategories.food')).click();
  await captureScreen('ledger-form');
  // With large text, the fields scroll.
  if (!hasLargeText) {
    await expect(
      page.getByRole('textbox', {name: t('common.note')}),
    ).toBeInViewport({ratio: 1});
  }

  await getButton(page, t('presets.saveAs')).click();
  await captureScreen('ledger-save-preset');

  await page.getByRole('textbox', {name: t('common.name')}).fill(LONG_NAME);
  await getButton(page.getByRole('dialog'), t('common.save')).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByRole('alert')).toBeHidden();
  await getButton(page, t('common.save')).click();
  await getButton(page, t('ledger.add')).waitFor();
  await expect(page.getByRole('alert')).toBeHidden();
  await holdUntilSheetOpens(getButton(page, t('ledger.add')));
  await getButton(page, t('presets.manage')).waitFor();
  await captureScreen('ledger-quick-add');

  await getButton(page, t('presets.manage')).click();
  await captureScreen('ledger-presets');

  await page.getByRole('button', {name: LONG_NAME}).click();
  await captureScreen('ledger-preset-form');
});

test('form on a medium screen', async ({page, t, captureScreen}) => {
  await page.setViewportSize({width: 360, height: 800});
  await openApp(page);
  await getButton(page, t('ledger.add')).click();
  await pressButtons(page, ['3', '00']);
  await page.getByRole('switch', {name: t('entryKinds.refund')}).click();
  await page
    .getByRole('combobox', {name: t('fields.category')})
    .selectOption({label: t('defaultCategories.taxAndInsurance')});
  await page
    .getByRole('combobox', {name: t('fields.paymentMethod')})
    .selectOption({label: t('defaultPaymentMethods.eMoney')});
  await captureScreen('ledger-form-refund');
});
