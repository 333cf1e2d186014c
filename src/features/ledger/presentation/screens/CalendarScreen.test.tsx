import {screen} from '@testing-library/react-native';

import {buildExpense, buildIncome} from '@test/factories';
import {pressButton, pressByRole} from '@test/interactions';
import {pressKeys} from '@test/ledgerInteractions';
import {renderApp} from '@test/renderApp';

import {createEntries} from '../../data/entryRepository';

const ENTRIES = [
  buildExpense({date: '2027-01-05', amount: 800, note: 'Tea'}),
  buildIncome({date: '2027-01-05', amount: 9_000}),
  buildExpense({note: 'Bread'}),
];

async function renderCalendar() {
  await renderApp({seed: database => createEntries(database, ENTRIES)});
  await pressButton('Calendar');
}

it('shows the totals of a day', async () => {
  await renderCalendar();

  expect(
    screen.getByRole('radio', {name: 'Tue, Jan 5, Spent ¥800, Income ¥9,000'}),
  ).toBeOnTheScreen();
});

it('lists only the entries of the selected day', async () => {
  await renderCalendar();

  await pressByRole('radio', /^Tue, Jan 5/);

  expect(screen.getByText('Tea')).toBeOnTheScreen();
  expect(screen.queryByText('Bread')).toBeNull();
});

it('adds an entry on the selected day', async () => {
  await renderCalendar();
  await pressByRole('radio', 'Thu, Jan 7');

  await pressButton('Add on Jan 7');
  await pressKeys('8');
  await pressByRole('radio', 'Food');
  await pressButton('Save');

  expect(
    screen.getByRole('radio', {name: 'Thu, Jan 7, Spent ¥8'}),
  ).toBeChecked();
});
