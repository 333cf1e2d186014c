import type {
  AuthenticationAvailability,
  AuthenticationResult,
  Authenticator,
} from '@/services/authenticator';

export interface FakeAuthenticator extends Authenticator {
  availability: AuthenticationAvailability;
  /** A pending promise keeps the prompt open. */
  result: AuthenticationResult | Promise<AuthenticationResult>;
  promptCount: number;
}

export function createFakeAuthenticator(): FakeAuthenticator {
  const authenticator: FakeAuthenticator = {
    availability: 'available',
    result: 'success',
    promptCount: 0,

    async getAvailability(): Promise<AuthenticationAvailability> {
      return authenticator.availability;
    },

    async authenticate(): Promise<AuthenticationResult> {
      authenticator.promptCount += 1;
      return authenticator.availability === 'passcodeNotSet'
        ? 'failed'
        : authenticator.result;
    },
  };
  return authenticator;
}
