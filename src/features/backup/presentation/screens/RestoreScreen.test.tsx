import {screen} from '@testing-library/react-native';

import {createEntry} from '@/features/ledger/data/entryRepository';
import {buildExpense} from '@test/factories';
import {
  encodeBackupJson,
  encodeBackupZip,
  readFixtureBackup,
} from '@test/fixtures/backupFixture';
import {
  chooseBackupFile,
  confirmRestore,
  readStoredSettings,
} from '@test/fixtures/backupInteractions';
import {pressButton} from '@test/interactions';
import {renderApp} from '@test/renderApp';

async function renderPreview({bytes = encodeBackupZip(), settings} = {}) {
  const app = await renderApp({
    settings,
    seed: database => createEntry(database, buildExpense({note: 'Old'})),
  });
  await chooseBackupFile(app.services, {name: 'backup', bytes});
  return app;
}

describe('the preview', () => {
  it('shows the counts in the file beside the current ones', async () => {
    await renderPreview();

    expect(
      screen.getByLabelText('Entries: 1 now, 4 in the backup'),
    ).toBeOnTheScreen();
  });

  it('counts the images that a JSON file lacks', async () => {
    await renderPreview({bytes: encodeBackupJson()});

    expect(
      screen.getByText(/^1 receipt photo isn't in this file/),
    ).toBeOnTheScreen();
  });

  it('remains open while the user backs up first', async () => {
    await renderPreview();

    await pressButton('Back up first');
    await pressButton('Save file');
    await pressButton('Back');
    await confirmRestore();

    expect(screen.getByText('Backup restored')).toBeOnTheScreen();
  });

  it('offers no backup on a new installation', async () => {
    const {services} = await renderApp();

    await chooseBackupFile(services, {
      name: 'backup',
      bytes: encodeBackupZip(),
    });

    expect(screen.getByText('What will be replaced')).toBeOnTheScreen();
    expect(screen.queryByText('Back up first')).toBeNull();
  });

  it('deletes the extracted files when the user leaves', async () => {
    const {services} = await renderPreview();

    await pressButton('Back');

    expect(await services.fileSystem.listDirectory('/temporary')).toEqual([]);
  });
});

it('names the cause of a rejected file', async () => {
  const backup = readFixtureBackup();
  backup.entries[1].categoryId = 'unknown';

  await renderPreview({bytes: encodeBackupZip(backup)});

  expect(
    screen.getByText(
      "A record refers to something that isn't in this backup (entries[1].categoryId). Your data hasn't been changed.",
    ),
  ).toBeOnTheScreen();
});

it('keeps the records when the confirmation is cancelled', async () => {
  const {database} = await renderPreview();

  await pressButton('Restore this backup');
  await pressButton('Cancel');

  expect(await database.selectFrom('entries').select('note').execute()).toEqual(
    [{note: 'Old'}],
  );
});

it('keeps the settings when the commit fails', async () => {
  const {services} = await renderPreview();
  services.sqlEngine.failNextStatement(/^COMMIT/);

  await confirmRestore();

  expect(screen.getByText("Couldn't restore this file")).toBeOnTheScreen();
  expect(await readStoredSettings(services)).toMatchObject({monthStartDay: 1});
});

it('restores the settings except the lock', async () => {
  const {services} = await renderPreview({settings: {lockEnabled: true}});

  await confirmRestore();

  expect(await readStoredSettings(services)).toMatchObject({
    monthStartDay: 25,
    reminderTime: '08:00',
    lastBackupAt: '2027-01-05T03:00:00.000Z',
    lockEnabled: true,
  });
});

it('reports restored records when only the settings fail', async () => {
  const {services} = await renderPreview();
  jest
    .spyOn(services.keyValueStorage, 'setItem')
    .mockRejectedValueOnce(new Error('Injected failure'));

  await confirmRestore();

  expect(screen.getByText(/^Your records are restored, but/)).toBeOnTheScreen();
});

it('requests the permission for a restored reminder', async () => {
  const {services} = await renderPreview();

  await confirmRestore();

  expect(services.notifications.permissionRequestCount).toBe(1);
});

it('confirms the restore in the restored language', async () => {
  await renderPreview({
    bytes: encodeBackupZip({
      ...readFixtureBackup(),
      settings: {language: 'ja'},
    }),
  });

  await confirmRestore();

  expect(screen.getByText('バックアップから復元しました')).toBeOnTheScreen();
});

it('resets the ledger to the current month of the restored records', async () => {
  const {services} = await renderApp();
  await pressButton('Previous month');
  await pressButton('Previous month');
  await chooseBackupFile(services, {name: 'backup', bytes: encodeBackupZip()});

  await confirmRestore();

  expect(screen.getByText('スーパーこもれび')).toBeOnTheScreen();
});
