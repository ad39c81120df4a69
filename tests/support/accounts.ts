import type { AxiosAdapter } from 'axios';
import { randomUUID } from 'node:crypto';

import { createApiClient } from '@/services/apiClient';
import { signUp } from '@/services/authService';

export type TestAccount = Awaited<ReturnType<typeof signUpAccount>>;

export function buildCredentials() {
  return { email: `alex.${randomUUID().slice(0, 8)}@example.com`, password: 'correct horse' };
}

/** Creates an account with new credentials. `api` sends its session token. */
export async function signUpAccount(apiUrl: string, adapter?: AxiosAdapter) {
  const credentials = buildCredentials();
  const { token, user } = await signUp(createApiClient({ baseUrl: apiUrl, adapter }), credentials);
  const api = createApiClient({ baseUrl: apiUrl, adapter, token });
  return { apiUrl, adapter, api, credentials, token, user };
}
