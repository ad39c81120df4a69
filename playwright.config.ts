import { defineConfig } from '@playwright/test';

import { APP_URL, LAUNCH_OPTIONS, PHONE_VIEWPORT } from './e2e/support/environment';

export default defineConfig({
  globalSetup: './e2e/support/globalSetup.ts',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: APP_URL,
    launchOptions: LAUNCH_OPTIONS,
    locale: 'en-GB',
    actionTimeout: 45_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'app', testDir: 'e2e/app', use: { viewport: PHONE_VIEWPORT } },
    { name: 'documents', testDir: 'e2e/documents' },
    { name: 'build', testDir: 'e2e/production', testMatch: 'build.setup.ts' },
    {
      name: 'production',
      testDir: 'e2e/production',
      dependencies: ['build'],
      use: { viewport: PHONE_VIEWPORT },
    },
  ],
});
