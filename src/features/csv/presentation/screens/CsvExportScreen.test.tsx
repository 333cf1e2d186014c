import {fireEvent, screen} from '@testing-library/react-native';

import {createEntries} from '@/features/ledger/data/entryRepository';
import {buildExpense} from '@test/factories';
import {
  advanceTime,
  openTab,
  pressButton,
  pressByRole,
} from '@test/interactions';
import {renderApp} from '@test/renderApp';

import {parseLedgerCsv} from '../../domain/parseLedgerCsv';

function seedEntries(database) {
  return createEntries(database, [
    buildExpense({date: '2027-01-10', note: 'Milk'}),
    buildExpense({date: '2026-06-01', note: 'Rice'}),
  ]);
}

async function openExport(seed) {
  const app = await renderApp({seed});
  await openTab('Settings');
  await pressButton('Export CSV');
  return app;
}

function listNotes([file]) {
  return parseLedgerCsv(file.bytes).entries.map(entry => entry.note);
}

it('shares all entries, oldest first', async () => {
  const {services} = await openExport(seedEntries);

  await pressButton('Share');

  expect(listNotes(services.sharing.sharedFiles)).toEqual(['Rice', 'Milk']);
});

it('saves the chosen period to a file', async () => {
  const {services} = await openExport(seedEntries);

  await pressByRole('radio', 'Last year');
  await pressButton('Save file');

  expect(listNotes(services.documentPicker.savedFiles)).toEqual(['Rice']);
});

it("exports the ledger's current search", async () => {
  const {services} = await renderApp({seed: seedEntries});
  await pressButton('Search');
  fireEvent.changeText(screen.getByRole('searchbox'), 'rice');
  await advanceTime(500);

  await pressButton('Export these entries as CSV');
  await pressButton('Share');

  expect(listNotes(services.sharing.sharedFiles)).toEqual(['Rice']);
});

it('offers to add an entry when there is none', async () => {
  await openExport();

  expect(screen.getByRole('button', {name: 'Add an entry'})).toBeOnTheScreen();
});

it('exports after the system has cleared the cache', async () => {
  const {services} = await openExport(seedEntries);
  await services.fileSystem.deletePath('/temporary');

  await pressButton('Share');

  expect(services.sharing.sharedFiles).toHaveLength(1);
});

it('reports a failed write', async () => {
  const {services} = await openExport(seedEntries);
  jest
    .spyOn(services.fileSystem, 'writeText')
    .mockRejectedValue(new Error('ENOSPC'));

  await pressButton('Share');

  expect(await screen.findByText(/^Couldn't export/)).toBeOnTheScreen();
});
