import type {Locator, Page} from '@playwright/test';

import {SETTINGS_STORAGE_KEY} from '@/store/settingsStore';
import {
  encodeBackupJson,
  encodeBackupZip,
  readFixtureBackup,
} from '@test/fixtures/backupFixture';

import {chooseFiles, openApp, test} from '../support';

const LONG_FILE_NAME = `${'家計簿のバックアップ'.repeat(6)}.json`;

function getButton(page: Page, name: string): Locator {
  return page.getByRole('button', {name});
}

function chooseFile(
  button: Locator,
  name: string,
  bytes: Uint8Array,
): Promise<void> {
  return chooseFiles(button, {
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(bytes),
  });
}

/** Keeps a transaction open on the preview's file store, so the next image write never finishes. */
async function blockFileWrites(page: Page): Promise<void> {
  await page.evaluate(() => {
    const request = indexedDB.open('okatte-files');
    request.onsuccess = () => {
      const store = request.result
        .transaction('entries', 'readwrite')
        .objectStore('entries');
      const repeatRequest = (): void => {
        store.count().onsuccess = repeatRequest;
      };
      repeatRequest();
    };
  });
}

async function blockDownloads(page: Page): Promise<void> {
  await page.evaluate(() => {
    URL.createObjectURL = () => {
      throw new Error('Injected failure');
    };
  });
}

test('backup and delete all', async ({page, t, captureScreen}) => {
  await page.addInitScript(key => {
    const timestamp = '2025-11-28T03:00:00.000Z';
    localStorage.setItem(
      key,
      JSON.stringify({
        lastBackupAt: timestamp,
        firstChangeSinceBackupAt: timestamp,
      }),
    );
  }, SETTINGS_STORAGE_KEY);
  await openApp(page, {sample: true});
  await getButton(page, t('backup.reminder.title')).waitFor();
  await captureScreen('backup-reminder');

  await page.getByRole('tab', {name: t('tabs.Settings')}).click();
  await getButton(page, t('deleteAll.title')).click();
  await page.getByText(t('deleteAll.contents'), {exact: true}).waitFor();
  await captureScreen('backup-delete-all');

  await getButton(page, t('backup.backUpFirst.action')).click();
  await captureScreen('backup-export');

  await getButton(page, t('fileExport.save')).click();
  await page.getByText(t('backup.statuses.current')).waitFor();
  await captureScreen('backup-exported');

  await page.getByRole('button', {name: t('common.back'), exact: true}).click();
  await getButton(page, t('deleteAll.action')).click();
  await captureScreen('backup-delete-confirmation');

  await getButton(page, t('deleteAll.confirmation.confirm')).click();
  await page.getByText(t('deleteAll.done')).waitFor();
  await captureScreen('backup-deleted');

  await page.getByRole('tab', {name: t('tabs.Settings')}).click();
  await getButton(page, t('backup.title')).click();
  await captureScreen('backup-export-empty');

  await getButton(page, t('fileExport.share')).click();
  await page.getByText(t('backup.shareQuestion.message')).waitFor();
  await captureScreen('backup-share-question');
  await getButton(page, t('backup.shareQuestion.cancel')).click();

  await blockDownloads(page);
  await getButton(page, t('fileExport.save')).click();
  await page.getByText(t('errors.exportFailed')).waitFor();
  await captureScreen('backup-export-error');
});

test('restore', async ({page, t, captureScreen}) => {
  await openApp(page, {sample: true});
  await page.getByRole('tab', {name: t('tabs.Settings')}).click();
  await getButton(page, t('restore.title')).click();
  await captureScreen('backup-restore');

  const inconsistentZip = encodeBackupZip({
    ...readFixtureBackup(),
    receipts: [],
  });
  await chooseFile(
    getButton(page, t('restore.chooseFile')),
    'backup.zip',
    inconsistentZip,
  );
  await page.getByText(t('restore.errorTitle')).waitFor();
  await captureScreen('backup-restore-error');

  await chooseFile(
    getButton(page, t('restore.chooseFile')),
    LONG_FILE_NAME,
    encodeBackupJson(),
  );
  await page.getByText(t('restore.comparison')).waitFor();
  await captureScreen('backup-restore-json');

  const anotherFileButton = getButton(page, t('restore.chooseAnotherFile'));
  await anotherFileButton.scrollIntoViewIfNeeded();
  await captureScreen('backup-restore-counts');

  await chooseFile(
    anotherFileButton,
    'okatte-backup-2027-01-05.zip',
    encodeBackupZip(),
  );
  await page.getByText('okatte-backup-2027-01-05.zip').waitFor();
  await captureScreen('backup-restore-preview');

  await getButton(page, t('restore.action')).click();
  await captureScreen('backup-restore-confirmation');

  await blockFileWrites(page);
  await getButton(page, t('restore.confirmation.confirm')).click();
  await page.getByText(t('common.keepOpen')).waitFor();
  await captureScreen('backup-restore-progress');
});
