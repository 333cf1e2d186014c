import {Platform} from 'react-native';

import {createNativeServices} from './createNativeServices';
import {DatePickerDialog} from './DatePickerDialog';
import {InlineDatePicker} from './InlineDatePicker';
import {mlKitTextReader} from './mlKitTextReader';
import {visionTextReader} from './visionTextReader';

// These need native code at import. Neither text recognizer is mocked, because each must be
// importable on the platform that does not link it.
jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-fs', () => ({}));
jest.mock('react-native-nitro-sqlite', () => ({}));
jest.mock('react-native-notify-kit', () => ({onBackgroundEvent: jest.fn()}));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-vision-camera', () => ({}));

afterEach(() => jest.restoreAllMocks());

it.each([
  ['ios', visionTextReader],
  ['android', mlKitTextReader],
])('selects the text reader for %s', (platform, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);

  expect(createNativeServices().textReader).toBe(expected);
});

it.each([
  ['ios', {presentation: 'inline', View: InlineDatePicker}],
  ['android', {presentation: 'dialog', View: DatePickerDialog}],
])('selects the date picker for %s', (platform, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);

  expect(createNativeServices().datePicker).toEqual(expected);
});
