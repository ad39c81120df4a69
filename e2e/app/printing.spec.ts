import { seedEvent } from '@tests/support/seed';

import { decodeQrCodes, extractPageTexts, printToPdf } from '../documents/pdf';
import { expect, test } from '../support/fixtures';

const EVENT = { attendees: ['Lee'], items: [{ name: 'Wireless remote', holder: 'Lee' }] };

/** Headless Chromium has no print dialog, so this records what each `print()` call would show. */
async function recordPrintJobs(page) {
  const printJobs = [];
  await page.exposeFunction('recordPrintJob', (printJob) => printJobs.push(printJob));
  await page.addInitScript(() => {
    window.onbeforeprint = async () => {
      await top.recordPrintJob({
        title: top.document.title,
        html: `<!DOCTYPE html>${document.documentElement.outerHTML}`,
      });
      // Closing a real dialog fires this event, and headless Chromium does not.
      window.dispatchEvent(new Event('afterprint'));
    };
  });
  return printJobs;
}

test("prints a label whose QR code holds the item's code", async ({ page, account }) => {
  const { event, items } = await seedEvent(account.client, EVENT);
  const printJobs = await recordPrintJobs(page);
  await page.goto(`/events/${event.id}/labels`);

  await page.getByRole('button', { name: 'Print 1 label' }).click();

  await expect.poll(() => printJobs).toHaveLength(1);
  const pdf = await printToPdf(await page.context().newPage(), printJobs[0]);
  expect(await decodeQrCodes(pdf)).toMatchObject([
    { payload: `GEAR:${items['Wireless remote'].labelCode}` },
  ]);
});

test('prints the report under its file name, then restores the title', async ({
  page,
  account,
}) => {
  const { event } = await seedEvent(account.client, EVENT);
  const printJobs = await recordPrintJobs(page);
  await page.goto(`/events/${event.id}/report`);

  await page.getByRole('button', { name: 'Export PDF' }).click();

  await expect.poll(() => printJobs[0]?.title).toMatch(/^Spring-Coast-Workshop-loan-report-\d{4}/);
  await expect(page).toHaveTitle('Report · Kitroll');
  const pdf = await printToPdf(await page.context().newPage(), printJobs[0]);
  expect(extractPageTexts(pdf)[0]).toContain('Wireless remote');
});

test('downloads a CSV export', async ({ page, account }) => {
  const { event } = await seedEvent(account.client, EVENT);
  await page.goto(`/events/${event.id}/report`);
  await page.getByRole('button', { name: 'Export CSV' }).click();
  const download = page.waitForEvent('download');

  await page.getByRole('button', { name: 'Export gear as CSV' }).click();

  expect((await download).suggestedFilename()).toMatch(/^Spring-Coast-Workshop-gear-.*\.csv$/);
});
