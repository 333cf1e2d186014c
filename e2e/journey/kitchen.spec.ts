import {expect} from '../support';
import {test} from './fixtures';
import {PAYDAY} from './household';
import {
  advanceToDate,
  getRow,
  openAppOnDate,
  openTab,
  pressButton,
  t,
} from './interactions';
import {addShoppingItems, saveSampleReceipt} from './kitchenSteps';

test.beforeEach(({page}) => openAppOnDate(page, PAYDAY));

test('a receipt clears the shopping items that it covers', async ({page}) => {
  await addShoppingItems(page, ['牛乳 2本', '卵', '食パン']);

  await saveSampleReceipt(page);

  await openTab(page, t('tabs.Shopping'));
  await expect(page.getByRole('checkbox')).toHaveCount(1);
  await expect(page.getByRole('checkbox')).toHaveAccessibleName('食パン');
});

test('discarded food counts as food loss at its receipt price', async ({
  page,
}) => {
  await saveSampleReceipt(page);
  await advanceToDate(page, '2027-01-31');

  await openTab(page, t('tabs.Fridge'));
  await pressButton(page, '捨てた：ほうれん草');

  await openTab(page, t('tabs.Ledger'));
  await pressButton(page, t('ledger.shortcuts.summary'));
  await expect(getRow(page, '食費のうち')).toContainText('¥178（11%）');
});
