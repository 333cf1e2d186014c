import {screen} from '@testing-library/react-native';

import {openBackupScreen} from '@test/fixtures/backupInteractions';
import {pressButton} from '@test/interactions';
import {renderApp} from '@test/renderApp';

describe('export', () => {
  let services;

  beforeEach(async () => {
    ({services} = await renderApp());
    await openBackupScreen();
  });

  it('saves an archive named after the local date', async () => {
    services.clock.setNow(new Date(2027, 0, 20, 1));

    await pressButton('Save file');

    expect(services.documentPicker.savedFiles).toMatchObject([
      {name: 'okatte-backup-2027-01-20.zip'},
    ]);
  });

  it('shows the date of the last backup in Settings', async () => {
    await pressButton('Share');
    await pressButton('Back');

    expect(screen.getByText('Last backup: Today')).toBeOnTheScreen();
  });

  it.each(['Save file', 'Share'])(
    'records no backup when %s is cancelled',
    async buttonName => {
      services.documentPicker.saveResult = 'cancelled';
      services.sharing.result = 'cancelled';

      await pressButton(buttonName);

      expect(screen.getByText('None yet')).toBeOnTheScreen();
    },
  );

  it.each([
    ["Yes, it's sent", 'Today'],
    ['Not yet', 'None yet'],
  ])(
    'follows the answer "%s" when the share result is unknown',
    async (answer, expected) => {
      services.sharing.result = 'unknown';

      await pressButton('Share');
      await pressButton(answer);

      expect(screen.getByText(expected)).toBeOnTheScreen();
    },
  );

  it('shows the progress while the archive is written', async () => {
    jest
      .spyOn(services.archiver, 'createArchive')
      .mockReturnValue(new Promise(() => {}));

    await pressButton('Save file');

    expect(
      screen.getByRole('progressbar', {name: 'Making your backup'}),
    ).toHaveAccessibilityValue({now: 50});
  });

  it('cannot be left while the system copies the archive', async () => {
    services.documentPicker.saveResult = new Promise(() => {});

    await pressButton('Save file');

    expect(screen.queryByRole('button', {name: 'Back'})).toBeNull();
  });

  it('names the missing free space', async () => {
    services.fileSystem.freeByteCount = 0;

    await pressButton('Save file');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'This phone needs about 1 MB more free space. Free some up, then try again.',
    );
  });
});

describe('the reminder', () => {
  const settings = {firstChangeSinceBackupAt: '2026-12-01T03:00:00.000Z'};

  it('disappears after the export that it links to', async () => {
    await renderApp({settings});

    await pressButton(/^Time for a backup/);
    await pressButton('Save file');
    await pressButton('Back');

    expect(screen.queryByText('Time for a backup')).toBeNull();
  });

  it('stays dismissed after a relaunch', async () => {
    const {relaunchApp} = await renderApp({settings});

    await pressButton('Remind me in 30 days');
    await relaunchApp();

    expect(screen.queryByText('Time for a backup')).toBeNull();
  });
});
