import {getLocales} from 'expo-localization';
import ReactNativeBiometrics from 'react-native-biometrics';

import type {
  AuthenticationAvailability,
  AuthenticationPrompt,
  AuthenticationResult,
  Authenticator,
} from '../authenticator';

const ANDROID_PASSCODE_NOT_SET = 'BIOMETRIC_ERROR_NONE_ENROLLED';

/** Matches `Error Domain=com.apple.LocalAuthentication Code=-5 "Passcode not set."`. */
const IOS_PASSCODE_NOT_SET_PATTERN =
  /^Error Domain=com\.apple\.LocalAuthentication Code=-5\b/;

const biometrics = new ReactNativeBiometrics({allowDeviceCredentials: true});

function isPasscodeNotSet(error: string): boolean {
  return (
    error === ANDROID_PASSCODE_NOT_SET ||
    IOS_PASSCODE_NOT_SET_PATTERN.test(error)
  );
}

/** The library's default is English, while the rest of the iOS prompt follows the device language. */
function getPasscodeLabel(): string {
  return getLocales()[0].languageCode === 'ja'
    ? 'パスコードを入力'
    : 'Enter Passcode';
}

export const authenticator: Authenticator = {
  async getAvailability(): Promise<AuthenticationAvailability> {
    try {
      const {available, error = ''} = await biometrics.isSensorAvailable();
      if (available) return 'available';
      return isPasscodeNotSet(error) ? 'passcodeNotSet' : 'unavailable';
    } catch {
      return 'unavailable';
    }
  },

  async authenticate(
    prompt: AuthenticationPrompt,
  ): Promise<AuthenticationResult> {
    try {
      const {success} = await biometrics.simplePrompt({
        promptMessage: prompt.message,
        cancelButtonText: prompt.cancelLabel,
        fallbackPromptMessage: getPasscodeLabel(),
      });
      return success ? 'success' : 'cancelled';
    } catch {
      // The library rejects on a lockout and when the system dismisses the prompt.
      return 'failed';
    }
  },
};
