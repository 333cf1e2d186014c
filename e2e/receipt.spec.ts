import type {Page} from '@playwright/test';

import {answerSystemDialog, expect, openApp, reloadApp, test} from './support';

async function scanSampleReceipt(page: Page): Promise<void> {
  await openApp(page);
  await page.getByRole('tab', {name: 'Receipt'}).click();
  await page.getByRole('button', {name: 'Use the camera'}).click();
  await answerSystemDialog(page, 'confirm');
  await page.getByRole('button', {name: 'Take photo'}).click();
}

test('a receipt becomes an expense and fridge items that survive a reload', async ({
  page,
}) => {
  await scanSampleReceipt(page);

  await page
    .getByRole('button', {name: 'Save and add 4 to the fridge'})
    .click();
  await page.getByText('Saved ¥1,580').waitFor();
  await reloadApp(page);

  await expect(
    page.getByRole('button', {name: /こもれび.*¥1,580/}),
  ).toHaveCount(1);
  await page.getByRole('tab', {name: 'Fridge'}).click();
  for (const name of ['牛乳', 'たまご', '豚こま切れ', 'ほうれん草']) {
    await expect(
      page.getByRole('button', {name: `Used up: ${name}`}),
    ).toBeVisible();
  }
});

test('a double tap zooms the receipt photo', async ({page}) => {
  await scanSampleReceipt(page);
  await page.getByRole('button', {name: 'View receipt photo'}).click();
  const photo = page.getByAltText('Receipt photo');
  const getWidth = async (): Promise<number> =>
    (await photo.boundingBox())?.width ?? 0;
  const initialWidth = await getWidth();

  await page.getByRole('dialog', {name: 'Receipt'}).dblclick();

  await expect.poll(getWidth).toBeCloseTo(initialWidth * 2.5, 0);
});
