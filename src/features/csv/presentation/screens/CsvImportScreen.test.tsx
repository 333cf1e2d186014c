import {screen} from '@testing-library/react-native';

import {encodeLines, OKATTE_HEADER} from '@test/csvFixtures';
import {openTab, pressButton, pressByRole} from '@test/interactions';
import {renderApp} from '@test/renderApp';

const LEDGER_FILE = {
  name: 'ledger.csv',
  bytes: encodeLines(
    OKATTE_HEADER,
    '2025-04-08,Expense,1200,Food,Cash,,,Market',
    '2025-04-09,Expense,800,Pets,Cash,,,',
    '01/02/2024,Expense,500,Food,Cash,,,',
  ),
};

const EMPTY_FILE = {name: 'empty.csv', bytes: new Uint8Array()};

async function chooseFiles(...files) {
  const app = await renderApp();
  await openTab('Settings');
  await pressButton(/^Import CSV/);
  app.services.documentPicker.selectFiles(files);
  await pressButton('Choose files');
  return app;
}

function listEntries(database) {
  return database.selectFrom('entries').selectAll().orderBy('date').execute();
}

it('previews the date range and the spending', async () => {
  await chooseFiles(LEDGER_FILE);

  expect(
    await screen.findByText('Apr 8, 2025 – Apr 9, 2025'),
  ).toBeOnTheScreen();
  expect(screen.getByText('¥2,000')).toBeOnTheScreen();
});

it('explains a skipped row', async () => {
  await chooseFiles(LEDGER_FILE);

  await pressByRole('radio', 'Skipped 1');

  expect(screen.getByText('Row 4')).toBeOnTheScreen();
  expect(
    screen.getByText(/could be January 2 or February 1/),
  ).toBeOnTheScreen();
});

it('shows the imported month in the ledger', async () => {
  await chooseFiles(LEDGER_FILE);

  await pressButton('Import 2 entries');
  await pressButton('See them in the ledger');

  expect(await screen.findByText('Market')).toBeOnTheScreen();
});

it('imports into the category that the user chose', async () => {
  const {database} = await chooseFiles(LEDGER_FILE);

  await pressButton(/^Pets goes to Pets, New/);
  await pressByRole('radio', 'Leisure');
  await pressButton('Import 2 entries');

  expect(await listEntries(database)).toMatchObject([
    {categoryId: 'food'},
    {categoryId: 'leisure'},
  ]);
});

it('asks before discarding a changed mapping', async () => {
  await chooseFiles(LEDGER_FILE);
  await pressButton(/^Pets goes to/);
  await pressByRole('radio', 'Leisure');

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('undoes an import after a relaunch', async () => {
  const {database, relaunchApp} = await chooseFiles(LEDGER_FILE);
  await pressButton('Import 2 entries');
  await relaunchApp();
  await openTab('Settings');
  await pressButton(/^Import CSV/);

  await pressButton(/^Undo: .*2 entries/);
  await pressButton('Undo import');

  expect(await listEntries(database)).toEqual([]);
});

it('creates no category when writing the entries fails', async () => {
  const {database, services} = await chooseFiles(LEDGER_FILE);
  services.sqlEngine.failNextStatement(/insert into "entries"/);

  await pressButton('Import 2 entries');
  await screen.findByText(/^Couldn't save/);

  expect(
    await database
      .selectFrom('categories')
      .selectAll()
      .where('name', '=', 'Pets')
      .execute(),
  ).toEqual([]);
});

it('offers the readable files beside a rejected one', async () => {
  await chooseFiles(EMPTY_FILE, LEDGER_FILE);

  expect(
    await screen.findByText(/^empty.csv: The file is empty/),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('button', {name: 'Import 2 entries'}),
  ).toBeOnTheScreen();
});

it('refuses files that exceed 50 MB together', async () => {
  const bytes = new Uint8Array(25_000_001);

  await chooseFiles({name: '1.csv', bytes}, {name: '2.csv', bytes});

  expect(await screen.findByText(/up to 50 MB at a time/)).toBeOnTheScreen();
});

it('stays on the introduction when the picker is cancelled', async () => {
  await chooseFiles();

  expect(screen.getByText('Bring your history along')).toBeOnTheScreen();
});
