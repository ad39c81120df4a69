import type { AppleAuthentication } from '@/platform/apple/types';
import type { ApiClient } from '@/services/apiClient';
import type { AppleSignInRequest } from '@/types/models';

/** Obtains its identity token from the local issuer of the development server or in-memory API. */
export function createFakeAppleAuthentication(api: ApiClient): AppleAuthentication {
  return {
    isAvailable: async () => true,
    async requestCredential() {
      const nonce = `nonce-${Date.now()}`;
      const { data } = await api.post<Omit<AppleSignInRequest, 'nonce'>>(
        '/dev/apple/identity-token',
        { nonce },
      );
      return { ...data, nonce };
    },
  };
}
