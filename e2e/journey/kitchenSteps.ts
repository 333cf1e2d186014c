import type {Page} from '@playwright/test';

import {answerSystemDialog, expect} from '../support';
import {openTab, pressButton, t} from './interactions';

export async function addShoppingItems(
  page: Page,
  names: string[],
): Promise<void> {
  await openTab(page, t('tabs.Shopping'));
  const field = page.getByRole('textbox', {name: t('shopping.addItem')});
  for (const name of names) {
    await field.fill(name);
    await field.press('Enter');
    await expect(field).toBeEmpty();
  }
}

/**
 * Saves the camera stand-in's receipt from スーパーこもれび, ¥1,580 in cash: 牛乳 ¥238, たまご ¥268,
 * 豚こま切れ ¥498, ほうれん草 ¥178 and 台所用洗剤 ¥398. Ends on the Ledger tab.
 */
export async function saveSampleReceipt(page: Page): Promise<void> {
  const saveButton = page.getByRole('button', {
    name: t('receiptReview.saveWithFridge', {itemCount: 4}),
  });
  await openTab(page, t('tabs.Receipt'));
  await pressButton(page, t('receiptCamera.undetermined.action'));
  await answerSystemDialog(page, 'confirm');

  // The page clock advances 100 ms per poll, so a slow machine cannot reach the 15 s read timeout.
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 60_000));
  await pressButton(page, t('receiptCamera.takePhoto'));
  await expect(async () => {
    await page.clock.runFor(100);
    await expect(saveButton).toBeVisible({timeout: 500});
  }).toPass();
  await page.clock.resume();

  await saveButton.click();
  await page
    .getByRole('tab', {name: t('tabs.Ledger'), selected: true})
    .waitFor();
}
