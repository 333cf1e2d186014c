import {screen} from '@testing-library/react-native';

import {createEntry} from '@/features/ledger/data/entryRepository';
import {createBankAndWallet, getBalancesByName} from '@test/accountHelpers';
import {buildAccount, buildExpense} from '@test/factories';
import {
  enterText,
  pressButton,
  pressByRole,
  selectOption,
} from '@test/interactions';
import {renderApp} from '@test/renderApp';

import {createAccount} from '../../data/accountRepository';
import {createTransfer} from '../../data/transferRepository';

async function renderAccounts(seed = createBankAndWallet) {
  const app = await renderApp({seed, settings: {lastTab: 'Settings'}});
  await pressButton('Accounts');
  return app;
}

async function seedWithdrawal(database) {
  const {withdrawal} = await createBankAndWallet(database);
  await createTransfer(database, withdrawal);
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

describe('transfers', () => {
  it('saves in the swapped direction', async () => {
    const {database} = await renderAccounts();

    await pressButton('Transfer between accounts');
    await pressButton('Swap the accounts');
    await enterText('Amount', '4000');
    await pressButton('Save');

    expect(await getBalancesByName(database)).toEqual({
      Bank: 104_000,
      Wallet: 6_000,
    });
  });

  it('pays off a negative balance', async () => {
    const {database} = await renderAccounts(async seedDatabase => {
      await createBankAndWallet(seedDatabase);
      await createAccount(
        seedDatabase,
        buildAccount({name: 'Card', openingBalance: -62_400}),
      );
    });

    await pressButton('Transfer between accounts');
    await selectOption('To', 'Card');
    await pressButton('Pay off ¥62,400');
    await pressButton('Save');

    expect(await getBalancesByName(database)).toMatchObject({
      Bank: 37_600,
      Card: 0,
    });
  });

  it('edits a transfer from its movement', async () => {
    const {database} = await renderAccounts(seedWithdrawal);
    await openWallet();

    await pressButton(/^From Bank,/);
    await enterText('Amount', '20000');
    await pressButton('Save');

    expect(await getBalancesByName(database)).toEqual({
      Bank: 80_000,
      Wallet: 30_000,
    });
  });

  it('undoes a delete', async () => {
    await renderAccounts(seedWithdrawal);
    await openWallet();
    await pressButton(/^From Bank,/);
    await pressButton('Delete');

    await pressButton('Undo');

    expect(
      screen.getByRole('button', {
        name: 'From Bank, +¥30,000, Balance ¥40,000',
      }),
    ).toBeOnTheScreen();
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
