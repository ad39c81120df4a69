import { seedEvent } from '@tests/support/seed';

import { DESKTOP_VIEWPORT } from '../support/environment';
import { expect, test } from '../support/fixtures';

const LOANS = { attendees: ['Dana'], items: [{ name: 'Lens', holder: 'Dana' }] };

test.use({ viewport: DESKTOP_VIEWPORT });

test.beforeEach(async ({ page, account }) => {
  await seedEvent(account.client, { ...LOANS, name: 'City Lights', status: 'closed' });
  const { event } = await seedEvent(account.client, { ...LOANS, name: 'Spring Coast' });
  await page.goto(`/events/${event.id}/gear`);
});

function getSidebarButton(page, name) {
  return page.getByRole('navigation').getByRole('button', { name });
}

test('marks the event of the page that was loaded', async ({ page }) => {
  await expect(getSidebarButton(page, 'Spring Coast')).toHaveAttribute('aria-current', 'page');
});

test('counts a closed event’s loans as outstanding', async ({ page }) => {
  await expect(getSidebarButton(page, 'Spring Coast')).toContainText('1 on loan');
  await expect(getSidebarButton(page, 'City Lights')).toContainText('1 outstanding');
});

test('returns to the previous event with the browser’s Back', async ({ page }) => {
  await getSidebarButton(page, 'City Lights').click();
  await page.getByRole('heading', { name: 'City Lights' }).waitFor();

  await page.goBack();

  await expect(page.getByRole('heading', { name: 'Spring Coast' })).toBeVisible();
});

test('returns to the current event from one of its screens', async ({ page }) => {
  await page.getByRole('button', { name: 'Report' }).click();

  await getSidebarButton(page, 'Spring Coast').click();

  await expect(page.getByRole('tab', { name: 'Gear' })).toBeVisible();
});

test('lists a new event with the dates that were entered', async ({ page }) => {
  await getSidebarButton(page, 'New event').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Highlands Tour');
  await page.getByLabel('Start date').fill('2040-10-04');
  await page.getByLabel('End date').fill('2040-10-11');

  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await expect(getSidebarButton(page, 'Highlands Tour')).toContainText('4–11 October 2040');
});
