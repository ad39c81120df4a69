import { waitForResetCode } from '@tests/support/realServer';
import { seedEvent } from '@tests/support/seed';

import { createAccount } from '../support/accounts';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';

async function signOut(page) {
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
}

test('resets a password with the code that the worker mails, and signs in', async ({ page }) => {
  const { email } = (await createAccount()).credentials;
  await page.goto('/reset-password');

  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.keyboard.press('Enter');
  await page.getByRole('textbox', { name: 'Code' }).fill(await waitForResetCode(API_URL, email));
  await page.getByLabel('New password').fill('a new password');
  await page.keyboard.press('Enter');

  await expect(page.getByText('Create your first event')).toBeVisible();
});

test('signs out every tab, and leaves nothing of the user in the browser', async ({
  account,
  context,
  page,
}) => {
  const { event } = await seedEvent(account.client, { items: ['50mm f/1.8'] });
  const otherTab = await context.newPage();
  await otherTab.goto(`/events/${event.id}/gear`);
  await otherTab.getByText('50mm f/1.8').waitFor();
  await page.goto('/settings');

  await signOut(page);

  await expect(page).toHaveURL('/sign-in');
  await expect(otherTab).toHaveURL('/sign-in');
  const storageState = await context.storageState({ indexedDB: true });
  expect(JSON.stringify(storageState)).not.toContain(account.session.user.id);
});

test('signs out without the browser refusing to clear its cache', async ({ account, page }) => {
  await page.goto('/settings');
  await page.getByText(account.credentials.email).waitFor();
  const requestPromise = page.waitForEvent('requestfinished', (request) =>
    request.url().endsWith('/auth/logout'),
  );

  await signOut(page);
  await requestPromise;

  const messages = await page.consoleMessages();
  expect(messages.filter((message) => message.type() === 'error')).toEqual([]);
});
