import { seedEvent } from '@tests/support/seed';

import { test } from '../support/cameraFixtures';
import { DESKTOP_VIEWPORT, PHONE_VIEWPORT } from '../support/environment';
import { expect } from '../support/fixtures';
import { clickButton } from '../support/lendingSteps';

test.use({ viewport: DESKTOP_VIEWPORT });

async function openScanner(page, account) {
  const { event, items } = await seedEvent(account.client, {
    items: [{ name: 'Tripod', holder: 'Dana' }],
    attendees: ['Dana'],
  });
  await page.goto(`/events/${event.id}/scan`);
  return items.Tripod;
}

test('decodes a label without a request to another host', async ({
  page,
  account,
  camera,
  baseURL,
}) => {
  const hostnames = new Set();
  page.on('request', (request) => hostnames.add(new URL(request.url()).hostname));
  const item = await openScanner(page, account);

  await camera.showLabel(item.labelCode);

  await expect(page.getByRole('dialog')).toContainText('On loan – Dana');
  expect([...hostnames]).toEqual([new URL(baseURL).hostname]);
});

test('applies a mode that is chosen after the webcam has started', async ({
  page,
  account,
  camera,
}) => {
  const item = await openScanner(page, account);
  await page.locator('video').waitFor();

  await page.getByRole('radio', { name: 'Quick check-in' }).click();
  await camera.showLabel(item.labelCode);

  await expect(page.getByText('Everything is back')).toBeVisible();
});

test('scans after a retry when the decoder first fails to load', async ({
  page,
  account,
  camera,
}) => {
  await page.route(/\.wasm/, (route) => route.abort());
  const item = await openScanner(page, account);
  await page.getByText('No camera available').waitFor();

  await page.unrouteAll();
  await clickButton(page, 'Try again');
  await camera.showLabel(item.labelCode);

  await expect(page.getByRole('dialog')).toContainText('On loan – Dana');
});

test('explains the browser’s setting when the camera is denied', async ({
  context,
  page,
  account,
}) => {
  await context.clearPermissions();
  await context.grantPermissions([]);

  await openScanner(page, account);

  await expect(page.getByText(/site settings beside your browser’s address bar/)).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Label code' })).toBeVisible();
});

test.describe('the phone layout’s prerendered sheet', () => {
  test.use({ viewport: PHONE_VIEWPORT });

  test('cannot take the focus before a scan', async ({ page, account }) => {
    await openScanner(page, account);
    const button = page.getByRole('button', { name: 'Check in', includeHidden: true });

    await button.focus();

    await expect(button).not.toBeFocused();
  });

  test('takes the focus on a scan', async ({ page, account, camera }) => {
    const item = await openScanner(page, account);

    await camera.showLabel(item.labelCode);

    await expect(page.getByRole('dialog').locator(':focus')).toBeInViewport();
  });

  test('stops intercepting clicks when Escape closes it', async ({ page, account, camera }) => {
    const item = await openScanner(page, account);
    await camera.showLabel(item.labelCode);
    await page.getByRole('dialog').waitFor();

    await page.keyboard.press('Escape');
    await page.getByRole('radio', { name: 'Quick check-in' }).click();

    await expect(page.getByRole('radio', { name: 'Quick check-in' })).toBeChecked();
  });
});
