import { seedEvent } from '@tests/support/seed';

import { createAccount, storeSession } from '../support/accounts';
import { DESKTOP_VIEWPORT } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { getButton, openEventPage } from '../support/pages';

const LOAN = { attendees: ['Dana'], items: [{ name: 'Tripod', holder: 'Dana' }] };

test.use({ viewport: DESKTOP_VIEWPORT });

async function expectPage(page, path, title) {
  await expect(page).toHaveTitle(`${title} · Kitroll`);
  await expect(page).toHaveURL(path);
}

async function expectPagesToLoad(page, titlesByPath) {
  for (const [path, title] of Object.entries(titlesByPath)) {
    await page.goto(path);
    await expectPage(page, path, title);
  }
}

test.describe('URLs', () => {
  test('each signed-out screen loads from its URL with its title', async ({ page }) => {
    await expectPagesToLoad(page, {
      '/sign-in': 'Sign in',
      '/sign-up': 'Create an account',
      '/reset-password': 'Reset password',
      '/terms': 'Terms of use',
      '/privacy': 'Privacy policy',
    });
  });

  test('each account screen loads from its URL with its title', async ({ page, context }) => {
    await storeSession(context, (await createAccount({ isSubscribed: false })).session);

    await expectPagesToLoad(page, {
      '/': 'Events',
      '/event-editor': 'New event',
      '/subscribe': 'Subscribe',
      '/settings': 'Settings',
      '/sync': 'Sync status',
    });
  });

  test('each screen of an event loads from its URL with its title', async ({ page, account }) => {
    const { event, items, attendees } = await seedEvent(account.client, LOAN);
    const eventPath = `/events/${event.id}`;

    await expectPagesToLoad(page, {
      [`${eventPath}/gear`]: event.name,
      [`${eventPath}/people`]: event.name,
      [`${eventPath}/activity`]: event.name,
      [`${eventPath}/items/${items.Tripod.id}`]: 'Tripod',
      [`${eventPath}/item-editor`]: 'New item',
      [`${eventPath}/my-gear`]: 'Add from my gear',
      [`${eventPath}/attendees/${attendees.Dana.id}`]: 'Dana',
      [`${eventPath}/attendees/${attendees.Dana.id}/assign`]: 'Assign items',
      [`${eventPath}/attendee-editor`]: 'New attendee',
      [`${eventPath}/paste-names`]: 'Paste names',
      [`${eventPath}/import/items`]: 'Import gear',
      [`${eventPath}/scan`]: 'Scan',
      [`${eventPath}/gear-check`]: 'Gear check',
      [`${eventPath}/labels`]: 'Print labels',
      [`${eventPath}/report`]: 'Report',
    });
  });

  test('a selection of 499 labels survives a reload', async ({ page, account }) => {
    const items = Array.from({ length: 500 }, (_value, index) => `Lens ${index + 1}`);
    await openEventPage(page, account, { items });
    await page.getByRole('checkbox', { name: 'Select all' }).click();
    await page.getByRole('checkbox', { name: 'Select Lens 1', exact: true }).click();
    await getButton(page, 'Print labels (499)').click();
    await page.waitForURL(/labels/);

    await page.reload();

    await expect(page.getByText('499 of 500 selected')).toBeVisible();
  });

  test('an unknown path leads to Events', async ({ page, account: _account }) => {
    await page.goto('/no/such/page');

    await expectPage(page, '/', 'Events');
  });

  test('a malformed id shows Not found', async ({ page, account: _account }) => {
    await page.goto('/events/123/items/456');

    await expect(page.getByRole('heading', { name: 'Not found' })).toBeVisible();
  });

  test('a link that is opened while signed out is followed after signing in', async ({ page }) => {
    const { client, credentials } = await createAccount();
    const { event } = await seedEvent(client, LOAN);
    await page.goto(`/events/${event.id}/report`);

    await page.getByRole('textbox', { name: 'Email' }).fill(credentials.email);
    await page.getByLabel('Password', { exact: true }).fill(credentials.password);
    await page.keyboard.press('Enter');

    await expectPage(page, `/events/${event.id}/report`, 'Report');
  });
});

test.describe('history', () => {
  test('Back and Forward step through tabs and screens', async ({ page, account }) => {
    const { event } = await openEventPage(page, account, LOAN);
    await page.getByRole('tab', { name: 'People' }).click();
    await getButton(page, 'Report').click();
    await page.waitForURL(/report/);

    await page.goBack();
    await expectPage(page, `/events/${event.id}/people`, event.name);
    await page.goBack();
    await expect(page.getByRole('tab', { name: 'Gear', selected: true })).toBeVisible();
    await page.goForward();
    await expect(page.getByRole('tab', { name: 'People', selected: true })).toBeVisible();
    await page.goForward();
    await expectPage(page, `/events/${event.id}/report`, 'Report');
  });

  test('Back stays on Sign-in after signing out', async ({ page, account }) => {
    await openEventPage(page, account, LOAN);
    await getButton(page, /^Settings/).click();
    await getButton(page, 'Sign out').click();
    await getButton(page.getByRole('dialog'), 'Sign out').click();
    await page.waitForURL('/sign-in');

    await page.goBack();

    await expectPage(page, '/sign-in', 'Sign in');
  });

  test('adding gear from another tab returns to the Gear tab’s URL', async ({ page, account }) => {
    await seedEvent(account.client, { items: ['Flash'], status: 'closed' });
    const { event } = await seedEvent(account.client, LOAN);
    await page.goto(`/events/${event.id}/people`);
    await getButton(page, 'Event menu').click();
    await getButton(page.getByRole('dialog'), 'Add from my gear').click();

    await getButton(page, 'Add 1 item').click();

    await expect(getButton(page, 'Check out Flash')).toBeVisible();
    await expectPage(page, `/events/${event.id}/gear`, event.name);
  });

  test('Back works after a reload', async ({ page, account }) => {
    const { event } = await openEventPage(page, account, LOAN);
    await getButton(page, 'Report').click();
    await page.waitForURL(/report/);
    await page.reload();
    await expectPage(page, `/events/${event.id}/report`, 'Report');

    await page.goBack();

    await expectPage(page, `/events/${event.id}/gear`, event.name);
  });
});
