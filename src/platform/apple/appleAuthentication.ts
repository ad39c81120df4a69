import { AppleAuthenticationScope, isAvailableAsync, signInAsync } from 'expo-apple-authentication';
import { randomUUID } from 'expo-crypto';

import type { AppleAuthentication } from './types';

function isCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED';
}

export const appleAuthentication: AppleAuthentication = {
  isAvailable: isAvailableAsync,
  async requestCredential() {
    const nonce = randomUUID();
    try {
      const { identityToken, authorizationCode } = await signInAsync({
        nonce,
        requestedScopes: [AppleAuthenticationScope.EMAIL],
      });
      if (!identityToken || !authorizationCode) {
        throw new Error('The Apple credential lacks identityToken or authorizationCode.');
      }
      return { identityToken, authorizationCode, nonce };
    } catch (error) {
      if (isCancellation(error)) return null;
      throw error;
    }
  },
};
