import {screen} from '@testing-library/react-native';
import {StatusBar} from 'react-native';

import {
  openTab,
  pressButton,
  pressByRole,
  selectOption,
} from '@test/interactions';
import {renderApp} from '@test/renderApp';

async function renderSettings() {
  const app = await renderApp();
  await openTab('Settings');
  return app;
}

it('applies the dark appearance to the status bar', async () => {
  await renderSettings();

  await pressByRole('radio', 'Dark');

  expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe(
    'light-content',
  );
});

it('keeps the appearance after a relaunch', async () => {
  const {relaunchApp} = await renderSettings();
  await pressByRole('radio', 'Dark');

  await relaunchApp();

  expect(screen.getByRole('radio', {name: 'Dark'})).toBeChecked();
});

it('follows the device language by default', async () => {
  await renderApp({
    seed: (_database, services) => {
      services.device.languageCodes = ['ja'];
    },
  });

  expect(screen.getByRole('tab', {name: '家計簿'})).toBeOnTheScreen();
});

it('switches the language', async () => {
  await renderSettings();

  await selectOption('Language', '日本語');

  expect(screen.getByRole('heading', {name: '設定'})).toBeOnTheScreen();
});

it('shows the current month range for the selected start day', async () => {
  await renderSettings();

  await selectOption('Month starts on', 'Day 25');

  expect(screen.getByText('Dec 25 – Jan 24')).toBeOnTheScreen();
});

it('opens the privacy statement', async () => {
  await renderSettings();

  await pressButton('About Okatte');

  expect(screen.getByText('Everything stays here')).toBeOnTheScreen();
});

it('shows the full text of a licence', async () => {
  await renderSettings();
  await pressButton('About Okatte');
  await pressButton('Licences');

  await pressButton(/@babel\/core/);

  expect(screen.getByText(/Permission is hereby granted/)).toBeOnTheScreen();
});
