import {fireEvent, screen} from '@testing-library/react-native';

import {
  enterText,
  flushUpdates,
  openTab,
  pressButton,
  pressByRole,
  selectOption,
} from '@test/interactions';
import {buildPreset} from '@test/ledgerFixtures';
import {
  deleteRow,
  listStoredEntries,
  pressKeys,
} from '@test/ledgerInteractions';
import {renderApp} from '@test/renderApp';

import {createPreset, listPresets} from '../../data/presetRepository';

function renderWithPreset(overrides) {
  return renderApp({
    seed: database => createPreset(database, buildPreset(overrides)),
  });
}

it('saves the values of the entry form as a preset', async () => {
  const {database} = await renderApp();
  await pressButton('Add');
  await pressKeys(['4', '00']);
  await pressByRole('radio', 'Transport');
  await pressByRole('radio', 'Business');

  await pressButton('Save as preset');
  await enterText('Name', 'Train');
  await pressButton('Save');

  expect(await listPresets(database)).toMatchObject([
    {name: 'Train', amount: 400, categoryId: 'transport', purpose: 'business'},
  ]);
});

describe('a long press on Add', () => {
  async function selectLunch() {
    fireEvent(screen.getByRole('button', {name: 'Add'}), 'longPress');
    await flushUpdates();
    await pressButton(/^Lunch/);
  }

  it('records a preset for today with one tap', async () => {
    const {database} = await renderWithPreset();

    await selectLunch();

    expect(await listStoredEntries(database)).toMatchObject([
      {date: '2027-01-19', amount: 800},
    ]);
  });

  it('titles the entry with the name of a preset that has no note', async () => {
    await renderWithPreset();

    await selectLunch();

    expect(
      screen.getByRole('button', {name: /^Lunch, ¥800/}),
    ).toBeOnTheScreen();
  });

  it('offers undo', async () => {
    const {database} = await renderWithPreset();
    await selectLunch();

    await pressButton('Undo');

    expect(await listStoredEntries(database)).toEqual([]);
  });

  it('opens the filled form for a preset without an amount', async () => {
    await renderWithPreset({amount: null});

    await selectLunch();

    expect(screen.getByRole('radio', {name: 'Eating out'})).toBeChecked();
  });
});

describe('the preset list', () => {
  async function renderPresetList() {
    const app = await renderWithPreset();
    await openTab('Settings');
    await pressButton('Presets');
    return app;
  }

  it('adds an income preset', async () => {
    const {database} = await renderPresetList();

    await pressButton('Add');
    await pressByRole('radio', 'Income');
    await enterText('Name', 'Allowance');
    await selectOption('Category', 'Other income');
    await pressButton('Save');

    expect((await listPresets(database))[1]).toMatchObject({
      name: 'Allowance',
      kind: 'income',
      purpose: null,
    });
  });

  it('removes the amount of a preset', async () => {
    await renderPresetList();

    await pressButton(/^Lunch/);
    await enterText('Amount', '');
    await pressButton('Save');

    expect(screen.getByText('Any amount')).toBeOnTheScreen();
  });

  it('asks before it discards a changed payment method', async () => {
    await renderPresetList();
    await pressButton(/^Lunch/);
    await selectOption('Payment method', 'Card');

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('deletes a preset from its form', async () => {
    await renderPresetList();

    await pressButton(/^Lunch/);
    await pressButton('Delete');

    expect(screen.getByText('No presets yet')).toBeOnTheScreen();
  });

  it('restores a deleted preset on undo', async () => {
    await renderPresetList();
    await deleteRow(/^Lunch/);

    await pressButton('Undo');

    expect(screen.getByText('Lunch')).toBeOnTheScreen();
  });
});
