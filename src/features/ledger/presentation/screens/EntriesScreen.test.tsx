import {screen} from '@testing-library/react-native';

import {buildExpense} from '@test/factories';
import {
  advanceTime,
  enterText,
  pressButton,
  selectDate,
  selectOption,
} from '@test/interactions';
import {renderApp} from '@test/renderApp';

import {createEntries} from '../../data/entryRepository';

const ENTRIES = [
  buildExpense({note: 'Green tea', amount: 300}),
  buildExpense({note: 'Bread', amount: 200, date: '2027-01-05'}),
  buildExpense({note: 'Bus', amount: 210, categoryId: 'transport'}),
  buildExpense({note: 'Black tea', amount: 400, date: '2021-06-01'}),
];

beforeEach(() =>
  renderApp({seed: database => createEntries(database, ENTRIES)}),
);

async function filterByCategory(categoryName) {
  await pressButton('Filter');
  await selectOption('Category', categoryName);
  await pressButton(/^Show/);
}

it('shows the count and the sum of the filtered entries', async () => {
  await filterByCategory('Food');

  expect(screen.getByText('Spent · 2 entries')).toBeOnTheScreen();
  expect(screen.getByText('¥500')).toBeOnTheScreen();
});

it('removes one filter with its chip', async () => {
  await filterByCategory('Food');

  await pressButton('Remove filter: January 2027');

  expect(screen.getByText('Black tea')).toBeOnTheScreen();
  expect(screen.queryByText('Bus')).toBeNull();
});

it('counts the matches of a date range before it is applied', async () => {
  await pressButton('Filter');

  await selectDate('From', '2021-06-01');

  expect(
    screen.getByRole('button', {name: 'Show 4 entries'}),
  ).toBeOnTheScreen();
});

it('offers to clear filters that match nothing', async () => {
  await filterByCategory('Health');

  await pressButton('Clear filters');

  expect(screen.getByText('Spent · 4 entries')).toBeOnTheScreen();
});

it('searches all dates', async () => {
  await pressButton('Search');

  await enterText('Search', 'tea');
  await advanceTime(150);

  expect(screen.getByText('Black tea')).toBeOnTheScreen();
  expect(screen.queryByText('Bread')).toBeNull();
});

it('offers a new search after one that matches nothing', async () => {
  await pressButton('Search');
  await enterText('Search', 'coffee');
  await advanceTime(150);

  await pressButton('New search');
  await advanceTime(150);

  expect(screen.getByRole('searchbox')).not.toHaveDisplayValue('coffee');
  expect(screen.getByText('Spent · 4 entries')).toBeOnTheScreen();
});
