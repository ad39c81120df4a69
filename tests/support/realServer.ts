import { type ChildProcess, execFile, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { type AddressInfo, connect, createServer } from 'node:net';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';

export const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');
export const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');

const HOST = '127.0.0.1';
const STARTUP_TIMEOUT_MS = 55_000;
const POLL_INTERVAL_MS = 100;

const DROP_DATABASE_SCRIPT = `
import shutil, sys
from psycopg.sql import SQL
from dev.database import execute_database_command, get_database_name
from dev.settings import PHOTO_ROOT
execute_database_command(sys.argv[1], SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)"))
shutil.rmtree(PHOTO_ROOT / get_database_name(sys.argv[1]), ignore_errors=True)
`;

interface ServerOptions {
  /** A free port by default. */
  port?: number;
  /** Also starts the Celery worker and the SMTP sink, which a password reset needs. */
  runsWorker?: boolean;
}

export interface RealServer {
  url: string;
  stop(): Promise<void>;
}

/**
 * A process binds its port seconds later. A closed connection leaves the port in TIME_WAIT, so
 * meanwhile the system assigns it to no other socket, whereas SO_REUSEADDR can still bind it.
 */
export async function reservePort() {
  const server = createServer((socket) => socket.end()).listen(0, HOST);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(connect(port, HOST), 'close');
  await once(server.close(), 'close');
  return port;
}

export function createDatabaseUrl() {
  const url = new URL(process.env.DATABASE_URL || 'postgresql:///kitroll');
  url.pathname = `/kitroll_test_${randomBytes(4).toString('hex')}`;
  return url.href;
}

export async function dropDatabase(databaseUrl: string) {
  await promisify(execFile)(PYTHON_PATH, ['-c', DROP_DATABASE_SCRIPT, databaseUrl], {
    cwd: SERVER_DIRECTORY,
  });
}

async function waitUntilHealthy(url: string, child: ChildProcess) {
  const deadlineMs = Date.now() + STARTUP_TIMEOUT_MS;
  while (child.exitCode === null && Date.now() < deadlineMs) {
    const response = await fetch(`${url}/health`, { method: 'HEAD' }).catch(() => null);
    if (response?.ok) return;
    await sleep(POLL_INTERVAL_MS);
  }
  child.kill();
  throw new Error(`The API at ${url} did not become healthy: exitCode=${child.exitCode}`);
}

/** Runs `command` in server/, waits until `apiUrl` is healthy, and returns a function that stops it. */
export async function startProcess(apiUrl: string, [program, ...args]: string[], variables) {
  const child = spawn(program, args, {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, AUTH_RATE_LIMIT_PER_MINUTE: '100000', ...variables },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  await once(child, 'spawn');
  const exit = once(child, 'exit');
  await waitUntilHealthy(apiUrl, child);
  return async function stopProcess() {
    child.kill();
    await exit;
  };
}

/** Starts the development API on a new database, which `stop` drops. */
export async function startRealServer(options: ServerOptions = {}): Promise<RealServer> {
  const databaseUrl = createDatabaseUrl();
  const port = options.port ?? (await reservePort());
  const url = `http://${HOST}:${port}`;
  const command = [PYTHON_PATH, '-m', 'dev', `--host=${HOST}`, `--port=${port}`];
  if (!options.runsWorker) command.push('--api-only');
  const stopProcess = await startProcess(url, command, { DATABASE_URL: databaseUrl });
  return {
    url,
    async stop() {
      await stopProcess();
      await dropDatabase(databaseUrl);
    },
  };
}

/** Polls the SMTP sink of a server that runs its worker, and returns the last mailed code. */
export async function waitForResetCode(serverUrl: string, email: string, timeoutMs = 45_000) {
  const deadlineMs = Date.now() + timeoutMs;
  while (Date.now() < deadlineMs) {
    const response = await fetch(`${serverUrl}/dev/mail?to=${encodeURIComponent(email)}`);
    const messages: { body: string }[] = await response.json();
    const code = messages.at(-1)?.body.match(/\d{6}/)?.[0];
    if (code) return code;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`No reset code was mailed to ${email} within ${timeoutMs} ms.`);
}
