import { expect, test } from '../support/fixtures';
import { waitForStableLayout } from '../support/layout';
import { openEventPage } from '../support/pages';

const ITEM_NAMES = Array.from({ length: 300 }, (_value, index) => `Lens ${index + 1}`);

test.beforeEach(async ({ page, account }) => {
  await openEventPage(page, account, { items: ITEM_NAMES });
  await page.getByText('Lens 1', { exact: true }).hover();
  await waitForStableLayout(page);
  await page.mouse.wheel(0, 3500);
  await page.getByRole('button', { name: 'Lens 50 Available' }).click();
  await page.getByRole('heading', { name: 'Lens 50' }).waitFor();
});

test('keeps the scroll position of a list while another screen covers it', async ({ page }) => {
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('button', { name: 'Lens 50 Available' })).toBeInViewport();
});

test('keeps a covered list virtualised', async ({ page }) => {
  expect(await page.getByText(/^Lens \d+$/).count()).toBeLessThan(60);
});

test('gives screen readers recycled rows in their order', async ({ page, context }) => {
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Lens 50 Available' }).hover();
  await page.mouse.wheel(0, -600);
  await page.getByRole('button', { name: 'Lens 40 Available' }).waitFor();
  await waitForStableLayout(page);

  const devTools = await context.newCDPSession(page);
  const { nodes } = await devTools.send('Accessibility.getFullAXTree');

  const rowNumbers = nodes.flatMap(
    ({ name }) => name?.value?.match(/^Lens (\d+) Available$/)?.[1] ?? [],
  );
  expect(rowNumbers).toContain('40');
  expect(rowNumbers).toEqual(rowNumbers.toSorted((left, right) => left - right));
});
