import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { getApiUrl } from '@/platform/apiUrl/apiUrl';
import { createPlatformDependencies } from '@/platform/dependencies';

const dependencies = createPlatformDependencies(getApiUrl());

registerRootComponent(() => createElement(App, { dependencies }));
