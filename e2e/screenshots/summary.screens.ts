import type {Locator, Page} from '@playwright/test';
import type {TFunction} from 'i18next';

import {OKATTE_HEADER} from '@test/csvFixtures';

import {chooseFiles, expect, openApp, test} from '../support';

const LONG_NAME =
  'A very long name that uses all sixty characters of the field';
const LARGEST_AMOUNT = '999999999';
const FOOD_LOSS_TEXT = {en: 'went unused', ja: '使われませんでした'};

async function pressButtons(
  page: Page,
  names: Iterable<string>,
): Promise<void> {
  for (const name of names)
    await page.getByRole('button', {name, exact: true}).click();
}

function getRow(page: Page, text: string): Locator {
  return page
    .getByRole('button')
    .filter({has: page.getByText(text, {exact: true})})
    .first();
}

function getRadio(page: Page, name: string): Locator {
  return page.getByRole('radio', {name, exact: true});
}

function scrollToSection(page: Page, name: string): Promise<void> {
  return page
    .getByRole('heading', {name, exact: true})
    .evaluate(heading => heading.scrollIntoView());
}

async function saveSheet(
  page: Page,
  t: TFunction,
  text: string,
): Promise<void> {
  await page.getByRole('textbox').fill(text);
  await pressButtons(page, [t('common.save')]);
}

async function saveEntry(
  page: Page,
  t: TFunction,
  digits: string,
  categoryName: string,
): Promise<void> {
  await pressButtons(page, digits);
  await getRadio(page, categoryName).click();
  await pressButtons(page, [t('common.save')]);
}

test('summary without records', async ({page, t, captureScreen}) => {
  await openApp(page);
  await pressButtons(page, [t('ledger.shortcuts.summary')]);
  await page.getByText(t('summary.emptyMessage')).waitFor();
  await captureScreen('summary-empty');

  await scrollToSection(page, t('budgets.title'));
  await captureScreen('summary-empty-trend');

  await getRow(page, t('foodLoss.noSpending')).click();
  await captureScreen('summary-food-loss-empty');

  await pressButtons(page, [t('common.back'), t('businessYear.title')]);
  await captureScreen('summary-business-empty');

  await pressButtons(page, [t('common.back')]);
  await getRow(page, t('summary.setBudget')).click();
  await captureScreen('summary-budgets-empty');

  await getRow(page, t('defaultCategories.food')).click();
  await saveSheet(page, t, '0');
  await captureScreen('summary-budget-error');
});

test('sample household', async ({page, t, language, captureScreen}) => {
  await openApp(page, {sample: true});
  await pressButtons(page, [
    t('ledger.shortcuts.summary'),
    t('monthSwitcher.previousMonth'),
  ]);
  await captureScreen('summary-month');

  await pressButtons(page, [t('summary.allCategories')]);
  await captureScreen('summary-categories');

  await pressButtons(page, [
    t('summary.allCategories'),
    t('summary.earlierColumn'),
  ]);
  await scrollToSection(page, t('budgets.title'));
  await captureScreen('summary-budget-bars');

  await scrollToSection(page, t('summary.trend'));
  await captureScreen('summary-trend');

  await page.getByRole('button', {name: FOOD_LOSS_TEXT[language]}).click();
  await captureScreen('summary-food-loss');

  await scrollToSection(page, t('foodLoss.history'));
  await captureScreen('summary-food-loss-history');

  await pressButtons(page, [t('common.back'), t('summary.editBudgets')]);
  await captureScreen('summary-budgets');

  await getRow(page, t('defaultCategories.food')).click();
  await captureScreen('summary-budget-sheet');

  await pressButtons(page, [
    t('common.close'),
    t('common.back'),
    t('businessYear.title'),
  ]);
  await captureScreen('summary-business');

  const download = page.waitForEvent('download');
  await pressButtons(page, [t('businessYear.export')]);
  expect((await download).suggestedFilename()).toContain('okatte-business-');

  await scrollToSection(page, t('businessYear.byMonth'));
  await captureScreen('summary-business-months');

  await getRow(page, t('businessShares.title')).click();
  await captureScreen('summary-shares');

  await getRow(page, t('defaultCategories.housing')).click();
  await captureScreen('summary-share-sheet');

  await saveSheet(page, t, '101');
  await captureScreen('summary-share-error');
});

test('longest name and largest amounts', async ({page, t, captureScreen}) => {
  await openApp(page);
  await page.getByRole('tab', {name: t('tabs.Settings')}).click();
  await pressButtons(page, [t('settings.categories')]);
  await getRow(page, t('defaultCategories.food')).click();
  await page.getByRole('textbox').fill(LONG_NAME);
  await pressButtons(page, [t('common.save')]);
  await getRow(page, LONG_NAME).waitFor();
  await pressButtons(page, [t('common.back')]);
  await page.getByRole('tab', {name: t('tabs.Ledger')}).click();

  await pressButtons(page, [t('ledger.add')]);
  await getRadio(page, t('purposes.business')).click();
  await saveEntry(page, t, LARGEST_AMOUNT, LONG_NAME);
  await pressButtons(page, [t('ledger.add')]);
  await page.getByRole('switch').click();
  await saveEntry(page, t, '500', t('defaultCategories.household'));

  await pressButtons(page, [
    t('ledger.shortcuts.summary'),
    t('summary.allCategories'),
  ]);
  await captureScreen('summary-largest');

  await getRow(page, t('summary.setBudget')).click();
  await getRow(page, LONG_NAME).click();
  await saveSheet(page, t, '100000000');
  await page
    .getByText(t('budgets.totalOver'), {exact: true})
    .scrollIntoViewIfNeeded();
  await captureScreen('summary-budgets-largest');

  await pressButtons(page, [t('common.back')]);
  await getRadio(page, t('purposes.business')).click();
  await scrollToSection(page, t('summary.trend'));
  await captureScreen('summary-trend-largest');

  await pressButtons(page, [t('businessYear.title')]);
  await captureScreen('summary-business-largest');

  await scrollToSection(page, t('businessYear.byMonth'));
  await captureScreen('summary-business-months-largest');
});

test('thirty categories', async ({page, t, captureScreen}) => {
  await openApp(page);
  // The Swedish short date is `YYYY-MM-DD`.
  const today = await page.evaluate(() => new Date().toLocaleDateString('sv'));
  const rows = Array.from({length: 30}, (_row, index) => {
    const amount = Math.round(60_000 / (index + 1));
    return `${today},Expense,${amount},${t('fields.category')} ${index + 1},Cash`;
  });
  await page.getByRole('tab', {name: t('tabs.Settings')}).click();
  await getRow(page, t('settings.csvImport')).click();
  await chooseFiles(getRow(page, t('csvImport.chooseFiles')), {
    name: 'ledger.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from([OKATTE_HEADER, ...rows].join('\n')),
  });
  await pressButtons(page, [t('csvImport.import', {count: rows.length})]);
  await getRow(page, t('csvImport.importMore')).waitFor();
  await pressButtons(page, [t('common.back')]);
  await page.getByRole('tab', {name: t('tabs.Ledger')}).click();

  await pressButtons(page, [
    t('ledger.shortcuts.summary'),
    t('summary.allCategories'),
  ]);
  await captureScreen('summary-thirty-categories');

  await getRow(page, `${t('fields.category')} 30`).scrollIntoViewIfNeeded();
  await captureScreen('summary-smallest-categories');
});
