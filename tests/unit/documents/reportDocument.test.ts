/** @jest-environment <rootDir>/tests/support/timeZoneEnvironment.js */
import { buildReportDocument } from '@/documents/report/reportDocument';
import { buildReport } from '@/domain/report';
import {
  buildAttendee,
  buildEvent,
  buildEventView,
  buildItem,
  buildLoanEntry,
} from '@tests/support/factories';

function buildDocument(records, exportedAt = '2026-12-01T12:00:00Z') {
  return buildReportDocument(buildReport(buildEventView(records), Date.parse(exportedAt)), 'a4');
}

function buildLoanRecords(startedAt, endedAt, { note = '', ...itemFields } = {}) {
  const attendee = buildAttendee();
  const item = buildItem(itemFields);
  const entries = [
    buildLoanEntry({ itemId: item.id, attendeeId: attendee.id, at: startedAt }),
    buildLoanEntry({ itemId: item.id, fromAttendeeId: attendee.id, at: endedAt, note }),
  ];
  return { items: [item], attendees: [attendee], entries };
}

/** Formats `YYYY-MM-DD` in the machine's locale, independently of the time zone under test. */
function formatExpectedDate(calendarDate) {
  const options = { day: 'numeric', month: 'short', year: 'numeric', timeZone: 'UTC' };
  return new Date(calendarDate).toLocaleDateString(undefined, options);
}

describe.each([
  { offset: 'UTC-10', timeZone: 'Pacific/Honolulu', instant: '2026-03-12T23:30:00-10:00' },
  { offset: 'UTC+13', timeZone: 'Pacific/Tongatapu', instant: '2026-03-12T00:30:00+13:00' },
])('a report in $offset', ({ timeZone, instant }) => {
  beforeEach(() => setTimeZone(timeZone));

  it("keeps the event's calendar dates", () => {
    const { html } = buildDocument({
      event: buildEvent({ startDate: '2026-03-12', endDate: '2026-03-15' }),
    });

    expect(html).toContain(
      `${formatExpectedDate('2026-03-12')} – ${formatExpectedDate('2026-03-15')}`,
    );
  });

  it('shows a handover on its local day', () => {
    const { html } = buildDocument(buildLoanRecords(instant, instant));

    expect(html).toContain(formatExpectedDate('2026-03-12'));
  });

  it('names the time zone', () => {
    expect(buildDocument({}).html).toContain(timeZone);
  });

  it('is named after the event and the local day of export', () => {
    expect(buildDocument({}, instant).baseName).toBe(
      'Spring-Coast-Workshop-loan-report-2026-03-12',
    );
  });
});

describe('a loan from midnight to 03:00 across a clock change', () => {
  beforeEach(() => setTimeZone('Europe/London'));

  it.each([
    ['2 h', 'forward', '2026-03-29T00:00:00Z', '2026-03-29T03:00:00+01:00'],
    ['4 h', 'back', '2026-10-25T00:00:00+01:00', '2026-10-25T03:00:00Z'],
  ])('lasts %s when the clocks go %s', (expected, _direction, startedAt, endedAt) => {
    expect(buildDocument(buildLoanRecords(startedAt, endedAt)).html).toContain(
      `1 loan · ${expected}<`,
    );
  });
});

describe('a report with a completed loan', () => {
  it.each([
    ['a check-in note', { note: 'Cracked filter' }, 'Cracked filter'],
    ['that the item is retired', { state: 'retired' }, 'Retired'],
    ['that the item is deleted', { deletedAt: '2026-03-13T08:00:00Z' }, 'Deleted'],
  ])('shows %s', (_description, fields, expected) => {
    const records = buildLoanRecords('2026-03-12T08:00:00Z', '2026-03-12T09:00:00Z', fields);

    expect(buildDocument(records).html).toContain(`>${expected}<`);
  });
});
