import { type ApiClient, createApiClient } from '@/services/apiClient';
import { createInMemoryApi } from '@dev/inMemoryApi/inMemoryApi';
import { signUpAccount, type TestAccount } from '@tests/support/accounts';
import { startRealServer, waitForResetCode } from '@tests/support/realServer';

export interface Backend {
  createClient(token?: string): ApiClient;
  signUpAccount(): Promise<TestAccount>;
  getResetCode(email: string): Promise<string>;
  stop(): Promise<void>;
}

async function startInMemoryBackend(): Promise<Backend> {
  const { adapter, getResetCode } = createInMemoryApi();
  return {
    createClient: (token) => createApiClient({ baseUrl: '', adapter, token }),
    signUpAccount: () => signUpAccount('', adapter),
    getResetCode: async (email) => getResetCode(email) ?? '',
    stop: async () => {},
  };
}

async function startRealBackend(options?: { runsWorker: boolean }): Promise<Backend> {
  const server = await startRealServer(options);
  return {
    createClient: (token) => createApiClient({ baseUrl: server.url, token }),
    signUpAccount: () => signUpAccount(server.url),
    getResetCode: (email) => waitForResetCode(server.url, email),
    stop: () => server.stop(),
  };
}

export const BACKENDS: [string, typeof startRealBackend][] = [
  ['in-memory API', startInMemoryBackend],
  ['real server', startRealBackend],
];

/** Runs a backend for the enclosing `describe`, and returns a function that signs up on it. */
export function setUpBackend(startBackend: typeof startRealBackend) {
  let backend: Backend;
  beforeAll(async () => {
    backend = await startBackend();
  });
  afterAll(() => backend.stop());
  return async () => (await backend.signUpAccount()).api;
}

export function expectRefusal(request: Promise<unknown>, code: string, recordId?: string) {
  const problem = { kind: 'refused', code, ...(recordId && { recordId }) };
  return expect(request).rejects.toMatchObject({ problem });
}

export function expectUnauthorized(request: Promise<unknown>) {
  return expect(request).rejects.toMatchObject({ problem: { kind: 'unauthorized' } });
}
