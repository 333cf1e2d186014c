import {screen} from '@testing-library/react-native';

import {DEFAULT_SETTINGS} from '@/store/settings';
import {
  createEmptyEnvironment,
  listImageFiles,
  readStoredData,
} from '@test/fixtures/backupEnvironment';
import {
  confirmDeleteAll,
  openBackupScreen,
  readStoredSettings,
  renderFixtureApp,
  requestDeleteAll,
} from '@test/fixtures/backupInteractions';
import {pressButton} from '@test/interactions';

let firstLaunchData;
let app;

beforeAll(async () => {
  firstLaunchData = await readStoredData(await createEmptyEnvironment());
});

beforeEach(async () => {
  app = await renderFixtureApp({
    appearance: 'dark',
    lockEnabled: true,
    reminderTime: '08:00',
  });
});

it('leaves the records of a first launch', async () => {
  await confirmDeleteAll();

  expect(await readStoredData(app)).toEqual(firstLaunchData);
});

it('resets the settings', async () => {
  await confirmDeleteAll();

  expect(await readStoredSettings(app.services)).toEqual(DEFAULT_SETTINGS);
});

it('deletes the images', async () => {
  await confirmDeleteAll();

  expect(await listImageFiles(app)).toEqual([]);
});

it('deletes a cached export', async () => {
  await openBackupScreen();
  await pressButton('Share');
  await pressButton('Back');

  await confirmDeleteAll();

  expect(await app.fileSystem.listDirectory('/temporary')).toEqual([]);
});

it('cancels the reminders', async () => {
  app.services.notifications.scheduled = [
    {timestamp: 0, title: 'Milk', body: ''},
  ];

  await confirmDeleteAll();

  expect(app.services.notifications.scheduled).toEqual([]);
});

it('keeps the data when the confirmation is cancelled', async () => {
  const expectedData = await readStoredData(app);

  await requestDeleteAll();
  await pressButton('Cancel');

  expect(await readStoredData(app)).toEqual(expectedData);
});

it('keeps the data when the commit fails', async () => {
  const expectedData = await readStoredData(app);
  app.services.sqlEngine.failNextStatement(/^COMMIT/);

  await confirmDeleteAll();

  expect(screen.getByText(/^Couldn't delete/)).toBeOnTheScreen();
  expect(await readStoredData(app)).toEqual(expectedData);
});

it('reports files that could not be deleted', async () => {
  jest
    .spyOn(app.fileSystem, 'deletePath')
    .mockRejectedValue(new Error('Injected failure'));

  await confirmDeleteAll();

  expect(screen.getByText(/^Your records are deleted, but/)).toBeOnTheScreen();
});
