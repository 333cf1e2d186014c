import {screen} from '@testing-library/react-native';

import {buildFixedRule, listEntryValues} from '@test/accountHelpers';
import {TODAY} from '@test/factories';
import {
  emitLifecycleStates,
  enterText,
  pressButton,
  pressByRole,
  selectOption,
  setSwitch,
} from '@test/interactions';
import {renderApp} from '@test/renderApp';

import {createFixedRule} from '../../data/fixedRuleRepository';

async function renderFixedCosts(seed) {
  const app = await renderApp({seed, settings: {lastTab: 'Settings'}});
  await pressButton('Fixed costs');
  return app;
}

async function openSavedRent() {
  const app = await renderFixedCosts(database =>
    createFixedRule(database, buildFixedRule(), TODAY),
  );
  await pressButton(/^Rent/);
  return app;
}

async function fillNewRent() {
  const app = await renderFixedCosts();
  await pressButton('Add a fixed cost');
  await enterText('Name', 'Rent');
  await enterText('Amount', '85000');
  await selectOption('Category', 'Housing');
  return app;
}

it('says what saving posts, and the next date', async () => {
  await fillNewRent();

  await selectOption('Day', 'Day 27');
  await pressButton(/^Start month: /);
  await pressButton('Previous year');
  await pressByRole('radio', 'November 2026');

  expect(
    screen.getByText('Saving adds 2 entries, Nov 27, 2026 – Dec 27, 2026'),
  ).toBeOnTheScreen();
  expect(screen.getByText('The next one is on Jan 27')).toBeOnTheScreen();
});

it('does not announce an entry that was posted while the form was open', async () => {
  const {services} = await openSavedRent();

  services.clock.setNow(new Date('2027-02-10T07:00:00'));
  await emitLifecycleStates(services, 'background', 'active');

  expect(
    await screen.findByText('Saving adds no entries now'),
  ).toBeOnTheScreen();
});

it('says what a saved rule posted', async () => {
  await fillNewRent();

  await pressButton('Save');

  expect(screen.getByText('Recorded Rent, ¥85,000')).toBeOnTheScreen();
});

it('saves a rule that was switched to income', async () => {
  const {database} = await fillNewRent();

  await pressByRole('radio', 'Income');
  await selectOption('Category', 'Other income');
  await pressButton('Save');

  expect(await listEntryValues(database, 'kind')).toEqual(['income']);
});

it('keeps the input for a retry after a failed save', async () => {
  const {database, services} = await fillNewRent();
  services.sqlEngine.failNextStatement(/insert into "entries"/);
  await pressButton('Save');

  await pressButton('Save');

  expect(await listEntryValues(database, 'amount')).toEqual([85_000]);
});

it('asks before discarding an edited rule', async () => {
  await fillNewRent();

  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('lists a paused rule separately', async () => {
  await openSavedRent();

  await setSwitch('Pause', true);
  await pressButton('Save');

  expect(screen.getByRole('heading', {name: 'Paused'})).toBeOnTheScreen();
});

it('deletes a rule after confirmation', async () => {
  await openSavedRent();
  await pressButton('Delete');

  await pressButton('Delete');

  expect(screen.getByText('No fixed costs yet')).toBeOnTheScreen();
});
