import {screen} from '@testing-library/react-native';

import {enterText, openTab, pressButton, pressByRole} from '@test/interactions';
import {renderApp} from '@test/renderApp';

beforeEach(async () => {
  await renderApp();
  await openTab('Shopping');
  for (const name of ['eggs', 'bread']) {
    await enterText('Add an item', name);
    await pressButton('Add');
  }
  await pressByRole('checkbox', 'eggs');
  await pressButton('Move bought to fridge');
  await pressButton('Add 1 to the fridge');
});

it('puts the checked eggs in the fridge for 14 days', async () => {
  await openTab('Fridge');

  expect(screen.getByRole('button', {name: 'eggs, Feb 2'})).toBeOnTheScreen();
});

it('leaves only the unchecked bread on the list', () => {
  expect(screen.getByRole('checkbox')).toHaveAccessibleName('bread');
});
