import {screen, within} from '@testing-library/react-native';

import {enterText, pressButton} from '@test/interactions';
import {addExpense} from '@test/ledgerInteractions';
import {renderApp} from '@test/renderApp';

const AMBER = '#F59E0B';

it('shows an amber bar at 85% for ¥8,500 of a ¥10,000 budget', async () => {
  await renderApp();
  await pressButton('Budgets');
  await pressButton('Food');
  await enterText('Monthly budget', '10000');
  await pressButton('Save');
  await pressButton('Back');

  await addExpense('8500', 'Food');
  await pressButton('Summary');

  const row = within(screen.getByRole('button', {name: /^Food, 85%/}));
  const bar = row.getByRole('progressbar', {value: {now: 85}});
  const fill = bar.findAllByType('View').at(-1);
  expect(row.getByText('85%')).toBeOnTheScreen();
  expect(fill).toHaveStyle({backgroundColor: AMBER});
});
