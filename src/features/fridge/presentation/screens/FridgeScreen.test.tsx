import {screen} from '@testing-library/react-native';

import {buildFridgeItem} from '@test/factories';
import {
  emitLifecycleStates,
  enterText,
  pressButton,
  pressByRole,
} from '@test/interactions';
import {renderApp} from '@test/renderApp';

import {createFridgeItems} from '../../data/fridgeRepository';

const MILK = buildFridgeItem();
const EGGS = buildFridgeItem({
  name: 'Eggs',
  quantity: 10,
  price: 300,
  bestBefore: '2027-02-02',
});
const SHRIMP = buildFridgeItem({
  name: 'Shrimp',
  location: 'freezer',
  bestBefore: '2027-02-18',
});

function renderFridge(...items) {
  return renderApp({
    settings: {lastTab: 'Fridge'},
    seed: database => createFridgeItems(database, items),
  });
}

it('suggests scanning a receipt when it is empty', async () => {
  await renderFridge();

  expect(
    screen.getByRole('button', {name: 'Scan a receipt'}),
  ).toBeOnTheScreen();
});

it('removes an item with one tap', async () => {
  await renderFridge(MILK);

  await pressButton('Used up: Milk');

  expect(screen.queryByText('Milk')).toBeNull();
});

it('brings a discarded item back on undo', async () => {
  await renderFridge(MILK);
  await pressButton('Thrown away: Milk');

  await pressButton('Undo');

  expect(screen.getByText('Milk')).toBeOnTheScreen();
});

it('marks an item as expired when its date passes', async () => {
  const {services} = await renderFridge(MILK);

  services.clock.setNow(new Date('2027-01-27T08:00'));
  await emitLifecycleStates(services, 'background', 'active');

  expect(screen.getByTestId('fridge-row-red')).toHaveTextContent(/1 day past/);
});

it('keeps the remainder after a part is discarded', async () => {
  await renderFridge(EGGS);
  await pressButton(/^Eggs,/);

  await pressButton('More');
  await pressButton('Throw away');

  expect(
    screen.getByRole('button', {name: 'Eggs, ×8, Feb 2'}),
  ).toBeOnTheScreen();
});

it('rejects a part larger than the item', async () => {
  await renderFridge(EGGS);
  await pressButton(/^Eggs,/);

  await enterText('How much?', '11');
  await pressButton('Use');

  expect(screen.getByText("That's more than you have.")).toBeOnTheScreen();
});

it('leaves no history for a deleted item', async () => {
  await renderFridge(MILK);
  await pressButton(/^Milk,/);

  await pressButton(/^Delete/);
  await pressButton('History');

  expect(screen.getByText('Nothing here yet')).toBeOnTheScreen();
});

it('makes a thawed item due tomorrow', async () => {
  await renderFridge(SHRIMP);
  await pressButton(/^Shrimp,/);

  await pressButton(/^Thaw/);

  expect(
    screen.getByRole('button', {name: 'Shrimp, 1 day left'}),
  ).toBeOnTheScreen();
});

it('shows an edit in the list', async () => {
  await renderFridge(MILK);
  await pressButton(/^Milk,/);
  await pressButton('Edit');

  await enterText('Unit', 'L');
  await pressButton('Save');

  expect(
    screen.getByRole('button', {name: 'Milk, 1 L, Jan 26'}),
  ).toBeOnTheScreen();
});

it('says that an item is in the freezer', async () => {
  await renderFridge(SHRIMP);

  expect(
    screen.getByRole('button', {name: 'Shrimp, Freezer, Feb 18'}),
  ).toBeOnTheScreen();
});

it('filters by location', async () => {
  await renderFridge(MILK, SHRIMP);

  await pressByRole('radio', 'Freezer 1');

  expect(screen.getByTestId(/^fridge-row/)).toHaveTextContent(/Shrimp/);
});

it('finds an item by another name of its food', async () => {
  await renderFridge(MILK, EGGS);

  await pressButton('Search');
  await enterText('Search', '卵');

  expect(screen.getByTestId(/^fridge-row/)).toHaveTextContent(/Eggs/);
});

it('restores an item from the history', async () => {
  await renderFridge(MILK);
  await pressButton('Used up: Milk');
  await pressButton('History');

  await pressButton('Put Milk back');
  await pressButton('Back');

  expect(screen.getByRole('button', {name: 'Milk, Jan 26'})).toBeOnTheScreen();
});
