import {readFile} from 'node:fs/promises';

import type {Page} from '@playwright/test';
import {strFromU8, unzipSync} from 'fflate';

import type {Backup} from '@/features/backup/domain/backup';

import {chooseFiles, expect, openApp, reloadApp, test} from './support';

async function openSetting(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', {name: 'Settings'}).click();
  await page.getByRole('button', {name}).click();
}

/** Resolves to the path of the downloaded archive. */
async function downloadBackup(page: Page): Promise<string> {
  await openSetting(page, 'Export a backup');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', {name: 'Save file'}).click(),
  ]);
  await page.getByRole('button', {name: 'Back', exact: true}).click();
  return download.path();
}

/** Omits what differs between two exports of the same data: the time and the image file names. */
async function readBackupContents(archivePath: string): Promise<object> {
  const files = unzipSync(await readFile(archivePath));
  const {createdAt, receipts, ...contents}: Backup = JSON.parse(
    strFromU8(files['backup.json'] ?? new Uint8Array()),
  );
  return {
    ...contents,
    receipts: receipts.map(({imageFileName, ...receipt}) => ({
      ...receipt,
      imageBytes: files[`images/${imageFileName}`],
    })),
  };
}

test('restores the sample household after deleting all data', async ({
  page,
}) => {
  await openApp(page, {sample: true});
  const archivePath = await downloadBackup(page);
  const expectedContents = await readBackupContents(archivePath);
  expect(expectedContents).toHaveProperty('receipts.0.imageBytes.length');

  await openSetting(page, 'Delete all data');
  await page.getByRole('button', {name: 'Delete everything'}).click();
  await page.getByRole('button', {name: 'Delete for good'}).click();
  await expect(page.getByText('No entries yet')).toBeVisible();

  await openSetting(page, 'Restore from a backup');
  await chooseFiles(
    page.getByRole('button', {name: 'Choose a backup file'}),
    archivePath,
  );
  await page.getByRole('button', {name: 'Restore this backup'}).click();
  await page.getByRole('button', {name: 'Replace and restore'}).click();
  await expect(page.getByText('Backup restored')).toBeVisible();

  await reloadApp(page);
  expect(await readBackupContents(await downloadBackup(page))).toEqual(
    expectedContents,
  );
});
