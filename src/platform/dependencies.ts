import type { AxiosAdapter } from 'axios';
import { getRandomBytes } from 'expo-crypto';

import type { GetRandomBytes } from '@/domain/ids';
import type { ApiClient } from '@/services/apiClient';

import { appleAuthentication } from './apple/appleAuthentication';
import type { AppleAuthentication } from './apple/types';
import { createBilling } from './billing/billing';
import type { Billing } from './billing/types';
import { createConnectivity } from './connectivity/connectivity';
import type { Connectivity } from './connectivity/types';
import { createCrashReporter } from './crashReporting/crashReporter';
import type { CrashReporter } from './crashReporting/types';
import { printer } from './printing/printer';
import type { Printer } from './printing/types';
import { secretStore } from './secrets/secretStore';
import type { SecretStore } from './secrets/types';
import { storage } from './storage/storage';
import type { KeyValueStorage } from './storage/types';
import { createTabCoordinator } from './tabs/tabCoordinator';
import type { TabCoordinator } from './tabs/types';

/** What an entry point hands to `App`. */
export interface AppDependencies {
  apiUrl: string;
  httpAdapter?: AxiosAdapter;
  openSocket: (url: string) => WebSocket;
  connectivity: Connectivity;
  storage: KeyValueStorage;
  secretStore: SecretStore;
  tabCoordinator: TabCoordinator;
  getRandomBytes: GetRandomBytes;
  createBilling: (api: ApiClient) => Billing;
  appleAuthentication: AppleAuthentication;
  crashReporter: CrashReporter;
  printer: Printer;
}

export function createPlatformDependencies(apiUrl: string): AppDependencies {
  return {
    apiUrl,
    openSocket: (url) => new WebSocket(url),
    connectivity: createConnectivity(apiUrl),
    storage,
    secretStore,
    tabCoordinator: createTabCoordinator(),
    getRandomBytes,
    createBilling,
    appleAuthentication,
    crashReporter: createCrashReporter(),
    printer,
  };
}
