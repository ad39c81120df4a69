import { test as baseTest, expect } from '@playwright/test';

import { createAccount, storeSession } from './accounts';

export const test = baseTest.extend({
  /** A new subscribed account, with which the test's browser profile is signed in. */
  account: async ({ context }, provide) => {
    const account = await createAccount();
    await storeSession(context, account.session);
    await provide(account);
  },

  failOnUncaughtError: [
    async ({ context }, provide) => {
      const errorMessages = [];
      context.on('weberror', (webError) => errorMessages.push(webError.error().message));
      await provide();
      expect(errorMessages).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
