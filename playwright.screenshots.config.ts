import { defineConfig } from '@playwright/test';

import baseConfig from './playwright.config';

export default defineConfig({
  ...baseConfig,
  projects: [{ name: 'screenshots', testDir: 'e2e/screenshots' }],
});
