import {expect} from '../support';
import {test} from './fixtures';
import {BANK, CREDIT_CARD, PAYDAY, TRANSIT_CARD, WALLET} from './household';
import {getRow, openAppOnDate, pressButton, t} from './interactions';
import {
  addAccounts,
  addEntry,
  addTransfer,
  getMonthSpending,
} from './ledgerSteps';

test.beforeEach(({page}) => openAppOnDate(page, PAYDAY));

test('a top-up moves money without counting as spending', async ({page}) => {
  await addAccounts(page, [WALLET, TRANSIT_CARD]);

  await addTransfer(page, {source: '財布', target: 'ICカード', amount: 3_000});
  await addEntry(page, {
    amount: 420,
    category: '交通費',
    paymentMethod: '電子マネー',
  });

  await expect(getMonthSpending(page)).toHaveAccessibleName('今月の支出：¥420');
  await pressButton(page, t('ledger.shortcuts.accounts'));
  await expect(getRow(page, '財布')).toContainText('¥9,000');
  await expect(getRow(page, 'ICカード')).toContainText('¥4,080');
});

test('a card settlement leaves only the later purchase owed', async ({
  page,
}) => {
  await addAccounts(page, [BANK, CREDIT_CARD]);
  await addEntry(page, {
    amount: 2_480,
    category: '食費',
    paymentMethod: 'カード',
  });

  await addTransfer(page, {
    source: '銀行',
    target: 'クレジット',
    amount: 42_000,
  });

  await pressButton(page, t('ledger.shortcuts.accounts'));
  await expect(getRow(page, '銀行')).toContainText('¥358,000');
  await expect(getRow(page, 'クレジット')).toContainText('−¥2,480');
});
