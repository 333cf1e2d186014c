import {fireEvent, screen} from '@testing-library/react-native';

import {createAccount} from '@/features/accounts/data/accountRepository';
import {buildAccount} from '@test/factories';
import {
  enterText,
  flushUpdates,
  pressButton,
  pressByRole,
  selectOption,
  setSwitch,
} from '@test/interactions';
import {GROCERY_RECEIPT, selectRows} from '@test/receiptFixtures';
import {
  pickReceipt,
  renderReceiptTab,
  renderReview,
} from '@test/receiptInteractions';

const SAVE_LABEL = 'Save and add 3 to the fridge';

function seedShoppingList(database) {
  const items = ['Milk', 'Bread'].map(name => ({
    id: name,
    name,
    quantity: '',
    checked: 0,
    createdAt: '2027-01-17T00:00:00.000Z',
  }));
  return database.insertInto('shoppingItems').values(items).execute();
}

it('creates one expense for the total', async () => {
  const {database} = await renderReview(GROCERY_RECEIPT);

  await pressButton(SAVE_LABEL);

  expect(
    await selectRows(database, 'entries', ['date', 'amount', 'note']),
  ).toEqual([{date: '2027-01-18', amount: 1_062, note: 'スーパーこもれび'}]);
});

it('creates a fridge item for each food line', async () => {
  const {database} = await renderReview(GROCERY_RECEIPT);

  await pressButton(SAVE_LABEL);

  expect(
    await selectRows(database, 'fridgeItems', ['name', 'price', 'bestBefore']),
  ).toEqual([
    {name: '牛乳', price: 238, bestBefore: '2027-01-25'},
    {name: 'たまご', price: 268, bestBefore: '2027-02-01'},
    {name: 'にんじん', price: 158, bestBefore: '2027-02-08'},
  ]);
});

it('saves the chosen category, payment method, account and purpose', async () => {
  const {database} = await renderReview(GROCERY_RECEIPT, {
    seed: seedDatabase => createAccount(seedDatabase, buildAccount()),
  });

  await selectOption('Category', 'Social');
  await selectOption('Payment method', 'Card');
  await selectOption('Account', 'Wallet');
  await pressByRole('radio', 'Business');
  await pressButton(SAVE_LABEL);

  expect(
    await selectRows(database, 'entries', [
      'categoryId',
      'paymentMethodId',
      'purpose',
    ]),
  ).toEqual([
    {categoryId: 'social', paymentMethodId: 'card', purpose: 'business'},
  ]);
  expect(await selectRows(database, 'accountMoves', ['amount'])).toEqual([
    {amount: -1_062},
  ]);
});

it('records the non-food lines under a second category', async () => {
  const {database} = await renderReview(GROCERY_RECEIPT);

  await setSwitch('Record non-food separately', true);
  await pressButton(SAVE_LABEL);

  expect(
    await selectRows(database, 'entries', ['categoryId', 'amount']),
  ).toEqual([
    {categoryId: 'food', amount: 664},
    {categoryId: 'household', amount: 398},
  ]);
});

it.each([
  [true, [{name: 'Bread'}]],
  [false, [{name: 'Milk'}, {name: 'Bread'}]],
])(
  'with the clear switch %s, leaves %j on the shopping list',
  async (shouldClear, expected) => {
    const {database} = await renderReview(GROCERY_RECEIPT, {
      seed: seedShoppingList,
    });

    await setSwitch('Clear from shopping list', shouldClear);
    await pressButton(SAVE_LABEL);

    expect(await selectRows(database, 'shoppingItems', ['name'])).toEqual(
      expected,
    );
  },
);

it('skips the fridge for an old receipt with one tap', async () => {
  const {database} = await renderReview(
    GROCERY_RECEIPT.replace('1月18日', '1月4日'),
  );

  await pressButton('Skip the fridge');
  await pressButton('Save');

  expect(screen.getByText('Saved ¥1,062 for Jan 4')).toBeOnTheScreen();
  expect(await selectRows(database, 'fridgeItems', ['id'])).toEqual([]);
});

it.each([
  ['Save anyway', 2],
  ['Cancel', 1],
])(
  'asks about a duplicate, and after %s has %i entries',
  async (answer, expected) => {
    const {services, database} = await renderReview(GROCERY_RECEIPT);
    await pressButton(SAVE_LABEL);
    await pickReceipt(services, GROCERY_RECEIPT);

    await pressButton(SAVE_LABEL);
    await pressButton(answer);

    expect(await selectRows(database, 'entries', ['id'])).toHaveLength(
      expected,
    );
  },
);

it('saves once on a double tap', async () => {
  const {database} = await renderReview(GROCERY_RECEIPT);
  const button = screen.getByRole('button', {name: SAVE_LABEL});

  fireEvent.press(button);
  fireEvent.press(button);
  await flushUpdates();

  expect(await selectRows(database, 'entries', ['id'])).toHaveLength(1);
});

it('rolls the expense back when the fridge items cannot be written', async () => {
  const {services, database} = await renderReview(GROCERY_RECEIPT);
  services.sqlEngine.failNextStatement(/insert into "fridgeItems"/);

  await pressButton(SAVE_LABEL);

  expect(screen.getByText(/^Couldn't save/)).toBeOnTheScreen();
  expect(await selectRows(database, 'entries', ['id'])).toEqual([]);
});

it('requires a total in a manual entry', async () => {
  await renderReceiptTab();
  await pressButton('Enter manually');
  await enterText('Store', 'Greengrocer');

  await pressButton('Save');

  expect(screen.getByText('Enter an amount.')).toBeOnTheScreen();
});

it('asks for a category when no food category exists', async () => {
  await renderReview(GROCERY_RECEIPT, {
    seed: database =>
      database.deleteFrom('categories').where('id', '=', 'food').execute(),
  });

  await pressButton(SAVE_LABEL);

  expect(screen.getByText('Choose a category.')).toBeOnTheScreen();
});
