import axios from 'axios';

import { signUpAccount } from '@tests/support/accounts';
import { type RealServer, startRealServer } from '@tests/support/realServer';
import { checkHistories, HISTORIES_TIMEOUT_MS } from '@tests/support/sync/histories';

let server: RealServer;

beforeAll(async () => {
  server = await startRealServer();
});

afterAll(() => server?.stop());

it(
  'loses no confirmed action and converges on three devices with the real server, whatever fails',
  () => checkHistories(() => signUpAccount(server.url, axios.getAdapter('http')), 3),
  HISTORIES_TIMEOUT_MS,
);
