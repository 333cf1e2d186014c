import {fireEvent, screen} from '@testing-library/react-native';

import {
  createBankAndWallet,
  getBalancesByName,
  seedWithdrawal,
} from '@test/accountHelpers';
import {buildAccount} from '@test/factories';
import {
  enterText,
  flushUpdates,
  pressButton,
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
  await pressButton(/^Wallet,/);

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
  await pressButton(/^Wallet,/);
  await pressButton(/^From Bank,/);
  await pressButton('Delete');

  await pressButton('Undo');

  expect(
    screen.getByRole('button', {
      name: 'From Bank, +¥30,000, Balance ¥40,000',
    }),
  ).toBeOnTheScreen();
});

it('shows the second transfer when two rows are tapped in quick succession', async () => {
  await renderAccounts(async database => {
    const withdrawal = await seedWithdrawal(database);
    await createTransfer(database, {
      ...withdrawal,
      amount: 500,
      memo: 'Top-up',
    });
  });
  await pressButton(/^Wallet,/);
  const secondRow = screen.getByRole('button', {name: /^Top-up,/});
  await pressButton(/^From Bank,/);

  fireEvent.press(secondRow);
  await flushUpdates();

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('500');
});
