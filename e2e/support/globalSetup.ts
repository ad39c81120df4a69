import { execFile } from 'node:child_process';
import { createServer } from 'node:http';
import { promisify } from 'node:util';
import sirv from 'sirv';

import { startRealServer } from '@tests/support/realServer';

import { API_PORT, API_URL, APP_PORT, USES_DEV_SERVERS } from './environment';

function buildDevEntryPoint() {
  return promisify(execFile)('npx', ['expo', 'export', 'dev', '--platform', 'web'], {
    env: { ...process.env, EXPO_PUBLIC_API_URL: API_URL },
  });
}

export default async function startServers() {
  if (USES_DEV_SERVERS) return undefined;

  await buildDevEntryPoint();
  const apiServer = await startRealServer({ port: API_PORT, runsWorker: true });
  const appServer = createServer(sirv('dev/dist', { single: true })).listen(APP_PORT, '127.0.0.1');

  return async function stopServers() {
    appServer.close();
    await apiServer.stop();
  };
}
