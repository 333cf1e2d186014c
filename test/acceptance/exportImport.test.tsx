import {screen} from '@testing-library/react-native';

import {readStoredData} from '@test/fixtures/backupEnvironment';
import {
  chooseBackupFile,
  confirmDeleteAll,
  confirmRestore,
  openBackupScreen,
  renderFixtureApp,
} from '@test/fixtures/backupInteractions';
import {pressButton} from '@test/interactions';

it('restores every field of every entity after export and delete all', async () => {
  const app = await renderFixtureApp();
  const expectedData = await readStoredData(app);
  expect(Object.values(expectedData)).not.toContainEqual([]);

  await openBackupScreen();
  await pressButton('Share');
  await pressButton('Back');

  await confirmDeleteAll();
  expect(screen.getByText('No entries yet')).toBeOnTheScreen();

  await chooseBackupFile(app.services, app.services.sharing.sharedFiles[0]);
  await confirmRestore();

  expect(await readStoredData(app)).toEqual(expectedData);
});
