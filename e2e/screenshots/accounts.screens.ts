import type {Page} from '@playwright/test';
import type {TFunction} from 'i18next';

import {addDaysToDate, toIsoDate} from '@/utils/dates';

import {expect, openApp, pickDate, test} from '../support';

const LONG_NAME = 'こもれび銀行の普通預金と家族全員の生活費'.repeat(3);
const MAX_AMOUNT = '999999999';

/** Matches the sample's `Credit card, −¥62,400` row in both languages. */
const CARD_ROW_PATTERN = /^(Credit card|クレジットカード),/;
/** Matches the sample's `Rent Monthly ¥85,000` row in both languages. */
const RENT_ROW_PATTERN = /^(Rent|家賃)/;

function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', {name, exact: true}).click();
}

function pressRow(page: Page, title: string): Promise<void> {
  return page.getByRole('button', {name: title}).first().click();
}

function enterText(page: Page, name: string, text: string): Promise<void> {
  return page.getByRole('textbox', {name, exact: true}).fill(text);
}

async function openSetting(
  page: Page,
  t: TFunction,
  title: string,
): Promise<void> {
  await page.getByRole('tab', {name: t('tabs.Settings')}).click();
  await pressButton(page, title);
}

test('accounts of the sample', async ({page, t, captureScreen}) => {
  await openApp(page, {sample: true});
  await openSetting(page, t, t('settings.accounts'));
  await page.getByText(t('accounts.totalBalance'), {exact: true}).waitFor();
  await captureScreen('accounts-list');

  await pressButton(page, CARD_ROW_PATTERN);
  await captureScreen('accounts-detail');

  await pressButton(page, t('adjustments.adjustBalance'));
  await enterText(page, t('adjustments.countedBalance'), '62400');
  await captureScreen('accounts-adjust');
  await pressButton(page, t('common.save'));
  await pressRow(page, t('adjustments.title'));
  await captureScreen('accounts-adjustment');
  await pressButton(page, t('common.delete'));

  await pressButton(page, t('transfers.title'));
  await page.getByText(t('transfers.hint')).waitFor();
  await captureScreen('accounts-transfer');
  await enterText(page, t('common.amount'), '50000');
  await pressRow(
    page,
    t('common.labelWithValue', {
      label: t('common.date'),
      value: t('common.today'),
    }),
  );
  await pickDate(page, addDaysToDate(toIsoDate(new Date()), 10));
  await pressButton(page, t('common.done'));
  await pressButton(page, t('common.save'));
  await page.getByText(t('accounts.upcoming'), {exact: true}).hover();
  await captureScreen('accounts-detail-future');

  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(page.getByText(t('accounts.openingBalance'))).toBeInViewport({
      timeout: 1_000,
    });
  }).toPass();
  await captureScreen('accounts-detail-last-page');

  await pressButton(page, t('accounts.edit'));
  await page.getByText(t('accounts.linkedMethods')).waitFor();
  await captureScreen('accounts-edit');
  await pressButton(page, t('common.delete'));
  await pressButton(page, t('recordEditor.moveAndDelete'));
  await captureScreen('accounts-delete');
  await page
    .getByRole('combobox', {name: t('recordEditor.moveTo')})
    .selectOption('0');
  await pressButton(page, t('recordEditor.moveAndDelete'));
  await page.getByText(t('accounts.totalBalance'), {exact: true}).waitFor();
});

test('fixed costs of the sample', async ({page, t, captureScreen}) => {
  await openApp(page, {sample: true});
  await openSetting(page, t, t('settings.fixedCosts'));
  await page.getByText(t('fixedCosts.yearlyTotal')).waitFor();
  await captureScreen('accounts-fixed-list');
  await pressButton(page, RENT_ROW_PATTERN);
  await page.getByRole('switch', {name: t('fixedCosts.pause')}).click();
  await captureScreen('accounts-fixed-pause');
  await pressButton(page, t('common.delete'));
  await captureScreen('accounts-fixed-delete');
});

test('accounts and fixed costs from empty to the limits', async ({
  page,
  t,
  captureScreen,
}) => {
  await openApp(page);
  await openSetting(page, t, t('settings.accounts'));
  await page.getByText(t('accounts.emptyTitle')).waitFor();
  await captureScreen('accounts-empty');

  await pressButton(page, t('accounts.addFirst'));
  await enterText(page, t('accounts.openingBalance'), '1.5');
  await pressButton(page, t('common.save'));
  await captureScreen('accounts-form-errors');
  await enterText(page, t('common.name'), LONG_NAME);
  await enterText(page, t('accounts.openingBalance'), MAX_AMOUNT);
  await page.getByRole('radio', {name: t('accounts.minus')}).click();
  await page
    .getByRole('checkbox', {name: t('defaultPaymentMethods.bankTransfer')})
    .click();
  await pressButton(page, t('common.save'));
  await page.getByText(t('accounts.totalBalance'), {exact: true}).waitFor();
  await captureScreen('accounts-list-limits');
  await pressRow(page, LONG_NAME);
  await page.getByText(t('accounts.noMovementsTitle')).waitFor();
  await captureScreen('accounts-detail-empty');
  await pressButton(page, t('common.back'));
  await pressButton(page, t('common.back'));

  await pressButton(page, t('settings.fixedCosts'));
  await page.getByText(t('fixedCosts.emptyTitle')).waitFor();
  await captureScreen('accounts-fixed-empty');
  await pressButton(page, t('fixedCosts.addFirst'));
  await pressButton(page, t('common.save'));
  await captureScreen('accounts-fixed-errors');
  await enterText(page, t('common.name'), LONG_NAME);
  await enterText(page, t('common.amount'), MAX_AMOUNT);
  await page
    .getByRole('combobox', {name: t('fields.category')})
    .selectOption({label: t('defaultCategories.housing')});
  await page
    .getByRole('combobox', {name: t('fixedCosts.day')})
    .selectOption({label: t('fixedCosts.lastDay')});
  await pressRow(page, t('fixedCosts.startMonth'));
  await pressButton(page, t('monthSwitcher.previousYear'));
  await page.getByRole('dialog').getByRole('radio').first().click();
  await captureScreen('accounts-fixed-form');
  await pressButton(page, t('common.save'));
  await page.getByText(t('fixedCosts.yearlyTotal')).waitFor();
  await captureScreen('accounts-fixed-limits');
  await pressButton(page, t('common.back'));

  await pressButton(page, t('settings.accounts'));
  await pressRow(page, LONG_NAME);
  await captureScreen('accounts-detail-limits');
  await pressButton(page, t('accounts.edit'));
  await pressButton(page, t('common.delete'));
  await page.getByText(t('accounts.deleteBlocked')).waitFor();
  await captureScreen('accounts-delete-blocked');
});

test('category and payment method editors', async ({
  page,
  t,
  captureScreen,
}) => {
  const food = t('defaultCategories.food');
  await openApp(page, {sample: true});
  await openSetting(page, t, t('settings.categories'));
  await page.getByText(t('categories.isFood')).waitFor();
  await captureScreen('accounts-categories');

  await pressButton(page, t('recordEditor.reorder'));
  const moveUpButton = page.getByRole('button', {
    name: t('recordEditor.moveUp', {name: food}),
  });
  await moveUpButton.locator('..').hover({position: {x: 20, y: 28}});
  await page.mouse.down();
  await page.mouse.move(40, 400, {steps: 10});
  await captureScreen('accounts-categories-reorder');
  await page.mouse.up();
  await expect(moveUpButton).toBeEnabled();
  await pressButton(page, t('common.done'));

  await pressRow(page, food);
  await captureScreen('accounts-category-form');
  await page.getByRole('radio', {name: t('icons.dog')}).click();
  await captureScreen('accounts-category-icons');
  await pressButton(page, t('common.delete'));
  await page
    .getByRole('combobox', {name: t('recordEditor.moveTo')})
    .selectOption('0');
  await captureScreen('accounts-category-delete');
  await pressButton(page, t('recordEditor.moveAndDelete'));
  await pressButton(page, t('common.back'));

  await pressButton(page, t('settings.paymentMethods'));
  await page.getByText(t('paymentMethods.listHint')).waitFor();
  await captureScreen('accounts-methods');
  await pressButton(page, t('paymentMethods.add'));
  await enterText(page, t('common.name'), 'PayPay');
  await pressButton(page, t('common.save'));
  await pressRow(page, 'PayPay');
  await captureScreen('accounts-method-form');
  await pressButton(page, t('common.delete'));
  await page.getByText(t('paymentMethods.deleteUnused')).waitFor();
  await captureScreen('accounts-method-delete');
});
