import { getChanges } from '@/services/eventService';
import { buildCredentials } from '@tests/support/accounts';
import { seedEvent, seedHandover } from '@tests/support/seed';

import { createAccount, storeSession } from '../support/accounts';
import { test as cameraTest } from '../support/cameraFixtures';
import { startDeployment } from '../support/deployment';
import { DESKTOP_VIEWPORT } from '../support/environment';
import { expect } from '../support/fixtures';
import {
  addItemAndCaptureQrCode,
  checkInScannedItem,
  checkOutToFirstPerson,
  clickButton,
  createAndOpenEvent,
  signUpAndSubscribe,
  swapToNewPerson,
} from '../support/lendingSteps';

const test = cameraTest.extend({
  sites: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
    async ({}, provide) => {
      const deployment = await startDeployment(2);
      await provide(deployment.sites);
      await deployment.stop();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ sites }, provide) => provide(sites[0].url),

  /** A signed-in account with one event. Body B is on loan to Lee. */
  workshop: async ({ sites, context }, provide) => {
    const account = await createAccount({ apiUrl: sites[0].apiUrl });
    const seeded = await seedEvent(account.client, {
      items: ['50mm', 'Body A', { name: 'Body B', holder: 'Lee' }, 'Flash', 'Tripod'],
      attendees: ['Dana', 'Lee'],
    });
    await storeSession(context, account.session);
    await provide({ ...account, ...seeded, path: `/events/${seeded.event.id}/gear` });
  },

  /** The "Who has what" panel of a desktop browser that uses the second API process. */
  desktopPanel: async ({ browser, sites, workshop }, provide) => {
    const context = await browser.newContext({ viewport: DESKTOP_VIEWPORT });
    await storeSession(context, workshop.session);
    const page = await context.newPage();
    await page.goto(sites[1].url + workshop.path);
    await page.getByRole('button', { name: 'Sync status: Live' }).waitFor();
    await provide(page.getByRole('region', { name: 'Who has what' }));
    await context.close();
  },
});

test.describe.configure({ mode: 'default' });

function getItemRow(page, itemName) {
  return page.getByRole('button', { name: new RegExp(`^${itemName}`) });
}

async function checkOutToDana(page, itemName) {
  await getItemRow(page, itemName).click();
  await clickButton(page, 'Check out');
  await page.getByRole('radio', { name: /Dana/ }).click();
  await clickButton(page, 'Check out to Dana');
  await clickButton(page, 'Back');
}

async function openForOfflineUse(page, path) {
  await page.goto(path);
  await getItemRow(page, '50mm').waitFor();
  await page.evaluate(() => navigator.serviceWorker.ready);
}

test('lends, swaps and checks in an item from sign-up onwards', async ({ page, camera, sites }) => {
  await signUpAndSubscribe(page, buildCredentials(), sites[0].apiUrl);
  await createAndOpenEvent(page, 'Spring Coast Workshop');
  camera.showQrCode(await addItemAndCaptureQrCode(page, '50mm'));

  await checkOutToFirstPerson(page, camera, 'Dana');
  await swapToNewPerson(page, camera, 'Lee');
  await checkInScannedItem(page, camera);

  await page.getByRole('tab', { name: 'Activity' }).click();
  await expect(page.getByText(/^(Out to Dana|Swap: Dana → Lee|In from Lee)/)).toHaveCount(3);
});

test('scans without a request to another host or a policy violation', async ({
  context,
  page,
  camera,
  sites,
  workshop,
}) => {
  const origins = new Set();
  const violations = [];
  context.on('request', (request) => origins.add(new URL(request.url()).origin));
  context.on('console', (message) => {
    if (message.text().includes('Content Security Policy')) violations.push(message.text());
  });
  camera.showLabel(workshop.items['Body B'].labelCode);

  await page.goto(workshop.path);
  await checkInScannedItem(page, camera);

  expect({ origins: [...origins], violations }).toEqual({
    origins: [sites[0].url],
    violations: [],
  });
});

test('starts and scans with no network', async ({ context, page, camera, workshop }) => {
  await openForOfflineUse(page, workshop.path);
  camera.showLabel(workshop.items['Body B'].labelCode);

  await context.setOffline(true);
  await page.reload();
  await checkInScannedItem(page, camera);

  await expect(getItemRow(page, 'Body B')).toContainText(/Available.*Pending sync/);
});

test('shows a checkout on a desktop that uses another API process', async ({
  page,
  workshop,
  desktopPanel,
}) => {
  await page.goto(workshop.path);

  await checkOutToDana(page, '50mm');

  await expect(desktopPanel).toContainText(/Dana.*50mm/);
});

test('shows an offline checkout on the desktop after the phone reconnects', async ({
  context,
  page,
  workshop,
  desktopPanel,
}) => {
  await openForOfflineUse(page, workshop.path);
  await context.setOffline(true);
  await checkOutToDana(page, '50mm');
  await expect(getItemRow(page, '50mm')).toContainText('Pending sync');

  await context.setOffline(false);

  await expect(desktopPanel).toContainText(/Dana.*50mm/);
  await expect(getItemRow(page, '50mm')).not.toContainText('Pending sync');
});

test('keeps the screen current when WebSockets are blocked', async ({
  context,
  page,
  workshop,
}) => {
  await context.routeWebSocket(/\/live$/, (socket) => socket.close());
  await page.goto(workshop.path);
  await expect(getItemRow(page, '50mm')).toContainText('Available');

  await seedHandover(workshop.client, workshop.items['50mm'], { to: workshop.attendees.Dana });

  await expect(getItemRow(page, '50mm')).toContainText('On loan – Dana');
});

test('stores each loan of two offline tabs exactly once', async ({ context, page, workshop }) => {
  const secondPage = await context.newPage();
  await openForOfflineUse(page, workshop.path);
  await openForOfflineUse(secondPage, workshop.path);
  await context.setOffline(true);

  await Promise.all([checkOutToDana(page, '50mm'), checkOutToDana(secondPage, 'Body A')]);
  await Promise.all([checkOutToDana(page, 'Flash'), checkOutToDana(secondPage, 'Tripod')]);
  await secondPage.close();
  await context.setOffline(false);

  async function getLentItemIds() {
    const { loans } = await getChanges(workshop.client, workshop.event.id, workshop.event.revision);
    return loans.map((entry) => entry.itemId).sort();
  }
  const expectedIds = ['50mm', 'Body A', 'Flash', 'Tripod'].map((name) => workshop.items[name].id);
  await expect.poll(getLentItemIds).toEqual(expectedIds.sort());
});
