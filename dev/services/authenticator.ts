import type {
  AuthenticationAvailability,
  AuthenticationPrompt,
  AuthenticationResult,
  Authenticator,
} from '@/services/authenticator';

import {showSystemDialog} from './systemDialog';

export const authenticator: Authenticator = {
  async getAvailability(): Promise<AuthenticationAvailability> {
    return 'available';
  },

  async authenticate(
    prompt: AuthenticationPrompt,
  ): Promise<AuthenticationResult> {
    const isConfirmed = await showSystemDialog({
      ...prompt,
      confirmLabel: 'Authenticate',
    });
    return isConfirmed ? 'success' : 'cancelled';
  },
};
