import {screen, within} from '@testing-library/react-native';

import {enterText, openTab, pressButton, selectDate} from '@test/interactions';
import {renderApp} from '@test/renderApp';

beforeEach(async () => {
  await renderApp();
  await openTab('Fridge');
  await pressButton('Add');
  await enterText('Name', 'milk');
});

async function saveAsDueTomorrow() {
  await selectDate('Best before', '2027-01-20');
  await pressButton('Save');
}

it('pre-fills seven days for milk bought today', () => {
  expect(
    screen.getByRole('button', {name: 'Best before: Jan 26'}),
  ).toBeOnTheScreen();
});

it('shows milk that is due tomorrow in an orange row', async () => {
  await saveAsDueTomorrow();

  expect(screen.getByTestId('fridge-row-orange')).toHaveTextContent(/milk/);
});

it('counts milk that is due tomorrow in the tab badge', async () => {
  await saveAsDueTomorrow();

  const tab = screen.getByRole('tab', {name: 'Fridge, 1 to use first'});
  expect(within(tab).getByText('1')).toBeOnTheScreen();
});
