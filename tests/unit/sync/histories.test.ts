import { createAccount } from '@tests/support/sync/account';
import { checkHistories, HISTORIES_TIMEOUT_MS } from '@tests/support/sync/histories';

test(
  'three devices lose no confirmed action and converge, whatever fails',
  () => checkHistories(createAccount, 50),
  HISTORIES_TIMEOUT_MS,
);
