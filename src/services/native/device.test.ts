import * as Haptics from 'expo-haptics';
import {getLocales} from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import {Appearance, Platform} from 'react-native';

import {createDevice} from './device';

jest.mock('expo-haptics');
jest.mock('expo-localization', () => ({getLocales: jest.fn()}));
jest.mock('expo-splash-screen', () => ({
  preventAutoHideAsync: jest.fn(),
  hide: jest.fn(),
}));

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

it('keeps the launch screen up from creation', () => {
  createDevice();

  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalledTimes(1);
});

it('hides the launch screen on request', () => {
  createDevice().hideLaunchScreen();

  expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
});

it('skips a locale without a language code', () => {
  getLocales.mockReturnValue([
    {languageCode: 'ja'},
    {languageCode: null},
    {languageCode: 'en'},
  ]);

  expect(createDevice().getLanguageCodes()).toEqual(['ja', 'en']);
});

it.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('applies the scheme %s as %s', (colorScheme, expected) => {
  const setColorScheme = jest
    .spyOn(Appearance, 'setColorScheme')
    .mockReturnValue();

  createDevice().setColorScheme(colorScheme);

  expect(setColorScheme).toHaveBeenCalledWith(expected);
});

it('plays notification feedback for success on iOS', () => {
  Haptics.notificationAsync.mockResolvedValue();

  createDevice().playHaptic('success');

  expect(Haptics.notificationAsync).toHaveBeenCalledWith('success');
});

it('plays touch feedback for success on Android', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  Haptics.performAndroidHapticsAsync.mockResolvedValue();

  createDevice().playHaptic('success');

  expect(Haptics.performAndroidHapticsAsync).toHaveBeenCalledWith('confirm');
});
