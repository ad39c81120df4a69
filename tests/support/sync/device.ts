import type { AxiosAdapter } from 'axios';
import { randomBytes } from 'node:crypto';
import { setImmediate as waitForNextTask } from 'node:timers/promises';

import type { GetRandomBytes } from '@/domain/ids';
import { createApiClient } from '@/services/apiClient';
import { SyncClient } from '@/sync/syncClient';
import { createFakeConnectivity } from '@dev/fakeConnectivity';
import { createFaultInjector, type FaultInjector } from '@dev/faultInjector';
import { createMemoryStorage } from '@dev/memoryStorage';

import type { TestAccount } from '../accounts';
import { AppProcess } from './appProcess';
import { createSharedTabCoordinator } from './browserTabs';

export interface HandledRequest {
  route: string;
  body: string | undefined;
  since: number | undefined;
  idempotencyKey: string | undefined;
  status: number;
  responseBody: string | undefined;
}

class FakeSocket {
  onopen?: () => void;
  onmessage?: (event: { data: string }) => void;
  onclose?: () => void;
  sentMessages: unknown[] = [];
  isClosed = false;

  constructor(readonly url: string) {}

  send(text: string) {
    this.sentMessages.push(JSON.parse(text));
  }

  receive(message: object) {
    this.onmessage?.({ data: JSON.stringify(message) });
  }

  close() {
    this.isClosed = true;
    this.onclose?.();
  }
}

/** A phone or a browser that runs the real sync layer on storage and a network that can fail. */
export class Device {
  readonly storage = createMemoryStorage();
  readonly connectivity = createFakeConnectivity();
  network: FaultInjector;
  /** The requests that reached the server. */
  readonly requests: HandledRequest[] = [];
  readonly sockets: FakeSocket[] = [];
  readonly reportedErrors: unknown[] = [];
  readonly reportedSyncFailures: unknown[] = [];
  tabs: SyncClient[] = [];
  process = new AppProcess();
  isSessionExpired = false;
  signedOutTabCount = 0;
  private tabCoordinator = createSharedTabCoordinator();
  private lastResponse: Promise<unknown> | undefined;
  private responseRelease: Promise<void> | undefined;

  constructor(
    readonly account: TestAccount,
    private readonly getRandomBytes: GetRandomBytes = randomBytes,
  ) {
    this.resetNetwork();
  }

  get client() {
    return this.tabs[0];
  }

  get commands() {
    return this.client.commands;
  }

  get queue() {
    return this.client.getQueuedWrites();
  }

  getView(eventId: string) {
    return this.client.views.getEventView(eventId);
  }

  getWriteRequests() {
    return this.requests.filter(({ route }) => !route.startsWith('GET'));
  }

  openTab() {
    const { process } = this;
    const { apiUrl, token, user } = this.account;
    const client = new SyncClient({
      apiUrl,
      token,
      userId: user.id,
      api: createApiClient({
        baseUrl: apiUrl,
        token,
        adapter: (config) => process.runUnlessExited(() => this.network.adapter(config)),
        onUnauthorized: () => (this.isSessionExpired = true),
      }),
      storage: process.wrapStorage(this.storage),
      tabCoordinator: this.tabCoordinator,
      connectivity: this.connectivity,
      crashReporter: {
        reportError: (error) => this.reportedErrors.push(error),
        reportSyncFailure: (failure) => this.reportedSyncFailures.push(failure),
      },
      openSocket: (url) => {
        this.sockets.push(new FakeSocket(url));
        return this.sockets.at(-1) as unknown as WebSocket;
      },
      getRandomBytes: this.getRandomBytes,
      onSignedOutElsewhere: () => (this.signedOutTabCount += 1),
    });
    this.tabs.push(client);
    client.start();
    return client;
  }

  /** Kills the app. Storage is all that remains of it. */
  stop() {
    this.tabs.splice(0).forEach((client) => client.stop());
    this.process.exit();
    this.process = new AppProcess();
    this.tabCoordinator = createSharedTabCoordinator();
    this.isSessionExpired = false;
  }

  async restart() {
    this.stop();
    this.openTab();
    await this.waitUntilIdle();
  }

  async waitUntilIdle() {
    const isSyncing = () => this.tabs.some((client) => client.getStatus().isSyncing);
    do {
      await Promise.allSettled([this.lastResponse]);
      // The second task delivers the messages that tabs posted during the first.
      await waitForNextTask();
      await waitForNextTask();
    } while (isSyncing() && !this.process.hasExited);
  }

  syncNow() {
    return this.client.controls.syncNow();
  }

  resetNetwork() {
    this.network = createFaultInjector((config) => this.forwardRequest(config));
  }

  goOffline() {
    this.network.setFault('unreachable');
    this.connectivity.setOnline(false);
  }

  async goOnline() {
    this.network.setFault(null);
    this.connectivity.setOnline(true);
    await this.waitUntilIdle();
  }

  /** The server handles requests at once, but responses wait until the result is called. */
  holdResponses() {
    let releaseResponses = () => {};
    this.responseRelease = new Promise((resolve) => (releaseResponses = resolve));
    return releaseResponses;
  }

  private async forwardRequest(config: Parameters<AxiosAdapter>[0]) {
    const response = this.account.adapter(config);
    this.lastResponse = response;
    const { status, data } = await response.catch((error) => error);
    const route = `${config.method?.toUpperCase()} ${config.url}`;
    this.requests.push({
      route,
      body: config.data,
      since: config.params?.since,
      idempotencyKey: config.headers['Idempotency-Key'],
      status,
      responseBody: data,
    });
    await this.responseRelease;
    return response;
  }
}
