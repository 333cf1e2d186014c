import {expect} from '../support';
import {test} from './fixtures';
import {PAYDAY, RENT, SALARY} from './household';
import {
  advanceToDate,
  fillField,
  getRow,
  openAppOnDate,
  pressButton,
  t,
} from './interactions';
import {
  addEntry,
  addFixedRule,
  getMonthSpending,
  setBudget,
  setMonthStartDay,
} from './ledgerSteps';

test.beforeEach(async ({page}) => {
  await openAppOnDate(page, PAYDAY);
  await setMonthStartDay(page, '25日');
});

test('the month total includes rent once its day arrives', async ({page}) => {
  await addFixedRule(page, RENT);
  await addEntry(page, {amount: 800, category: '外食'});

  await advanceToDate(page, '2027-01-27');

  await expect(getMonthSpending(page)).toHaveAccessibleName(
    '今月の支出：¥80,800',
  );
});

test('the next payday opens a new month with its salary', async ({page}) => {
  await addFixedRule(page, SALARY);

  await advanceToDate(page, '2027-02-25');

  await expect(getRow(page, '2月25日〜3月24日')).toBeVisible();
  await expect(page.getByRole('heading', {name: '2月25日'})).toBeVisible();
  await expect(getRow(page, '給料')).toContainText('+¥280,000');
});

test('a budget counts spending from payday to the 24th', async ({page}) => {
  await setBudget(page, '食費', 30_000);
  await addEntry(page, {amount: 1_500, category: '食費'});

  await advanceToDate(page, '2027-02-24');
  await addEntry(page, {amount: 24_000, category: '食費'});

  await pressButton(page, t('ledger.shortcuts.budgets'));
  await expect(getRow(page, '食費、85%')).toContainText('¥25,500 / ¥30,000');
});

test('the business share of rent lowers the business profit', async ({
  page,
}) => {
  await addFixedRule(page, RENT);
  await advanceToDate(page, '2027-02-03');
  await addEntry(page, {kind: '事業収入', amount: 50_000, category: '売上'});
  await pressButton(page, t('ledger.shortcuts.summary'));
  await pressButton(page, t('businessYear.title'));

  await getRow(page, t('businessShares.title')).click();
  await getRow(page, '住まい').click();
  await fillField(page, t('businessShares.percentage'), 25);
  await pressButton(page, t('common.save'));

  await pressButton(page, t('common.back'));
  await expect(page.getByRole('listitem', {name: '合計'})).toHaveAccessibleName(
    '合計：収入¥50,000、経費¥20,000、利益¥30,000',
  );
});
