import { randomUUID } from 'node:crypto';

import { type ApiClient, createApiClient } from '@/services/apiClient';
import { signUp } from '@/services/authService';
import { createInMemoryApi } from '@dev/inMemoryApi/inMemoryApi';
import { startRealServer, waitForResetCode } from '@tests/support/realServer';

export interface Backend {
  createClient(token?: string): ApiClient;
  getResetCode(email: string): Promise<string>;
  stop(): Promise<void>;
}

async function startInMemoryBackend(): Promise<Backend> {
  const { adapter, getResetCode } = createInMemoryApi();
  return {
    createClient: (token) => createApiClient({ baseUrl: '', adapter, token }),
    getResetCode: async (email) => getResetCode(email) ?? '',
    stop: async () => {},
  };
}

async function startRealBackend(options?: { runsWorker: boolean }): Promise<Backend> {
  const server = await startRealServer(options);
  return {
    createClient: (token) => createApiClient({ baseUrl: server.url, token }),
    getResetCode: (email) => waitForResetCode(server.url, email),
    stop: () => server.stop(),
  };
}

export const BACKENDS: [string, typeof startRealBackend][] = [
  ['in-memory API', startInMemoryBackend],
  ['real server', startRealBackend],
];

export function buildCredentials() {
  return { email: `${randomUUID()}@kitroll.example`, password: 'correct horse' };
}

export async function signUpUser(backend: Backend) {
  const credentials = buildCredentials();
  const { token, user } = await signUp(backend.createClient(), credentials);
  return { api: backend.createClient(token), token, user, credentials };
}

export function expectRefusal(request: Promise<unknown>, code: string, recordId?: string) {
  const problem = { kind: 'refused', code, ...(recordId && { recordId }) };
  return expect(request).rejects.toMatchObject({ problem });
}

export function expectUnauthorized(request: Promise<unknown>) {
  return expect(request).rejects.toMatchObject({ problem: { kind: 'unauthorized' } });
}
