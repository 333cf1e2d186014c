import {screen} from '@testing-library/react-native';

import {
  enterText,
  pressButton,
  pressByRole,
  selectOption,
} from '../interactions';
import {pressKeys} from '../ledgerInteractions';
import {renderApp} from '../renderApp';

async function addWalletAndExpense() {
  await renderApp();
  await pressButton('Accounts');
  await pressButton('Add an account');
  await enterText('Name', 'Wallet');
  await enterText('Opening balance', '10000');
  await pressButton('Save');
  await pressButton('Back');

  await pressButton('Add');
  await pressKeys('3000');
  await pressByRole('radio', 'Food');
  await selectOption('Account', 'Wallet');
  await pressButton('Save');
  await pressButton('Accounts');
}

it('lowers the balance by a linked expense', async () => {
  await addWalletAndExpense();

  expect(
    screen.getByRole('button', {name: /^Wallet, ¥7,000,/}),
  ).toBeOnTheScreen();
});

it('restores the balance when the entry is deleted', async () => {
  await addWalletAndExpense();

  await pressButton(/^Wallet,/);
  await pressButton(/^Food, −¥3,000,/);
  await pressButton('Delete');
  await pressButton('Back');

  expect(
    screen.getByRole('button', {name: /^Wallet, ¥10,000,/}),
  ).toBeOnTheScreen();
});
