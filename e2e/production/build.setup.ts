import { expect, test } from '@playwright/test';
import { spawnSync } from 'node:child_process';

const BUILD_TIMEOUT_MS = 20 * 60_000;

test('builds the iOS, Android and web bundles', () => {
  test.setTimeout(BUILD_TIMEOUT_MS);

  const { status, stderr } = spawnSync('npm', ['run', 'build'], {
    encoding: 'utf8',
    env: { ...process.env, EXPO_PUBLIC_API_URL: '' },
  });

  expect(status, stderr).toBe(0);
});
