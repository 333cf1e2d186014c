import {screen} from '@testing-library/react-native';

import {enterText, pressButton} from '@test/interactions';
import {renderApp} from '@test/renderApp';

import {createStaple} from '../../data/stapleRepository';

beforeEach(async () => {
  await renderApp({
    settings: {lastTab: 'Shopping'},
    seed: database => createStaple(database, {name: 'Rice', quantity: '5 kg'}),
  });
  await pressButton('Edit staples');
});

it('adds a staple', async () => {
  await pressButton('Add');

  await enterText('Name', 'Natto');
  await pressButton('Save');

  expect(screen.getByRole('button', {name: 'Natto'})).toBeOnTheScreen();
});

it('rejects the name of another staple', async () => {
  await pressButton('Add');

  await enterText('Name', 'rice');
  await pressButton('Save');

  expect(screen.getByText("That's already on the list.")).toBeOnTheScreen();
});

it('edits the usual quantity', async () => {
  await pressButton(/^Rice/);

  await enterText('Usual quantity', '10 kg');
  await pressButton('Save');

  expect(screen.getByText('10 kg')).toBeOnTheScreen();
});

it('deletes a staple', async () => {
  await pressButton(/^Rice/);

  await pressButton('Delete');

  expect(screen.getByText('No staples yet')).toBeOnTheScreen();
});
