import { DESKTOP_VIEWPORT } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { typeScan } from '../support/keyboardScanner';
import { clickButton } from '../support/lendingSteps';
import { openEventPage } from '../support/pages';

const LENS_SCAN = 'GEAR:7KQ2M9XD';
const TRIPOD_SCAN = 'GEAR:X2LF7GUA';

test.use({ viewport: DESKTOP_VIEWPORT });

test.beforeEach(async ({ page, account }) => {
  await openEventPage(page, account, {
    items: [
      { name: '50mm', labelCode: '7KQ2M9XD' },
      { name: 'Tripod', labelCode: 'X2LF7GUA', holder: 'Dana' },
    ],
    attendees: ['Dana', 'Lee'],
  });
  await page.getByRole('button', { name: 'Check out 50mm' }).waitFor();
});

test('lends a typed label from the event page without the mouse', async ({ page }) => {
  await typeScan(page, LENS_SCAN);
  await expect(page.getByRole('searchbox', { name: 'Find or add a person' })).toBeFocused();

  await page.keyboard.type('lee\n\n');

  await expect(page.getByText('On loan – Lee')).toBeVisible();
});

test('leaves the query of a focused search field unchanged', async ({ page }) => {
  const searchField = page.getByPlaceholder(/^Search/).filter({ visible: true });
  await searchField.fill('50');

  await typeScan(page, TRIPOD_SCAN);

  await expect(page.getByRole('dialog')).toContainText('On loan – Dana');
  await expect(searchField).toHaveValue('50');
});

test('does not press a focused button with its Enter', async ({ page }) => {
  await page.getByRole('button', { name: 'Check in Tripod' }).focus();

  await typeScan(page, LENS_SCAN);
  await page.getByRole('dialog', { name: 'Check out 50mm' }).waitFor();
  await page.keyboard.press('Escape');

  await expect(page.getByText('On loan – Dana')).toBeVisible();
});

test('handles a typed label on an item’s page', async ({ page }) => {
  await page.getByText('50mm', { exact: true }).filter({ visible: true }).click();
  await page.getByRole('heading', { name: '50mm' }).waitFor();

  await typeScan(page, TRIPOD_SCAN);

  await expect(page.getByRole('dialog')).toContainText('On loan – Dana');
});

test('rejects another barcode', async ({ page }) => {
  await typeScan(page, '4549292037692');

  await expect(page.getByText('Not a gear label').first()).toBeVisible();
});

test('keeps an open dialog when another label is typed', async ({ page }) => {
  await typeScan(page, LENS_SCAN);
  await page.getByRole('dialog').waitFor();

  await typeScan(page, TRIPOD_SCAN);

  await expect(page.getByText('Finish this step first').first()).toBeVisible();
  await expect(page.getByRole('dialog', { name: 'Check out 50mm' })).toBeVisible();
});

test('follows the scanner’s mode while the scanner covers the event page', async ({ page }) => {
  await clickButton(page, 'Scan');
  await page.getByRole('radio', { name: 'Quick check-in' }).click();

  await typeScan(page, TRIPOD_SCAN);

  await expect(page.getByText('Everything is back')).toBeVisible();
});
