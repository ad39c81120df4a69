import { act, render, screen } from '@testing-library/react-native';
import { randomBytes } from 'node:crypto';

import { App } from '@/App';
import { writeStoredSession } from '@/platform/secrets/storedSession';
import { createTabCoordinator } from '@/platform/tabs/tabCoordinator';
import { createApiClient } from '@/services/apiClient';
import { signUp } from '@/services/authService';
import { createFakeAppleAuthentication } from '@dev/fakeAppleAuthentication';
import { createFakeBilling } from '@dev/fakeBilling';
import { createFakeConnectivity } from '@dev/fakeConnectivity';
import { createFaultInjector } from '@dev/faultInjector';
import { settleRequest } from '@dev/httpReplies';
import { createInMemoryApi } from '@dev/inMemoryApi/inMemoryApi';
import { createMemorySecretStore } from '@dev/memorySecretStore';
import { createMemoryStorage } from '@dev/memoryStorage';

import { openEvent } from './interactions';
import { seedEvent } from './seed';

const API_URL = 'http://localhost';

export const CREDENTIALS = { email: 'alex@example.com', password: 'correct horse battery' };

function createPrinterMock() {
  return {
    canSharePdf: true,
    printDocument: jest.fn(async () => {}),
    sharePdf: jest.fn(async () => {}),
    shareTextFile: jest.fn(async () => {}),
    deleteExportedFiles: jest.fn(),
  };
}

/**
 * A phone with its own storage, and an account on the in-memory API. `client` reaches the API as
 * the same user's other device.
 */
export async function createPhone({ billingState = 'active', isSignedIn = true } = {}) {
  const api = createInMemoryApi();
  const clientOptions = { baseUrl: API_URL, adapter: api.adapter };
  const session = await signUp(createApiClient(clientOptions), CREDENTIALS);
  const billing = createFakeBilling(billingState);
  // The in-memory API reads no files, so a test supplies the reply to an upload.
  const replyToUpload = jest.fn();
  // Going offline affects only this phone; `client` still reaches the API.
  const network = createFaultInjector(async (config) =>
    config.data instanceof FormData
      ? settleRequest(config, await replyToUpload(config))
      : api.adapter(config),
  );
  const dependencies = {
    apiUrl: API_URL,
    httpAdapter: network.adapter,
    openSocket: api.openSocket,
    connectivity: createFakeConnectivity(),
    storage: createMemoryStorage(),
    secretStore: createMemorySecretStore(),
    tabCoordinator: createTabCoordinator(),
    getRandomBytes: randomBytes,
    createBilling: () => billing,
    appleAuthentication: createFakeAppleAuthentication(createApiClient(clientOptions)),
    crashReporter: { reportError: jest.fn(), reportSyncFailure: jest.fn() },
    printer: createPrinterMock(),
  };
  if (isSignedIn) await writeStoredSession(dependencies.secretStore, session);

  async function launchApp() {
    render(<App dependencies={dependencies} />);
    await screen.findAllByRole('button');
  }

  async function restartApp() {
    screen.unmount();
    await launchApp();
  }

  async function setOnline(isOnline) {
    network.setFault(isOnline ? null : 'unreachable');
    await act(async () => dependencies.connectivity.setOnline(isOnline));
  }

  const client = createApiClient({ ...clientOptions, token: session.token });
  return {
    ...dependencies,
    api,
    billing,
    client,
    session,
    replyToUpload,
    launchApp,
    restartApp,
    setOnline,
  };
}

/** Seeds an event (see `seedEvent`), launches the app and opens that event. */
export async function launchInEvent(eventOptions, phoneOptions) {
  const phone = await createPhone(phoneOptions);
  const seeded = await seedEvent(phone.client, eventOptions);
  await phone.launchApp();
  await openEvent(seeded.event);
  await screen.findByRole('tab', { name: 'Gear' });
  return { phone, ...seeded };
}
