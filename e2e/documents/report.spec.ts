import { expect, test } from '@playwright/test';

import { buildReportDocument } from '@/documents/report/reportDocument';
import { buildReport } from '@/domain/report';
import {
  buildAttendee,
  buildEvent,
  buildEventView,
  buildItem,
  buildLoanEntry,
} from '@tests/support/factories';

import { extractLogicalText, extractPageTexts, printToPdf } from './pdf';
import { IOS_PDF_OPTIONS, LONG_NAMES } from './samples';

const NOW_MS = Date.parse('2026-04-12T18:00:00Z');

function buildDocument(records, paper = 'a4') {
  return buildReportDocument(buildReport(buildEventView(records), NOW_MS), paper);
}

/** For each name: an attendee and an item, lent, returned with a note, and lent again. */
function buildRecords(names) {
  const attendees = names.map((name) => buildAttendee({ name }));
  const items = attendees.map(({ id, name }) =>
    buildItem({ name, makeModel: name, serial: name, holderId: id }),
  );
  const entries = items.flatMap(({ id: itemId, holderId, name }) => [
    buildLoanEntry({ itemId, attendeeId: holderId }),
    buildLoanEntry({ itemId, fromAttendeeId: holderId, note: name }),
    buildLoanEntry({ itemId, attendeeId: holderId }),
  ]);
  return { event: buildEvent({ name: names[0] }), attendees, items, entries };
}

test('lists only the item that is still out under Outstanding', async ({ page }) => {
  const lee = buildAttendee({ name: 'Lee Park' });
  const remote = buildItem({ name: 'Wireless remote', serial: 'R-0042', holderId: lee.id });
  const records = {
    event: buildEvent({ status: 'closed' }),
    attendees: [lee],
    items: [remote, buildItem({ name: 'Carbon tripod' })],
    entries: [buildLoanEntry({ itemId: remote.id, attendeeId: lee.id })],
  };

  const [pageText] = extractPageTexts(await printToPdf(page, buildDocument(records)));

  const [, outstandingText] = pageText.match(/Outstanding Item Code (.*) By item/);
  expect(outstandingText).toContain(`Wireless remote ${remote.labelCode} R-0042 Lee Park`);
  expect(outstandingText).not.toContain('Carbon tripod');
});

test('says that nothing is outstanding in an event without loans', async ({ page }) => {
  const pdf = await printToPdf(page, buildDocument({ items: [buildItem()] }));

  expect(extractPageTexts(pdf)).toEqual([expect.stringContaining('Nothing is outstanding')]);
});

test('names both holders of an item on which two devices disagree', async ({ page }) => {
  const attendees = [buildAttendee({ name: 'Dana' }), buildAttendee({ name: 'Lee' })];
  const item = buildItem({ holderId: attendees[0].id });
  const entries = attendees.map(({ id }) => buildLoanEntry({ itemId: item.id, attendeeId: id }));

  const pdf = await printToPdf(page, buildDocument({ attendees, items: [item], entries }));

  expect(extractPageTexts(pdf)[0]).toContain(`Two devices disagree ${item.labelCode} Dana Lee`);
});

test('creates no element from markup in any field', async ({ page }) => {
  await page.setContent(buildDocument(buildRecords(Array(20).fill('<b>&'))).html);

  await expect(page.locator('b')).toHaveCount(0);
});

for (const name of ['<b>&amp;', '{{count}}$t(a)', 'Объектив', '望遠レンズ', 'עדשה', 'عدسة']) {
  test(`prints the name ${name} as typed`, async ({ page }) => {
    const pdf = await printToPdf(page, buildDocument({ items: [buildItem({ name })] }));

    expect(extractLogicalText(pdf)).toContain(name);
  });
}

test('repeats the column headers on every page of a table', async ({ page }) => {
  const items = Array.from({ length: 100 }, () => buildItem({ name: 'Speedlight' }));

  const pageTexts = extractPageTexts(await printToPdf(page, buildDocument({ items })));

  const tablePageTexts = pageTexts.filter((text) => text.includes('Speedlight'));
  expect(tablePageTexts.length).toBeGreaterThan(2);
  for (const text of tablePageTexts) {
    expect(text).toContain('Item Code Serial number Status Loans Time out Speedlight');
  }
});

for (const paper of ['a4', 'letter']) {
  for (const [nameLength, names] of Object.entries({ short: ['Body A'], long: LONG_NAMES })) {
    test(`overflows no ${paper} page with ${nameLength} names at the iOS scale`, async ({
      page,
    }) => {
      const records = buildRecords(
        Array.from({ length: 40 }, (_, index) => names[index % names.length]),
      );

      const pdf = await printToPdf(page, buildDocument(records, paper), IOS_PDF_OPTIONS);

      const pageTexts = extractPageTexts(pdf);
      expect(pageTexts.at(-1)).toContain(`Page ${pageTexts.length} of ${pageTexts.length}`);
    });
  }
}
