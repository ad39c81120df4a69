import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createFakeCamera } from './fakeCamera';
import { test as appTest } from './fixtures';

/** Like `test` of fixtures.ts, in a browser with a permitted fake webcam. */
export const test = appTest.extend({
  permissions: [['camera'], { scope: 'test' }],

  camera: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
    async ({}, provide) => {
      const directory = mkdtempSync(join(tmpdir(), 'kitroll-camera-'));
      await provide(createFakeCamera(join(directory, 'video.y4m')));
      rmSync(directory, { recursive: true });
    },
    { scope: 'worker' },
  ],

  launchOptions: [
    ({ launchOptions, camera }, provide) =>
      provide({ ...launchOptions, args: [...launchOptions.args, ...camera.launchArguments] }),
    { scope: 'worker' },
  ],

  clearCameraFrame: [
    async ({ camera }, provide) => {
      await provide();
      camera.clearFrame();
    },
    { auto: true },
  ],
});
