import {screen} from '@testing-library/react-native';

import {addExpense} from '@test/ledgerInteractions';
import {renderApp} from '@test/renderApp';

it('lists a new expense and adds it to the month total', async () => {
  await renderApp();

  await addExpense('1200', 'Food');

  expect(
    screen.getByRole('button', {name: 'Food, ¥1,200, Cash'}),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Spent this month: ¥1,200')).toBeOnTheScreen();
});
