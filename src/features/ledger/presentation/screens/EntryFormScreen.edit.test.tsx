import {act, screen} from '@testing-library/react-native';

import {buildExpense} from '@test/factories';
import {
  enterText,
  flushUpdates,
  pressButton,
  pressByRole,
} from '@test/interactions';
import {createTestReceipt} from '@test/ledgerFixtures';
import {listStoredEntries, pressKeys} from '@test/ledgerInteractions';
import {renderApp} from '@test/renderApp';

import {createEntries, createEntry} from '../../data/entryRepository';

describe('an existing entry', () => {
  async function renderEditForm() {
    const app = await renderApp({
      seed: async database => {
        const receiptId = await createTestReceipt(database);
        await createEntry(
          database,
          buildExpense({date: '2027-01-05', note: 'Tea', receiptId}),
        );
      },
    });
    await pressButton(/^Tea/);
    return app;
  }

  it('shows its changes in the list', async () => {
    await renderEditForm();

    await pressButton('Backspace');
    await enterText('Note', 'Coffee');
    await pressButton('Save');

    expect(
      screen.getByRole('button', {name: /^Coffee, ¥100,/}),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Tea')).toBeNull();
  });

  it('keeps its payment method when it becomes income', async () => {
    await renderEditForm();

    await pressByRole('radio', 'Income');

    expect(screen.getByLabelText('Payment method: Cash')).toBeOnTheScreen();
  });

  it('is duplicated to today without its receipt', async () => {
    const {database} = await renderEditForm();

    await pressButton('Duplicate to today');

    expect(await listStoredEntries(database)).toMatchObject([
      {date: '2027-01-05', note: 'Tea'},
      {date: '2027-01-19', note: 'Tea', receiptId: null},
    ]);
  });

  it('confirms that it was saved as a preset', async () => {
    await renderEditForm();

    await pressButton('Save as preset');
    await pressButton('Save');

    expect(screen.getByText('Saved the preset “Tea”')).toBeOnTheScreen();
  });

  it('is deleted from the form', async () => {
    await renderEditForm();

    await pressButton('Delete');

    expect(screen.getByText('No entries yet')).toBeOnTheScreen();
  });
});

it('edits the second entry when two rows are tapped during one transition', async () => {
  const {database} = await renderApp({
    seed: seedDatabase =>
      createEntries(seedDatabase, [
        buildExpense({note: 'Tea', amount: 300}),
        buildExpense({note: 'Bread', amount: 200}),
      ]),
  });
  const breadRow = screen.getByRole('button', {name: /^Bread/});
  await pressButton(/^Tea/);
  // `fireEvent` ignores a covered screen, which a phone still shows during the transition.
  act(() => breadRow.props.onClick({nativeEvent: {}}));
  await flushUpdates();

  await pressKeys(['0', 'Save']);

  expect(await listStoredEntries(database)).toMatchObject([
    {note: 'Tea', amount: 300},
    {note: 'Bread', amount: 2_000},
  ]);
});
