import type {Locator, Page} from '@playwright/test';

import {addDaysToDate, toIsoDate} from '@/utils/dates';

import {
  answerSystemDialog,
  chooseFiles,
  openApp,
  pickDate,
  reloadApp,
  test,
} from '../support';

const LONG_NAME = '北海道十勝産の特選おいしい牛乳'.repeat(4);

const UNDECODABLE_IMAGE = {
  name: 'broken.jpg',
  mimeType: 'image/jpeg',
  buffer: Buffer.from('not an image'),
};

function getButton(page: Page, name: string): Locator {
  return page.getByRole('button', {name, exact: true});
}

function getPastDate(dayCount: number): string {
  return addDaysToDate(toIsoDate(new Date()), -dayCount);
}

test('receipt review', async ({page, t, captureScreen}) => {
  await openApp(page, {sample: true});
  await page.getByRole('tab', {name: t('tabs.Shopping')}).click();
  await page
    .getByRole('textbox', {name: t('shopping.addItem')})
    .fill('ほうれん草');
  await page.keyboard.press('Enter');
  await page.getByRole('tab', {name: t('tabs.Receipt')}).click();
  await captureScreen('receipts-permission');

  await getButton(page, t('receiptCamera.undetermined.action')).click();
  await answerSystemDialog(page, 'confirm');
  await page.getByRole('switch', {name: t('receiptCamera.torch')}).click();
  await captureScreen('receipts-camera');

  const saveButton = getButton(
    page,
    t('receiptReview.saveWithFridge', {itemCount: 4}),
  );
  await getButton(page, t('receiptCamera.takePhoto')).click();
  await saveButton.waitFor();
  await captureScreen('receipts-review');

  await page.getByRole('switch', {name: t('receiptReview.split')}).click();
  await page
    .getByLabel(t('receiptReview.nonFoodCategory'))
    .scrollIntoViewIfNeeded();
  await captureScreen('receipts-review-options');

  await saveButton.click();
  await page.getByRole('alert').waitFor();
  await captureScreen('receipts-saved');

  await page.getByRole('tab', {name: t('tabs.Receipt')}).click();
  await getButton(page, t('receiptCamera.takePhoto')).click();
  await saveButton.waitFor();
  await captureScreen('receipts-already-in-fridge');

  await saveButton.click();
  await page.getByText(t('receiptReview.duplicateTitle')).waitFor();
  await captureScreen('receipts-duplicate');
});

test('receipt edits', async ({page, t, captureScreen}) => {
  await openApp(page);
  await page.getByRole('tab', {name: t('tabs.Receipt')}).click();
  await getButton(page, t('receiptCamera.undetermined.action')).click();
  await answerSystemDialog(page, 'confirm');
  await getButton(page, t('receiptCamera.takePhoto')).click();

  await page.getByRole('button', {name: '牛乳'}).click();
  await captureScreen('receipts-line');

  await page.getByRole('textbox', {name: t('common.name')}).fill(LONG_NAME);
  await page.getByRole('textbox', {name: t('receiptLines.quantity')}).fill('0');
  await page
    .getByRole('textbox', {name: t('receiptLines.discount')})
    .fill('800');
  await getButton(page, t('common.done')).click();
  await captureScreen('receipts-line-errors');

  await page.getByRole('textbox', {name: t('receiptLines.quantity')}).fill('2');
  await page
    .getByRole('textbox', {name: t('receiptLines.price')})
    .fill('999999999');
  await getButton(page, t('common.done')).click();
  await page.getByRole('button', {name: '¥1,580'}).click();
  await page
    .getByRole('textbox', {name: t('receiptReview.store')})
    .fill(LONG_NAME);
  await page
    .getByRole('textbox', {name: t('receiptReview.total')})
    .fill('999999999');
  await captureScreen('receipts-review-long');

  await page.getByRole('button', {name: t('common.date')}).click();
  await pickDate(page, getPastDate(20));
  await getButton(page, t('common.done')).click();
  await page.getByText(t('receiptReview.oldReceipt')).waitFor();
  await captureScreen('receipts-review-old');
});

test('receipt failures', async ({page, context, t, captureScreen}) => {
  // The reader never receives its language data, so the read times out.
  await context.route('**/*.traineddata*', () => undefined);
  await openApp(page);
  await page.getByRole('tab', {name: t('tabs.Receipt')}).click();
  await getButton(page, t('receiptCamera.undetermined.action')).click();
  await answerSystemDialog(page, 'confirm');
  await getButton(page, t('receiptCamera.takePhoto')).click();
  await page.getByText(t('receiptReview.readingTitle')).waitFor();
  await captureScreen('receipts-reading');

  await page
    .getByText(t('receiptReview.unreadable'))
    .waitFor({timeout: 30_000});
  await captureScreen('receipts-unreadable');

  await getButton(page, t('receiptReview.retake')).click();
  await chooseFiles(
    getButton(page, t('receiptCamera.choosePhoto')),
    UNDECODABLE_IMAGE,
  );
  await page.getByRole('alert').waitFor();
  await captureScreen('receipts-undecodable');

  await getButton(page, t('receiptCamera.enterManually')).click();
  await getButton(page, t('common.save')).click();
  await captureScreen('receipts-manual');
});

test('receipt attachment', async ({page, t, captureScreen}) => {
  async function openViewer(): Promise<void> {
    await getButton(page, t('common.search')).click();
    await page.getByRole('searchbox').fill('台所用洗剤');
    await page.getByRole('button', {name: /こもれび.*¥1,580/}).click();
    await getButton(page, t('receiptViewer.open')).click();
  }

  await openApp(page, {sample: true});
  await openViewer();
  await captureScreen('receipts-viewer');

  await getButton(page, t('common.close')).click();
  await captureScreen('receipts-attached');

  await page.addInitScript(() => {
    // Every stored image then fails to load, like a deleted file.
    URL.createObjectURL = () => 'data:,';
  });
  await reloadApp(page);
  await openViewer();
  await page.getByText(t('receiptViewer.missingTitle')).waitFor();
  await captureScreen('receipts-viewer-missing');

  await getButton(page, t('receiptViewer.remove')).click();
  await getButton(page, t('receiptAttachment.removeConfirm')).click();
  await getButton(page, t('receiptAttachment.attach')).click();
  await captureScreen('receipts-attach');

  await getButton(page, t('receiptCamera.undetermined.action')).click();
  await answerSystemDialog(page, 'cancel');
  await page.getByText(t('receiptCamera.denied.title')).waitFor();
  await captureScreen('receipts-denied');
});
