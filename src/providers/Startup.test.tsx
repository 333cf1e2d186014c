import {screen} from '@testing-library/react-native';
import {sql} from 'kysely';

import {pressButton} from '@test/interactions';
import {renderApp} from '@test/renderApp';

function renderWithFailedOpen() {
  return renderApp({
    seed: (_database, {sqlEngine}) =>
      sqlEngine.failNextStatement(/user_version/),
  });
}

it('shows the cause when the database fails to open', async () => {
  await renderWithFailedOpen();

  expect(screen.getByText("Couldn't open your data")).toBeOnTheScreen();
  expect(screen.getByText(/Injected failure/)).toBeOnTheScreen();
});

it('hides the launch screen when the startup fails', async () => {
  const {services} = await renderWithFailedOpen();

  expect(services.device.isLaunchScreenVisible).toBe(false);
});

it('opens the app when a retry succeeds', async () => {
  await renderWithFailedOpen();

  await pressButton('Try again');

  expect(screen.getByRole('tab', {name: 'Ledger'})).toBeOnTheScreen();
});

it('asks for an update when the database is from a newer version', async () => {
  await renderApp({
    seed: database => sql`PRAGMA user_version = 99`.execute(database),
  });

  expect(
    screen.getByText(/saved by a newer version of Okatte/),
  ).toBeOnTheScreen();
});

it('shows a retry and no content when the lock flag cannot be read', async () => {
  await renderApp({
    seed: (_database, {keyValueStorage}) => {
      keyValueStorage.getItem = () => Promise.reject(new Error('read failed'));
    },
  });

  expect(screen.getByRole('button', {name: 'Try again'})).toBeOnTheScreen();
  expect(screen.queryAllByRole('tab', {includeHiddenElements: true})).toEqual(
    [],
  );
});

it('renders no content before the lock flag is read', async () => {
  await renderApp({
    seed: (_database, {keyValueStorage}) => {
      keyValueStorage.getItem = () => new Promise(() => {});
    },
  });

  expect(screen.queryAllByText(/./, {includeHiddenElements: true})).toEqual([]);
});

it('opens the app when the temporary directory cannot be reset', async () => {
  await renderApp({
    seed: (_database, {fileSystem}) => {
      fileSystem.createDirectory = () => Promise.reject(new Error('disk full'));
    },
  });

  expect(screen.getByRole('tab', {name: 'Ledger'})).toBeOnTheScreen();
});

it('applies the stored appearance before hiding the launch screen', async () => {
  let revealedColorScheme;

  await renderApp({
    settings: {appearance: 'dark'},
    seed: (_database, {device}) => {
      device.hideLaunchScreen = () => {
        revealedColorScheme ??= device.colorScheme;
      };
    },
  });

  expect(revealedColorScheme).toBe('dark');
});
