import { checkHistories, HISTORIES_TIMEOUT_MS } from '@tests/support/sync/histories';
import { createInMemoryAccount } from '@tests/support/sync/scenarios';

it(
  'loses no confirmed action and converges on three devices, whatever fails',
  () => checkHistories(createInMemoryAccount, 50),
  HISTORIES_TIMEOUT_MS,
);
