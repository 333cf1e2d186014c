import {screen} from '@testing-library/react-native';

import {createEntry} from '@/features/ledger/data/entryRepository';
import {listEntryValues} from '@test/accountHelpers';
import {buildExpense} from '@test/factories';
import {createFakeServices} from '@test/fakes/createFakeServices';
import {
  enterText,
  pressButton,
  pressByRole,
  selectOption,
  setSwitch,
} from '@test/interactions';
import {renderApp} from '@test/renderApp';

import {listCategories} from '../../data/categoryRepository';

async function renderCategories(services) {
  const app = await renderApp({
    services,
    seed: database => createEntry(database, buildExpense({categoryId: 'food'})),
    settings: {lastTab: 'Settings'},
  });
  await pressButton('Categories');
  return app;
}

it('adds a category with its icon, colour and food flag', async () => {
  const {database} = await renderCategories();

  await pressButton('Add a category');
  await enterText('Name', 'Sweets');
  await setSwitch('Counts as food', true);
  await pressByRole('radio', 'Pink');
  await pressByRole('radio', 'Cake');
  await pressButton('Save');

  expect(await listCategories(database)).toContainEqual(
    expect.objectContaining({
      name: 'Sweets',
      kind: 'expense',
      isFood: true,
      icon: 'cake',
      color: 'pink',
    }),
  );
});

it('reorders with the arrow buttons', async () => {
  const {database} = await renderCategories();

  await pressButton('Reorder');
  await pressButton('Move Eating out up');

  const categories = await listCategories(database);
  expect(categories.slice(0, 2)).toMatchObject([
    {id: 'eatingOut'},
    {id: 'food'},
  ]);
});

it('shows the saved order again when reordering fails', async () => {
  const {services} = await renderCategories();
  await pressButton('Reorder');
  services.sqlEngine.failNextStatement(/update "categories"/);

  await pressButton('Move Eating out up');

  expect(screen.getByRole('button', {name: 'Move Food up'})).toBeDisabled();
});

it('asks for a target before deleting a category in use', async () => {
  await renderCategories();
  await pressButton(/^Food/);
  await pressButton('Delete');

  await pressButton('Move and delete');

  expect(screen.getByText('Choose where to move them.')).toBeOnTheScreen();
});

it('moves the entries to the chosen category', async () => {
  const {database} = await renderCategories();
  await pressButton(/^Food/);
  await pressButton('Delete');

  await selectOption('Move to', 'Other');
  await pressButton('Move and delete');

  expect(await listEntryValues(database, 'categoryId')).toEqual(['other']);
});

describe('while the entries are being moved', () => {
  beforeEach(async () => {
    const services = createFakeServices();
    const connection = await services.sqlEngine.openConnection();
    services.sqlEngine.openConnection = async () => ({
      execute: (sql, parameters) =>
        sql.startsWith('update "entries"')
          ? new Promise(() => {})
          : connection.execute(sql, parameters),
    });
    await renderCategories(services);
    await pressButton(/^Food/);
    await pressButton('Delete');
    await selectOption('Move to', 'Other');
    await pressButton('Move and delete');
  });

  it('shows the button as busy', () => {
    expect(screen.getByRole('button', {name: 'Move and delete'})).toBeBusy();
  });

  it('disables closing the sheet', () => {
    expect(screen.getByRole('button', {name: 'Close'})).toBeDisabled();
  });
});
