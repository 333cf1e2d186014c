import {getLocales} from 'expo-localization';
import ReactNativeBiometrics from 'react-native-biometrics';

import {authenticator} from './authenticator';

jest.mock('expo-localization', () => ({getLocales: jest.fn()}));
jest.mock('react-native-biometrics');

const {isSensorAvailable, simplePrompt} = ReactNativeBiometrics.prototype;
const PROMPT = {message: 'Unlock Okatte', cancelLabel: 'Cancel'};
const IOS_ERROR = 'Error Domain=com.apple.LocalAuthentication';

beforeEach(() => {
  getLocales.mockReturnValue([{languageCode: 'en'}]);
});

it('allows the device passcode', () => {
  expect(ReactNativeBiometrics).toHaveBeenCalledWith({
    allowDeviceCredentials: true,
  });
});

describe('getAvailability', () => {
  it('is available when a prompt can succeed', async () => {
    isSensorAvailable.mockResolvedValue({
      available: true,
      biometryType: 'FaceID',
    });

    expect(await authenticator.getAvailability()).toBe('available');
  });

  it.each([
    ['BIOMETRIC_ERROR_NONE_ENROLLED', 'passcodeNotSet'],
    [`${IOS_ERROR} Code=-5 "Passcode not set."`, 'passcodeNotSet'],
    ['BIOMETRIC_ERROR_HW_UNAVAILABLE', 'unavailable'],
    [`${IOS_ERROR} Code=-8 "Biometry is locked out."`, 'unavailable'],
    [`${IOS_ERROR} Code=-50 "Other."`, 'unavailable'],
    [undefined, 'unavailable'],
  ])('maps the error %s to %s', async (error, expected) => {
    isSensorAvailable.mockResolvedValue({available: false, error});

    expect(await authenticator.getAvailability()).toBe(expected);
  });

  it('is unavailable when the library rejects', async () => {
    isSensorAvailable.mockRejectedValue(
      new Error('Error detecting biometrics availability'),
    );

    expect(await authenticator.getAvailability()).toBe('unavailable');
  });
});

describe('authenticate', () => {
  it.each([
    [{success: true}, 'success'],
    [{success: false, error: 'User cancellation'}, 'cancelled'],
  ])('maps %j to %s', async (response, expected) => {
    simplePrompt.mockResolvedValue(response);

    expect(await authenticator.authenticate(PROMPT)).toBe(expected);
  });

  it('fails on a lockout', async () => {
    simplePrompt.mockRejectedValue(new Error('Too many attempts.'));

    expect(await authenticator.authenticate(PROMPT)).toBe('failed');
  });

  it('labels the passcode button in the device language', async () => {
    getLocales.mockReturnValue([{languageCode: 'ja'}]);
    simplePrompt.mockResolvedValue({success: true});

    await authenticator.authenticate(PROMPT);

    expect(simplePrompt).toHaveBeenLastCalledWith({
      promptMessage: 'Unlock Okatte',
      cancelButtonText: 'Cancel',
      fallbackPromptMessage: 'パスコードを入力',
    });
  });
});
