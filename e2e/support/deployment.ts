import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import path from 'node:path';
import { promisify } from 'node:util';

import {
  createDatabaseUrl,
  dropDatabase,
  PYTHON_PATH,
  reservePort,
  SERVER_DIRECTORY,
  startProcess,
} from '@tests/support/realServer';

const CREATE_DATABASE_SCRIPT = `
from dev.database import create_database_if_missing
from kitroll.settings import DatabaseSettings
create_database_if_missing(DatabaseSettings().database_url)
`;

function runPython(args, variables) {
  const env = { ...process.env, ...variables };
  return promisify(execFile)(PYTHON_PATH, args, { cwd: SERVER_DIRECTORY, env });
}

async function startSite(variables) {
  const apiPort = await reservePort();
  const uvicornCommand = [PYTHON_PATH, '-m', 'uvicorn', 'kitroll.main:app', `--port=${apiPort}`];
  const stopApi = await startProcess(
    `http://127.0.0.1:${apiPort}`,
    [
      ...uvicornCommand,
      '--ws=websockets-sansio',
      '--timeout-keep-alive=130',
      '--log-level=warning',
    ],
    variables,
  );

  const url = `http://127.0.0.1:${await reservePort()}`;
  const apiUrl = `${url}/api`;
  const stopCaddy = await startProcess(apiUrl, ['caddy', 'run', '--config=../deploy/Caddyfile'], {
    SITE_ADDRESS: url,
    API_UPSTREAM: `127.0.0.1:${apiPort}`,
    WEB_ROOT: path.join(SERVER_DIRECTORY, '../dist/web'),
  });
  return { url, apiUrl, stop: () => Promise.all([stopCaddy(), stopApi()]) };
}

/**
 * Serves dist/web as production does. Each site is deploy/Caddyfile in front of its own process
 * of the production API, and all sites share one new database.
 */
export async function startDeployment(siteCount) {
  const variables = {
    DATABASE_URL: createDatabaseUrl(),
    SECRET_KEY: randomBytes(32).toString('hex'),
  };
  await runPython(['-c', CREATE_DATABASE_SCRIPT], variables);
  await runPython(['-m', 'alembic', 'upgrade', 'head'], variables);

  const sites = [];
  while (sites.length < siteCount) sites.push(await startSite(variables));

  return {
    sites,
    async stop() {
      await Promise.all(sites.map((site) => site.stop()));
      await dropDatabase(variables.DATABASE_URL);
    },
  };
}
