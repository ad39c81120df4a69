import type { AxiosAdapter } from 'axios';
import { randomUUID } from 'node:crypto';

import { createApiClient } from '@/services/apiClient';
import { signUp } from '@/services/authService';
import { createInMemoryApi } from '@dev/inMemoryApi/inMemoryApi';

export type TestAccount = Awaited<ReturnType<typeof createAccount>>;

/** Signs up, by default on a new in-memory API. The returned `api` never has a fault injected. */
export async function createAccount(
  apiUrl = 'http://127.0.0.1/api',
  adapter: AxiosAdapter = createInMemoryApi().adapter,
) {
  const credentials = { email: `${randomUUID()}@kitroll.example`, password: 'correct horse' };
  const { token, user } = await signUp(createApiClient({ baseUrl: apiUrl, adapter }), credentials);
  const api = createApiClient({ baseUrl: apiUrl, adapter, token });
  return { apiUrl, adapter, api, token, userId: user.id };
}
