import {screen} from '@testing-library/react-native';

import {buildFridgeItem} from '@test/factories';
import {
  emitLifecycleStates,
  openTab,
  pressButton,
  selectOption,
  setSwitch,
} from '@test/interactions';
import {renderApp} from '@test/renderApp';

import {createFridgeItems} from '../../data/fridgeRepository';

function renderSettings(settings = {}) {
  return renderApp({
    settings: {lastTab: 'Settings', ...settings},
    seed: database =>
      createFridgeItems(database, [
        buildFridgeItem({name: 'Milk', bestBefore: '2027-01-26'}),
      ]),
  });
}

it('schedules nothing by default', async () => {
  const {services} = await renderSettings();

  expect(services.notifications.scheduled).toEqual([]);
});

it('schedules reminders when it is turned on', async () => {
  const {services} = await renderSettings();

  await setSwitch('Best-before reminder', true);

  expect(services.notifications.scheduled).toMatchObject([
    {body: 'Tomorrow: Milk'},
    {body: 'Today: Milk'},
  ]);
});

it('cancels the reminders when it is turned off', async () => {
  const {services} = await renderSettings({reminderTime: '16:00'});

  await setSwitch('Best-before reminder', false);

  expect(services.notifications.scheduled).toEqual([]);
});

it('reschedules at a newly chosen time', async () => {
  const {services} = await renderSettings({reminderTime: '16:00'});

  await selectOption('Reminder time', '7:30');

  expect(new Date(services.notifications.scheduled[0].timestamp)).toEqual(
    new Date('2027-01-25T07:30'),
  );
});

it('cancels the reminders of an item that is used up', async () => {
  const {services} = await renderSettings({reminderTime: '16:00'});
  await openTab('Fridge');

  await pressButton('Used up: Milk');

  expect(services.notifications.scheduled).toEqual([]);
});

it('names no food once the lock is on', async () => {
  const {services} = await renderSettings({reminderTime: '16:00'});

  await setSwitch('App lock', true);

  expect(services.notifications.scheduled[0].body).toBe(
    '1 item is due by tomorrow.',
  );
});

it('explains a denied permission', async () => {
  const {services} = await renderSettings();
  services.notifications.isPermissionGranted = false;

  await setSwitch('Best-before reminder', true);

  expect(screen.getByText(/^Notifications are off/)).toBeOnTheScreen();
});

it('explains a permission that was revoked in the background', async () => {
  const {services} = await renderSettings({reminderTime: '16:00'});

  services.notifications.isPermissionGranted = false;
  await emitLifecycleStates(services, 'background', 'active');

  expect(screen.getByText(/^Notifications are off/)).toBeOnTheScreen();
});
