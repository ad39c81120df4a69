import { seedHandover } from '@tests/support/seed';

import { DESKTOP_VIEWPORT } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { waitForStableLayout } from '../support/layout';
import { openEventPage } from '../support/pages';

const WORKSHOP = {
  attendees: ['Dana', 'Lee'],
  items: ['Body', 'Flash', { name: 'Lens', holder: 'Lee' }, { name: 'Tripod', holder: 'Dana' }],
};

test.use({ viewport: DESKTOP_VIEWPORT });

async function openGearTable(page, account, eventOptions = WORKSHOP) {
  const seeded = await openEventPage(page, account, eventOptions);
  await getItemRows(page).first().waitFor();
  await waitForStableLayout(page);
  return seeded;
}

function getItemRows(page) {
  return page.getByRole('row').filter({ hasText: /Available|On loan/ });
}

test('sorts by the column whose header is clicked', async ({ page, account }) => {
  await openGearTable(page, account);

  await page.getByRole('button', { name: 'Status', exact: true }).click();

  await expect(getItemRows(page)).toHaveText([/Tripod/, /Lens/, /Body/, /Flash/]);
  await expect(page.getByRole('columnheader', { name: 'Status' })).toHaveAttribute(
    'aria-sort',
    'ascending',
  );
});

test('swaps an item from its row', async ({ page, account }) => {
  await openGearTable(page, account);

  await page.getByRole('button', { name: 'Swap Lens' }).click();
  await page.getByRole('dialog').getByRole('button', { name: /Dana/ }).click();

  await expect(page.getByRole('row', { name: /Lens/ })).toContainText('On loan – Dana');
});

test('treats a double click on Check in as one check-in', async ({ page, account }) => {
  await openGearTable(page, account);

  await page.getByRole('button', { name: 'Check in Lens' }).dblclick();

  await expect(page.getByRole('row', { name: /Lens/ })).toContainText('Available');
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('checks out the available items of a selection', async ({ page, account }) => {
  await openGearTable(page, account);
  await page.getByRole('checkbox', { name: 'Select all' }).click();

  await page.getByRole('button', { name: 'Check out (2)' }).click();
  await page.getByRole('radio', { name: /Dana/ }).click();
  await page.getByRole('button', { name: 'Check out to Dana' }).click();

  await expect(getItemRows(page)).toHaveText([/Dana/, /Dana/, /Lee/, /Dana/]);
});

test('checks in the loaned items of a selection', async ({ page, account }) => {
  await openGearTable(page, account);
  await page.getByRole('checkbox', { name: 'Select all' }).click();

  await page.getByRole('button', { name: 'Check in (2)' }).click();

  await expect(page.getByRole('table').getByText('Available')).toHaveCount(4);
});

test('prints labels for items selected across searches', async ({ page, account }) => {
  const { items } = await openGearTable(page, account);
  await page.getByRole('checkbox', { name: 'Select Body' }).click();
  await page.getByRole('searchbox').fill('tripod');
  await page.getByRole('checkbox', { name: 'Select all' }).click();

  await page.getByRole('button', { name: 'Print labels (2)' }).click();

  await expect(page).toHaveURL(
    (url) =>
      url.searchParams.get('labelCodes') === `${items.Body.labelCode}-${items.Tripod.labelCode}`,
  );
});

test('selects a row with the Space key', async ({ page, account }) => {
  await openGearTable(page, account);
  const checkbox = page.getByRole('checkbox', { name: 'Select Body' });

  await checkbox.press('Space');

  await expect(checkbox).toBeChecked();
});

test('has no loan actions in a closed event', async ({ page, account }) => {
  await openGearTable(page, account, { ...WORKSHOP, status: 'closed' });

  await page.getByRole('checkbox', { name: 'Select all' }).click();

  await expect(page.getByRole('button', { name: 'Print labels (4)' })).toBeVisible();
  await expect(page.getByRole('button', { name: /Check in|Check out|Swap/ })).toHaveCount(0);
});

test('renders only the rows near the viewport of a long table', async ({ page, account }) => {
  const items = Array.from({ length: 500 }, (_value, index) => `Lens ${index + 1}`);
  await openGearTable(page, account, { items });

  await page.getByRole('table').hover();
  await page.mouse.wheel(0, 50_000);

  await expect(page.getByText('Lens 500')).toBeInViewport();
  expect(await getItemRows(page).count()).toBeLessThan(100);
});

test('shows another device’s checkout under Who has what', async ({ page, account }) => {
  const { items, attendees } = await openGearTable(page, account);
  const panel = page.getByRole('region', { name: 'Who has what' });

  await seedHandover(account.client, items.Body, { to: attendees.Lee });

  await expect(panel.getByRole('button', { name: /Lee/ })).toHaveText(/2 items.*Body.*Lens/);
});

test('is out of the keyboard’s reach behind another tab', async ({ page, account }) => {
  await openGearTable(page, account);

  await page.getByRole('tab', { name: 'Activity' }).click();
  await page
    .getByRole('button', { name: /Out to/ })
    .first()
    .waitFor();
  await page.keyboard.press('Tab');

  await expect(page.locator(':focus')).toContainText('Out to');
});
