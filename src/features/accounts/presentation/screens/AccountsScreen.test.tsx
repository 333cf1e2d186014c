import {screen} from '@testing-library/react-native';

import {createEntry} from '@/features/ledger/data/entryRepository';
import {
  createBankAndWallet,
  getBalancesByName,
  seedWithdrawal,
} from '@test/accountHelpers';
import {buildAccount, buildExpense} from '@test/factories';
import {
  enterText,
  pressButton,
  pressByRole,
  selectOption,
} from '@test/interactions';
import {renderApp} from '@test/renderApp';

import {createAccount} from '../../data/accountRepository';

async function renderAccounts(seed = createBankAndWallet) {
  const app = await renderApp({seed, settings: {lastTab: 'Settings'}});
  await pressButton('Accounts');
  return app;
}

async function seedFutureExpense(database) {
  const {id} = await createAccount(
    database,
    buildAccount({openingBalance: 10_000}),
  );
  await createEntry(
    database,
    buildExpense({accountId: id, amount: 3_000, date: '2027-01-25'}),
  );
}

function openWallet() {
  return pressButton(/^Wallet,/);
}

async function adjustWallet(countedBalance) {
  await openWallet();
  await pressButton('Adjust balance');
  await enterText('Actual balance today', countedBalance);
  await pressButton('Save');
}

async function requestWalletDeletion() {
  await openWallet();
  await pressButton('Edit account');
  await pressButton('Delete');
}

it('takes a negative opening balance without a minus key', async () => {
  const {database} = await renderAccounts();

  await pressButton('Add an account');
  await enterText('Name', 'Card');
  await pressByRole('radio', 'Minus');
  await enterText('Opening balance', '62400');
  await pressButton('Save');

  expect(await getBalancesByName(database)).toMatchObject({Card: -62_400});
});

it('gives a new account the icon of its first payment method', async () => {
  await renderAccounts();
  await pressButton('Add an account');

  await pressByRole('checkbox', 'Card');

  expect(screen.getByRole('radio', {name: 'Credit card'})).toBeChecked();
});

it('keeps a chosen icon when a payment method is linked', async () => {
  await renderAccounts();
  await pressButton('Add an account');
  await pressByRole('radio', 'Train');

  await pressByRole('checkbox', 'Card');

  expect(screen.getByRole('radio', {name: 'Train'})).toBeChecked();
});

it('marks a refund in the movements', async () => {
  await renderAccounts(async database => {
    const {wallet} = await createBankAndWallet(database);
    await createEntry(
      database,
      buildExpense({kind: 'refund', accountId: wallet.id, amount: 500}),
    );
  });

  await openWallet();

  expect(
    screen.getByRole('button', {name: 'Food, Refund, +¥500, Balance ¥10,500'}),
  ).toBeOnTheScreen();
});

describe('a typed minus sign', () => {
  async function typeNegativeBalance() {
    const app = await renderAccounts();
    await openWallet();
    await pressButton('Edit account');
    await enterText('Opening balance', '-500');
    return app;
  }

  it('selects Minus', async () => {
    await typeNegativeBalance();

    expect(screen.getByRole('radio', {name: 'Minus'})).toBeChecked();
  });

  it('is dropped when Plus is selected', async () => {
    const {database} = await typeNegativeBalance();

    await pressByRole('radio', 'Plus');
    await pressButton('Save');

    expect(await getBalancesByName(database)).toMatchObject({Wallet: 500});
  });
});

it("shows today's balance beside one with future-dated moves", async () => {
  await renderAccounts(seedFutureExpense);

  expect(
    screen.getByRole('button', {name: 'Wallet, ¥7,000, ¥10,000 as of today'}),
  ).toBeOnTheScreen();
});

describe('adjustments', () => {
  it('lists the difference with the running balance', async () => {
    await renderAccounts();

    await adjustWallet('9500');

    expect(
      screen.getByRole('button', {
        name: 'Balance adjustment, −¥500, Balance ¥9,500',
      }),
    ).toBeOnTheScreen();
  });

  it('says when the balance already matches', async () => {
    await renderAccounts();

    await adjustWallet('10000');

    expect(screen.getByText('The balance already matches')).toBeOnTheScreen();
  });

  it('keeps the sign when the difference is edited', async () => {
    const {database} = await renderAccounts();
    await adjustWallet('9500');

    await pressButton(/^Balance adjustment,/);
    await enterText('Difference', '800');
    await pressButton('Save');

    expect(await getBalancesByName(database)).toMatchObject({Wallet: 9_200});
  });
});

describe('deleting an account', () => {
  it('returns to the list with the merged balance', async () => {
    await renderAccounts(seedWithdrawal);
    await requestWalletDeletion();

    await selectOption('Move to', 'Bank');
    await pressButton('Move and delete');

    expect(
      screen.getByRole('button', {name: /^Bank, ¥110,000,/}),
    ).toBeOnTheScreen();
  });

  it('is blocked while the only account has entries', async () => {
    await renderAccounts(seedFutureExpense);

    await requestWalletDeletion();

    expect(screen.getByText(/^This account is still in use/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: /delete/i})).toBeNull();
  });
});
