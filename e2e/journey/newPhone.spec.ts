import type {Page} from '@playwright/test';

import {chooseFiles, expect} from '../support';
import {test} from './fixtures';
import {BANK, PAYDAY, RENT} from './household';
import {getRow, openAppOnDate, openTab, pressButton, t} from './interactions';
import {
  addAccounts,
  addEntry,
  addFixedRule,
  getMonthSpending,
  setMonthStartDay,
} from './ledgerSteps';

/** Resolves to the path of the downloaded archive. */
async function exportBackup(page: Page): Promise<string> {
  await openTab(page, t('tabs.Settings'));
  await getRow(page, t('backup.title')).click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, t('fileExport.save')),
  ]);
  return download.path();
}

async function restoreBackup(page: Page, archivePath: string): Promise<void> {
  await openTab(page, t('tabs.Settings'));
  await pressButton(page, t('restore.title'));
  await chooseFiles(
    page.getByRole('button', {name: t('restore.chooseFile')}),
    archivePath,
  );
  await pressButton(page, t('restore.action'));
  await pressButton(page, t('restore.confirmation.confirm'));
  await getMonthSpending(page).waitFor();
}

test('a new phone continues the month from a backup', async ({
  oldPhonePage,
  page,
}) => {
  test.slow(true, 'Launches the app twice');
  await openAppOnDate(oldPhonePage, PAYDAY);
  await setMonthStartDay(oldPhonePage, '25日');
  await addAccounts(oldPhonePage, [BANK]);
  await addFixedRule(oldPhonePage, RENT);
  await addEntry(oldPhonePage, {amount: 800, category: '外食'});
  const archivePath = await exportBackup(oldPhonePage);

  await openAppOnDate(page, '2027-02-10');
  await restoreBackup(page, archivePath);

  await expect(getMonthSpending(page)).toHaveAccessibleName(
    '今月の支出：¥80,800',
  );
  await pressButton(page, t('ledger.shortcuts.accounts'));
  await expect(getRow(page, '銀行')).toContainText('¥320,000');
});
