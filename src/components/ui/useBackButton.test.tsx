import {act, renderHook, screen} from '@testing-library/react-native';
import {BackHandler, Platform} from 'react-native';

import {ContentCoveredContext} from '@/providers/ContentCoveredContext';
import {
  emitLifecycleStates,
  flushUpdates,
  pressButton,
} from '@test/interactions';
import {renderApp} from '@test/renderApp';

import {useBackButton} from './useBackButton';

let backListeners;

/** Overlays read `Platform.OS` when they mount, so it can change after the launch. */
function enableAndroidBack() {
  backListeners = new Set();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(BackHandler, 'exitApp');
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_eventName, listener) => {
      backListeners.add(listener);
      return {remove: () => backListeners.delete(listener)};
    });
}

async function pressBack() {
  act(() => [...backListeners].reverse().some(listener => listener()));
  await flushUpdates();
}

afterEach(() => {
  jest.restoreAllMocks();
});

it('closes an open sheet', async () => {
  await renderApp();
  enableAndroidBack();
  await pressButton('January 2027');

  await pressBack();

  expect(screen.queryByText('Choose a month')).toBeNull();
});

it('closes a dialog and keeps the screen below it', async () => {
  await renderApp();
  await pressButton('Add');
  await pressButton('7');
  enableAndroidBack();
  await pressButton('Close');

  await pressBack();

  expect(screen.getByText('¥7')).toBeOnTheScreen();
});

it('leaves the app while it is locked', async () => {
  const {services} = await renderApp({settings: {lockEnabled: true}});
  enableAndroidBack();
  await pressButton('January 2027');
  services.authenticator.result = 'cancelled';
  await emitLifecycleStates(services, 'background', 'active');

  await pressBack();

  expect(BackHandler.exitApp).toHaveBeenCalledTimes(1);
});

it('skips an overlay that mounts behind the lock', () => {
  enableAndroidBack();
  const onBack = jest.fn();
  renderHook(() => useBackButton(onBack), {
    wrapper: props => <ContentCoveredContext value {...props} />,
  });

  backListeners.forEach(listener => listener());

  expect(onBack).not.toHaveBeenCalled();
});
