// Each step starts and ends on the Ledger tab.
import type {Locator, Page} from '@playwright/test';

import {
  fillField,
  openTab,
  pressButton,
  pressRadio,
  selectOption,
  t,
} from './interactions';

interface AccountValues {
  name: string;
  openingBalance: number;
  paymentMethod: string;
}

interface TransferValues {
  source: string;
  target: string;
  amount: number;
}

interface EntryValues {
  kind?: string;
  amount: number;
  category: string;
  paymentMethod?: string;
}

interface FixedRuleValues {
  kind?: string;
  name: string;
  amount: number;
  category: string;
  day: string;
}

export function getMonthSpending(page: Page): Locator {
  return page.getByRole('group', {name: t('ledger.spentThisMonth')});
}

export async function setMonthStartDay(page: Page, day: string): Promise<void> {
  await openTab(page, t('tabs.Settings'));
  await selectOption(page, t('settings.monthStartDay'), day);
  await openTab(page, t('tabs.Ledger'));
}

export async function addAccounts(
  page: Page,
  accounts: AccountValues[],
): Promise<void> {
  await pressButton(page, t('ledger.shortcuts.accounts'));
  for (const {name, openingBalance, paymentMethod} of accounts) {
    await pressButton(page, t('accounts.add'));
    await fillField(page, t('common.name'), name);
    await fillField(
      page,
      t('accounts.openingBalance'),
      Math.abs(openingBalance),
    );
    if (openingBalance < 0) await pressRadio(page, t('accounts.minus'));
    await page.getByRole('checkbox', {name: paymentMethod}).click();
    await pressButton(page, t('common.save'));
  }
  await pressButton(page, t('common.back'));
}

export async function addTransfer(
  page: Page,
  {source, target, amount}: TransferValues,
): Promise<void> {
  await pressButton(page, t('ledger.shortcuts.accounts'));
  await pressButton(page, t('transfers.betweenAccounts'));
  await selectOption(page, t('transfers.source'), source);
  await selectOption(page, t('transfers.target'), target);
  await fillField(page, t('common.amount'), amount);
  await pressButton(page, t('common.save'));
  await pressButton(page, t('common.back'));
}

export async function addEntry(
  page: Page,
  {kind = '支出', amount, category, paymentMethod = '現金'}: EntryValues,
): Promise<void> {
  await pressButton(page, t('ledger.add'));
  await pressRadio(page, kind);
  for (const digit of String(amount)) await pressButton(page, digit);
  await pressRadio(page, category);
  await selectOption(page, t('fields.paymentMethod'), paymentMethod);
  await pressButton(page, t('common.save'));
  await getMonthSpending(page).waitFor();
}

export async function addFixedRule(
  page: Page,
  {kind = '支出', name, amount, category, day}: FixedRuleValues,
): Promise<void> {
  await openTab(page, t('tabs.Settings'));
  await pressButton(page, t('fixedCosts.title'));
  await pressButton(page, t('fixedCosts.add'));
  await pressRadio(page, kind);
  await fillField(page, t('common.name'), name);
  await fillField(page, t('common.amount'), amount);
  await selectOption(page, t('fields.category'), category);
  await selectOption(page, t('fixedCosts.day'), day);
  await pressButton(page, t('common.save'));
  await pressButton(page, t('common.back'));
  await openTab(page, t('tabs.Ledger'));
}

export async function setBudget(
  page: Page,
  category: string,
  amount: number,
): Promise<void> {
  await pressButton(page, t('ledger.shortcuts.budgets'));
  await pressButton(page, category);
  await fillField(page, t('budgets.monthlyBudget'), amount);
  await pressButton(page, t('common.save'));
  await pressButton(page, t('common.back'));
}
