import type {Page} from '@playwright/test';
import type {TFunction} from 'i18next';

import {
  MONEY_FORWARD_HEADER,
  OKATTE_HEADER,
  ZAIM_HEADER,
} from '@test/csvFixtures';

import {chooseFiles, expect, openApp, test} from '../support';

function buildFile(name: string, ...lines: string[]) {
  return {name, mimeType: 'text/csv', buffer: Buffer.from(lines.join('\n'))};
}

const ZAIM_FILE = buildFile(
  'Zaim.20250601.csv',
  ZAIM_HEADER,
  '2025-04-08,payment,食費,食料品,お財布,-,牛乳,,青葉屋,JPY,0,2380,0,0,2380,',
  '2025-04-09,payment,日用雑貨,消耗品,-,-,,,-,JPY,0,640,0,0,640,',
  '2025-04-12,payment,クルマ,ガソリン,みどりカード,-,,,-,JPY,0,5200,0,0,5200,',
  '2025-04-20,transfer,-,-,銀行,お財布,,,-,JPY,0,0,20000,0,20000,',
  '2025-04-25,income,給与所得,-,-,銀行,,,-,JPY,268000,0,0,0,268000,',
);

const MONEY_FORWARD_FILE = buildFile(
  '収入・支出詳細_2025-05-01_2025-05-31.csv',
  MONEY_FORWARD_HEADER,
  '0,2025/05/27,カード引き落とし,-41000,銀行,未分類,未分類,,1,b',
  '1,2025/05/10,喫茶あおば,-980,みどりカード,食費,カフェ,,0,a',
);

const EDITED_FILE = buildFile(
  'ledger.csv',
  OKATTE_HEADER,
  `2024-12-28,Expense,999999999,${'とても長いカテゴリ名'.repeat(6)},Cash`,
  '2025-12-29,Income,999999999,Salary,Cash',
  '01/02/2024,Expense,500,Food,Cash,,,Bakery',
  `03/04/2024,Expense,820,Food,Cash,,,${'A long note '.repeat(20)}`,
  '2025-01-07,Expense,1.200,Food,Cash',
);

const FOREIGN_FILE = buildFile('contacts.csv', 'Name,Phone');

async function openSetting(page: Page, t: TFunction, name: string) {
  await page.getByRole('tab', {name: t('tabs.Settings')}).click();
  await page.getByRole('button', {name}).click();
}

test('csv import', async ({page, t, captureScreen}) => {
  const getButton = (name: string | RegExp) => page.getByRole('button', {name});
  const getRadio = (name: string) => page.getByRole('radio', {name});
  await openApp(page);
  await openSetting(page, t, t('settings.csvImport'));
  await captureScreen('csv-import-start');

  await chooseFiles(getButton(t('csvImport.chooseFiles')), [
    ZAIM_FILE,
    MONEY_FORWARD_FILE,
  ]);
  await getButton(/^クルマ/).waitFor();
  await captureScreen('csv-import-preview');
  await getButton(/^銀行/).scrollIntoViewIfNeeded();
  await captureScreen('csv-import-mappings');
  await getButton(/^クルマ/).click();
  await captureScreen('csv-import-mapping-sheet');
  await getRadio(t('defaultCategories.transport')).click();
  await getRadio(t('csvImport.sections.skippedRows', {total: 2})).click();
  await captureScreen('csv-import-skipped');
  await getRadio(t('csvImport.sections.files', {total: 2})).click();
  await captureScreen('csv-import-files');

  await getButton(t('csvImport.import', {count: 5})).click();
  await getButton(t('common.undo')).waitFor();
  await captureScreen('csv-import-done');

  await chooseFiles(getButton(t('csvImport.importMore')), ZAIM_FILE);
  await page.getByText(t('csvImport.nothingNewTitle')).waitFor();
  await captureScreen('csv-import-duplicates');

  const otherFilesButton = getButton(t('csvImport.chooseOtherFiles'));
  await chooseFiles(otherFilesButton, [EDITED_FILE, FOREIGN_FILE]);
  await getButton(/^とても長い/).waitFor();
  await captureScreen('csv-import-warnings');
  await getButton(/^Salary/).scrollIntoViewIfNeeded();
  await captureScreen('csv-import-long-name');
  await getRadio(t('csvImport.sections.skippedRows', {total: 3})).click();
  await page.getByText('A long note').scrollIntoViewIfNeeded();
  await captureScreen('csv-import-invalid-rows');

  await chooseFiles(otherFilesButton, FOREIGN_FILE);
  await page.getByText(t('csvImport.errorTitle')).waitFor();
  await captureScreen('csv-import-error');

  await getButton(t('common.undo')).click();
  await captureScreen('csv-import-undo');
  await getButton(t('csvImport.undoConfirm')).click();
  await expect(page.getByText(t('csvImport.historyTitle'))).toBeHidden();
});

test('csv export', async ({page, t, captureScreen}) => {
  const getButton = (name: string) => page.getByRole('button', {name});
  await openApp(page, {sample: true});
  await openSetting(page, t, t('settings.csvExport'));
  await getButton(t('fileExport.share')).waitFor();
  await captureScreen('csv-export');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(t('fileExport.share')).click(),
  ]);
  await page.getByRole('button', {name: t('common.back'), exact: true}).click();
  await getButton(t('settings.csvImport')).click();
  await chooseFiles(
    getButton(t('csvImport.chooseFiles')),
    await download.path(),
  );
  await expect(page.getByText(t('csvImport.nothingNewTitle'))).toBeVisible();
});

test('csv empty export', async ({page, t, captureScreen}) => {
  const getButton = (name: string) => page.getByRole('button', {name});
  await openApp(page);
  await openSetting(page, t, t('settings.csvExport'));
  await getButton(t('csvExport.addEntry')).waitFor();
  await captureScreen('csv-export-empty');
  await page
    .getByRole('radio', {name: t('entryFilter.periods.thisMonth')})
    .click();
  await captureScreen('csv-export-no-results');
});
