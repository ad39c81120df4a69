import { listEvents } from '@/services/eventService';

import { DESKTOP_VIEWPORT, PHONE_VIEWPORT } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { getButton, openEventPage } from '../support/pages';

const WORKSHOP = { attendees: ['Dana'], items: ['Body', 'Flash', 'Tripod'] };

test.use({ viewport: DESKTOP_VIEWPORT });

test('Tab follows the order of the rows after they are sorted', async ({ page, account }) => {
  await openEventPage(page, account, WORKSHOP);
  await page.getByRole('button', { name: /^Item/ }).click();
  await getButton(page, 'Check out Flash').focus();

  await page.keyboard.press('Tab');

  await expect(page.getByRole('checkbox', { name: 'Select Body' })).toBeFocused();
});

test('Tab reaches the rows below the first screen of a long table', async ({ page, account }) => {
  const items = Array.from({ length: 40 }, (_value, index) => `Lens ${index + 1}`);
  await openEventPage(page, account, { items });
  await getButton(page, 'Check out Lens 1').focus();

  for (const name of items.slice(1, 20)) {
    const checkbox = page.getByRole('checkbox', { name: `Select ${name}`, exact: true });
    await checkbox.waitFor();
    await page.keyboard.press('Tab');
    await expect(checkbox).toBeFocused();
    await getButton(page, `Check out ${name}`).focus();
  }
});

for (const key of ['Enter', 'Space']) {
  test(`${key} selects a tab`, async ({ page, account }) => {
    await openEventPage(page, account, WORKSHOP);

    await page.getByRole('tab', { name: 'People' }).press(key);

    await expect(page.getByRole('tab', { name: 'People', selected: true })).toBeVisible();
  });
}

test.describe('a dialog that Enter opens', () => {
  test.beforeEach(async ({ page, account }) => {
    await openEventPage(page, account, WORKSHOP);
    await getButton(page, 'Check out Flash').press('Enter');
    await expect(page.getByRole('dialog').getByRole('searchbox')).toBeFocused();
  });

  for (const key of ['Tab', 'Shift+Tab']) {
    test(`keeps ${key} inside itself`, async ({ page }) => {
      for (let pressCount = 0; pressCount < 8; pressCount++) await page.keyboard.press(key);

      await expect(page.getByRole('dialog').locator(':focus')).toBeVisible();
    });
  }

  test('closes on Escape, and returns the focus to its button', async ({ page }) => {
    await page.keyboard.press('Escape');

    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(getButton(page, 'Check out Flash')).toBeFocused();
  });
});

test.describe('the date input in UTC−10', () => {
  test.use({ timezoneId: 'Pacific/Honolulu' });

  test('is the browser’s own, and stores the entered day', async ({ page, account }) => {
    await page.goto('/event-editor');
    await page.getByRole('textbox', { name: 'Name' }).fill('Volcano Tour');

    await page.getByLabel('Start date').and(page.locator('[type=date]')).fill('2040-03-01');
    await getButton(page, 'Save').click();

    await expect
      .poll(() => listEvents(account.client))
      .toMatchObject([{ startDate: '2040-03-01' }]);
  });
});

test('a toast leaves the buttons of a tall footer uncovered', async ({ page, account }) => {
  await page.setViewportSize(PHONE_VIEWPORT);
  await openEventPage(page, account, WORKSHOP);
  await getButton(page, /^Flash/).click();
  await getButton(page, 'Check out').click();
  await page.getByRole('radio', { name: 'Dana' }).click();

  await getButton(page, 'Check out to Dana').click();

  await expect(async () => {
    const undoBox = await getButton(page, 'Undo').boundingBox();
    const checkInBox = await getButton(page, 'Check in').boundingBox();
    expect(checkInBox.y - (undoBox.y + undoBox.height)).toBeGreaterThan(0);
  }).toPass();
});
