import axios from 'axios';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';

import { type AppDependencies, createPlatformDependencies } from '@/platform/dependencies';
import { createApiClient } from '@/services/apiClient';

import { createDevBilling } from './devBilling';
import { createFakeAppleAuthentication } from './fakeAppleAuthentication';
import { createFaultInjector } from './faultInjector';
import { DevApp } from './menu/DevApp';

// The API runs on the computer that serves the bundle, so a phone needs no configuration.
const bundlerHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? window.location.hostname;
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? `http://${bundlerHost}:8000`;

const platformDependencies = createPlatformDependencies(apiUrl);
const faultInjector = createFaultInjector(axios.getAdapter(axios.defaults.adapter));
const dependencies: AppDependencies = {
  ...platformDependencies,
  httpAdapter: faultInjector.adapter,
  createBilling: (api) => createDevBilling(api, platformDependencies),
  appleAuthentication: createFakeAppleAuthentication(createApiClient({ baseUrl: apiUrl })),
};

registerRootComponent(() => createElement(DevApp, { dependencies, faultInjector }));
