/** With `passcodeNotSet`, the device has no credential and no prompt can succeed. */
export type AuthenticationAvailability =
  'available' | 'passcodeNotSet' | 'unavailable';

export type AuthenticationResult = 'success' | 'cancelled' | 'failed';

export interface AuthenticationPrompt {
  message: string;
  cancelLabel: string;
}

/** Face or fingerprint authentication with the device passcode as fallback. Never rejects. */
export interface Authenticator {
  getAvailability(): Promise<AuthenticationAvailability>;
  authenticate(prompt: AuthenticationPrompt): Promise<AuthenticationResult>;
}
