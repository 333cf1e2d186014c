import {fireEvent, screen} from '@testing-library/react-native';
import {Keyboard} from 'react-native';

import {createAccount} from '@/features/accounts/data/accountRepository';
import {buildAccount} from '@test/factories';
import {
  flushUpdates,
  pressButton,
  pressByRole,
  selectOption,
  setSwitch,
} from '@test/interactions';
import {buildPreset} from '@test/ledgerFixtures';
import {listStoredEntries, pressKeys} from '@test/ledgerInteractions';
import {renderApp} from '@test/renderApp';

import {createPreset} from '../../data/presetRepository';

async function seedCardAccount(database) {
  const account = await createAccount(database, buildAccount({name: 'Visa'}));
  await database
    .updateTable('paymentMethods')
    .set({defaultAccountId: account.id})
    .where('id', '=', 'card')
    .execute();
}

/** Opens the form and enters an ¥8 Food expense. */
async function renderFilledForm(options) {
  const app = await renderApp(options);
  await pressButton('Add');
  await pressKeys('8');
  await pressByRole('radio', 'Food');
  return app;
}

describe('a new entry', () => {
  it('saves the result of a calculation', async () => {
    const {database} = await renderFilledForm();

    await pressKeys(['00', 'Multiply', '3', 'Save']);

    expect(await listStoredEntries(database)).toMatchObject([{amount: 2_400}]);
  });

  it('re-renders neither the categories nor the presets on a key press', async () => {
    await renderApp({seed: database => createPreset(database, buildPreset())});
    await pressButton('Add');
    const categoryProps = screen.getByText('Food').props;
    const presetProps = screen.getByText('Lunch ¥800').props;

    await pressKeys('12');

    expect(screen.getByText('Food').props).toBe(categoryProps);
    expect(screen.getByText('Lunch ¥800').props).toBe(presetProps);
  });

  it('names the missing amount and category', async () => {
    await renderApp();
    await pressButton('Add');

    await pressButton('Save');

    expect(screen.getByText('Enter an amount.')).toBeOnTheScreen();
    expect(screen.getByText('Choose a category.')).toBeOnTheScreen();
  });

  it('clears the amount error on a key press', async () => {
    await renderApp();
    await pressButton('Add');
    await pressButton('Save');

    await pressKeys('8');

    expect(screen.queryByText('Enter an amount.')).toBeNull();
  });

  it('saves a refund', async () => {
    const {database} = await renderFilledForm();

    await setSwitch('Refund', true);
    await pressButton('Save');

    expect(await listStoredEntries(database)).toMatchObject([
      {kind: 'refund', categoryId: 'food'},
    ]);
  });

  it('saves business income without a purpose', async () => {
    const {database} = await renderFilledForm();

    await pressByRole('radio', 'Business income');
    await pressByRole('radio', 'Sales');
    await pressButton('Save');

    expect(await listStoredEntries(database)).toMatchObject([
      {kind: 'businessIncome', categoryId: 'sales', purpose: null},
    ]);
  });

  it('selects the default account of the chosen payment method', async () => {
    await renderFilledForm({seed: seedCardAccount});

    await selectOption('Payment method', 'Card');

    expect(screen.getByLabelText('Account: Visa')).toBeOnTheScreen();
  });

  it('preselects the last payment method', async () => {
    await renderFilledForm();
    await selectOption('Payment method', 'Card');
    await pressButton('Save');

    await pressButton('Add');

    expect(screen.getByLabelText('Payment method: Card')).toBeOnTheScreen();
  });

  it('preselects a bank transfer for income', async () => {
    await renderFilledForm({settings: {lastPaymentMethodId: 'card'}});

    await pressByRole('radio', 'Income');

    expect(
      screen.getByLabelText('Payment method: Bank transfer'),
    ).toBeOnTheScreen();
  });

  it('keeps a chosen payment method when it becomes income', async () => {
    await renderFilledForm();
    await selectOption('Payment method', 'E-money');

    await pressByRole('radio', 'Income');

    expect(screen.getByLabelText('Payment method: E-money')).toBeOnTheScreen();
  });

  it('does not preselect the payment method of income for an expense', async () => {
    await renderFilledForm({settings: {lastPaymentMethodId: 'card'}});
    await pressByRole('radio', 'Income');
    await pressByRole('radio', 'Salary');
    await pressButton('Save');

    await pressButton('Add');

    expect(screen.getByLabelText('Payment method: Card')).toBeOnTheScreen();
  });

  it('saves once on a double tap', async () => {
    const {database} = await renderFilledForm();
    const saveButton = screen.getByRole('button', {name: 'Save'});

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await flushUpdates();

    expect(await listStoredEntries(database)).toHaveLength(1);
  });

  it('creates no entry and keeps the input when the account move fails', async () => {
    const {database, services} = await renderFilledForm({
      seed: seedCardAccount,
    });
    await selectOption('Payment method', 'Card');
    services.sqlEngine.failNextStatement(/insert into "accountMoves"/);

    await pressButton('Save');

    expect(await listStoredEntries(database)).toEqual([]);
    expect(screen.getByText(/^Couldn't save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Amount: ¥8')).toBeOnTheScreen();
    expect(screen.getByRole('radio', {name: 'Food'})).toBeChecked();
  });

  it('asks before it discards typed digits', async () => {
    await renderApp();
    await pressButton('Add');
    await pressKeys('8');

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('hides the keypad while the note has focus', async () => {
    await renderFilledForm();

    fireEvent(screen.getByLabelText('Note'), 'focus');

    expect(screen.queryByRole('button', {name: '7'})).toBeNull();
  });

  it('dismisses the keyboard when Save finds no amount', async () => {
    await renderApp();
    await pressButton('Add');
    fireEvent(screen.getByLabelText('Note'), 'focus');
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    await pressButton('Save');

    expect(dismissKeyboard).toHaveBeenCalled();
  });
});
