import {FlashList} from '@shopify/flash-list';
import {act, screen} from '@testing-library/react-native';

import {
  createAccount,
  getAccountBalance,
} from '@/features/accounts/data/accountRepository';
import {saveBudget} from '@/features/budgets/data/budgetRepository';
import {buildAccount, buildExpense} from '@test/factories';
import {
  emitLifecycleStates,
  flushUpdates,
  pressButton,
  selectDate,
} from '@test/interactions';
import {createTestReceipt} from '@test/ledgerFixtures';
import {addExpense, deleteRow} from '@test/ledgerInteractions';
import {renderApp} from '@test/renderApp';
import {setTimeZone} from '@test/setTimeZone';

import {createEntries, createEntry} from '../../data/entryRepository';

function renderEntries(entries, settings) {
  return renderApp({
    settings,
    seed: database => createEntries(database, entries),
  });
}

afterEach(() => setTimeZone('Asia/Tokyo'));

it('counts only budgeted categories against the budget', async () => {
  await renderApp({
    seed: async database => {
      await saveBudget(database, {
        categoryId: 'food',
        startMonth: '2027-01',
        amount: 30_000,
      });
      await createEntries(database, [
        buildExpense({amount: 17_000}),
        buildExpense({amount: 80_000, categoryId: 'housing'}),
      ]);
    },
  });

  expect(screen.getByText('¥13,000 of budget left')).toBeOnTheScreen();
  expect(screen.getByText('¥1,000 a day')).toBeOnTheScreen();
});

it('starts the month on monthStartDay', async () => {
  await renderEntries(
    [
      buildExpense({date: '2026-12-24', amount: 1}),
      buildExpense({date: '2026-12-25', amount: 20}),
    ],
    {monthStartDay: 25},
  );

  expect(screen.getByLabelText('Spent this month: ¥20')).toBeOnTheScreen();
});

it('loads the next page at the end of the list', async () => {
  await renderEntries(Array.from({length: 50}, () => buildExpense()));

  await act(() => screen.UNSAFE_getByType(FlashList.type).props.onEndReached());
  await flushUpdates();

  const {data} = screen.UNSAFE_getByType(FlashList.type).props;
  expect(data.filter(item => item.type === 'entry')).toHaveLength(50);
});

it.each([
  ['2026-11-03', 'November 2026'],
  ['2027-03-03', 'March 2027'],
])(
  'follows an entry that is saved on %s to its month',
  async (date, monthName) => {
    await renderEntries([buildExpense({note: 'Tea'})]);
    await pressButton(/^Tea/);

    await selectDate('Date', date);
    await pressButton('Save');

    expect(screen.getByText(monthName)).toBeOnTheScreen();
    expect(screen.getByText('Tea')).toBeOnTheScreen();
  },
);

it('returns to the current month to show an entry for today', async () => {
  await renderEntries([buildExpense({date: '2026-12-24'})]);
  await pressButton('Previous month');

  await addExpense('8', 'Food');

  expect(screen.getByLabelText('Spent this month: ¥8')).toBeOnTheScreen();
});

it('adds the first entry of an empty month on its first day', async () => {
  await renderApp();
  await pressButton('Previous month');

  await addExpense('8', 'Food');

  expect(
    screen.getByRole('heading', {name: 'Tue, Dec 1, 2026'}),
  ).toBeOnTheScreen();
});

it('keeps the date of an entry when the time zone changes', async () => {
  const {services} = await renderApp({
    seed: (_database, {clock}) =>
      clock.setNow(new Date('2027-02-01T07:30:00+09:00')),
  });
  await addExpense('8', 'Food');
  expect(
    screen.getByRole('heading', {name: 'Today · Mon, Feb 1'}),
  ).toBeOnTheScreen();

  setTimeZone('Pacific/Honolulu');
  await emitLifecycleStates(services, 'background', 'active');
  await pressButton('Next month');

  expect(screen.getByRole('heading', {name: 'Mon, Feb 1'})).toBeOnTheScreen();
});

describe('deleting an entry with a receipt and an account', () => {
  const IMAGE_PATH = '/data/receipts/receipt.jpg';
  let wallet;

  async function renderAndDelete() {
    const app = await renderApp({
      seed: async (database, {fileSystem}) => {
        await fileSystem.createDirectory('/data/receipts');
        await fileSystem.writeText(IMAGE_PATH, 'image');
        wallet = await createAccount(
          database,
          buildAccount({openingBalance: 10_000}),
        );
        const receiptId = await createTestReceipt(database);
        await createEntry(
          database,
          buildExpense({amount: 3_000, accountId: wallet.id, receiptId}),
        );
      },
    });
    await deleteRow(/^Maruya Market/);
    return app;
  }

  it('removes its row', async () => {
    await renderAndDelete();

    expect(screen.getByText('No entries yet')).toBeOnTheScreen();
  });

  it('restores the account move on undo', async () => {
    const {database} = await renderAndDelete();

    await pressButton('Undo');

    expect(await getAccountBalance(database, wallet.id)).toBe(7_000);
  });

  it('restores the receipt image on undo', async () => {
    const {services} = await renderAndDelete();

    await pressButton('Undo');
    await pressButton(/^Maruya Market/);

    expect(
      screen.getByRole('button', {name: 'View receipt photo'}),
    ).toBeOnTheScreen();
    expect(services.fileSystem.hasFile(IMAGE_PATH)).toBe(true);
  });
});
