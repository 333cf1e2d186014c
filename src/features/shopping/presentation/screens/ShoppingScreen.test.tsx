import {fireEvent, screen} from '@testing-library/react-native';

import {
  createFridgeItems,
  listInStockItems,
} from '@/features/fridge/data/fridgeRepository';
import {buildFridgeItem} from '@test/factories';
import {
  enterText,
  flushUpdates,
  openTab,
  pressButton,
  pressByRole,
  selectDate,
  setSwitch,
} from '@test/interactions';
import {renderApp} from '@test/renderApp';

import {createStaple} from '../../data/stapleRepository';

function renderShopping(seed) {
  return renderApp({settings: {lastTab: 'Shopping'}, seed});
}

function seedCarrots(database) {
  return createFridgeItems(database, [
    buildFridgeItem({name: 'にんじん', quantity: 3}),
  ]);
}

async function addItem(text) {
  await enterText('Add an item', text);
  await pressButton('Add');
}

it('keeps the typed quantity when a suggestion is chosen', async () => {
  await renderShopping();

  await enterText('Add an item', 'ぎゅうにゅ 2本');
  await pressButton('Add 牛乳');

  expect(screen.getByRole('button', {name: '牛乳, 2本'})).toBeOnTheScreen();
});

it('keeps text that is typed while the previous item is saved', async () => {
  await renderShopping();
  await enterText('Add an item', 'Milk');

  fireEvent(screen.getByLabelText('Add an item'), 'submitEditing');
  fireEvent.changeText(screen.getByLabelText('Add an item'), 'Bread');
  await flushUpdates();
  await pressButton('Add');

  expect(screen.getByRole('checkbox', {name: 'Bread'})).toBeOnTheScreen();
});

it('keeps the typed text when saving it fails', async () => {
  const {services} = await renderShopping();
  services.sqlEngine.failNextStatement(/insert into "shoppingItems"/);

  await addItem('Milk 2');

  expect(screen.getByLabelText('Add an item')).toHaveDisplayValue('Milk 2');
});

it('rejects a name over 60 characters', async () => {
  await renderShopping();

  await addItem('a'.repeat(61));

  expect(screen.getByText('Use 60 characters or fewer.')).toBeOnTheScreen();
});

it('keeps one row for a staple that is tapped twice', async () => {
  await renderShopping(database =>
    createStaple(database, {name: 'Rice', quantity: '5 kg'}),
  );

  await pressButton('Add Rice');
  await pressButton('Add Rice');

  expect(screen.getAllByRole('checkbox', {name: 'Rice'})).toHaveLength(1);
});

it('marks a staple on a long press', async () => {
  await renderShopping();
  await addItem('Milk 2');

  fireEvent(screen.getByRole('button', {name: 'Milk, 2'}), 'longPress');
  await flushUpdates();

  expect(screen.getByRole('button', {name: 'Add Milk'})).toBeOnTheScreen();
});

it('marks a staple in the edit sheet', async () => {
  await renderShopping();
  await addItem('Milk 2');
  await pressButton('Milk, 2');

  await setSwitch('Staple', true);
  await pressButton('Save');

  expect(screen.getByRole('button', {name: 'Add Milk'})).toBeOnTheScreen();
});

it('brings a deleted row back on undo', async () => {
  await renderShopping();
  await addItem('Milk 2');
  await pressButton('Milk, 2');
  await pressButton('Delete');

  await pressButton('Undo');

  expect(screen.getByRole('button', {name: 'Milk, 2'})).toBeOnTheScreen();
});

it('says when a food is already in the fridge', async () => {
  await renderShopping(seedCarrots);

  await addItem('人参');

  expect(screen.getByText('3 in the fridge')).toBeOnTheScreen();
});

it('offers a food that was just used up', async () => {
  await renderShopping(seedCarrots);
  await openTab('Fridge');

  await pressButton('Used up: にんじん');
  await openTab('Shopping');

  expect(screen.getByRole('button', {name: 'Add にんじん'})).toBeOnTheScreen();
});

it('shares the items that are still to buy', async () => {
  const {services} = await renderShopping();
  await addItem('Milk 2');
  await addItem('Bread');
  await pressByRole('checkbox', 'Bread');

  await pressButton('Share the list');

  expect(services.sharing.sharedTexts).toEqual(['Shopping list\n- Milk 2']);
});

describe('the move sheet', () => {
  async function openSheetWithMilk() {
    const app = await renderShopping();
    await addItem('Milk 2 L');
    await pressByRole('checkbox', 'Milk');
    await pressButton('Move bought to fridge');
    return app;
  }

  it('stores the edited date and price', async () => {
    const {database} = await openSheetWithMilk();

    await selectDate('Best before for Milk', '2027-01-30');
    await enterText('Price of Milk', '476');
    await pressButton('Add 1 to the fridge');

    expect(await listInStockItems(database)).toMatchObject([
      {quantity: 2, unit: 'L', price: 476, bestBefore: '2027-01-30'},
    ]);
  });

  it('removes an item whose fridge toggle is off from the list', async () => {
    await openSheetWithMilk();

    await pressByRole('checkbox', 'Put Milk in the fridge');
    await pressButton('Remove from the list');

    expect(screen.getByText('Nothing to buy')).toBeOnTheScreen();
  });

  it('does not stock an item whose fridge toggle is off', async () => {
    const {database} = await openSheetWithMilk();

    await pressByRole('checkbox', 'Put Milk in the fridge');
    await pressButton('Remove from the list');

    expect(await listInStockItems(database)).toEqual([]);
  });

  it('stocks nothing when removing the rows fails', async () => {
    const {database, services} = await openSheetWithMilk();
    services.sqlEngine.failNextStatement(/delete from "shoppingItems"/);

    await pressButton('Add 1 to the fridge');

    expect(await listInStockItems(database)).toEqual([]);
  });
});
