import axios from 'axios';

import { type RealServer, startRealServer } from '@tests/support/realServer';
import { createAccount } from '@tests/support/sync/account';
import { checkHistories, HISTORIES_TIMEOUT_MS } from '@tests/support/sync/histories';

let server: RealServer;

beforeAll(async () => {
  server = await startRealServer();
});

afterAll(() => server?.stop());

test(
  'three devices lose no confirmed action and converge on the real server, whatever fails',
  () => checkHistories(() => createAccount(server.url, axios.getAdapter('http')), 3),
  HISTORIES_TIMEOUT_MS,
);
