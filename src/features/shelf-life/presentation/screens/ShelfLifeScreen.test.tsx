import {screen} from '@testing-library/react-native';

import {enterText, openTab, pressButton} from '@test/interactions';
import {renderApp} from '@test/renderApp';

beforeEach(async () => {
  await renderApp({settings: {lastTab: 'Settings'}});
  await pressButton('Shelf life');
});

async function saveDays(days) {
  await enterText('Days it keeps', days);
  await pressButton('Save');
}

async function editMilk(days) {
  await enterText('Search', 'ぎゅうにゅう');
  await pressButton(/^Milk/);
  await saveDays(days);
}

async function addFood(name, days) {
  await enterText('Search', name);
  await pressButton('Add a food');
  await saveDays(days);
}

it('estimates a new fridge item from the edited days', async () => {
  await editMilk('10');
  await pressButton('Back');
  await openTab('Fridge');
  await pressButton('Add');

  await enterText('Name', 'milk');

  expect(
    screen.getByRole('button', {name: 'Best before: Jan 29'}),
  ).toBeOnTheScreen();
});

it('resets one edited food', async () => {
  await editMilk('10');
  await pressButton(/^Milk/);

  await pressButton('Reset');

  expect(screen.getByText('7 days')).toBeOnTheScreen();
});

it('resets the table after confirmation', async () => {
  await editMilk('10');

  await pressButton('Reset the table');
  await pressButton('Reset');

  expect(screen.getByText('7 days')).toBeOnTheScreen();
});

it('adds the food that a search did not find', async () => {
  await addFood('Vegemite', '300');

  expect(screen.getByRole('button', {name: /^Vegemite/})).toHaveTextContent(
    /300 days/,
  );
});

it('deletes a food that the user added', async () => {
  await addFood('Vegemite', '300');
  await pressButton(/^Vegemite/);

  await pressButton('Delete');

  expect(screen.getByText('Nothing here')).toBeOnTheScreen();
});
