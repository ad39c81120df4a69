import { millisecondsInHour } from 'date-fns/constants';

import { buildReport } from '@/domain/report';
import {
  buildAttendee,
  buildEventView,
  buildItem,
  buildLoanEntry,
  DELETED_AT,
} from '@tests/support/factories';

const NOW_MS = Date.parse('2026-03-12T18:00:00Z');

const dana = buildAttendee({ name: 'Dana' });
const lee = buildAttendee({ name: 'Lee' });
const lens = buildItem();

function buildHandover(time, fromAttendee, toAttendee, fields = {}) {
  return buildLoanEntry({
    itemId: lens.id,
    at: `2026-03-12T${time}:00Z`,
    fromAttendeeId: fromAttendee?.id ?? null,
    attendeeId: toAttendee?.id ?? null,
    ...fields,
  });
}

function buildLensReport(entries, lensFields = {}, attendees = [dana, lee]) {
  const items = [buildItem({ id: lens.id, ...lensFields })];
  return buildReport(buildEventView({ items, attendees, entries }), NOW_MS);
}

const completedLoan = [buildHandover('08:00', null, dana), buildHandover('10:00', dana, null)];

describe('buildReport', () => {
  it('adds an open loan up to the time of export', () => {
    const report = buildLensReport([...completedLoan, buildHandover('15:00', null, lee)], {
      holderId: lee.id,
    });

    expect(report.itemReports).toMatchObject([
      { loanCount: 2, totalDurationMs: 5 * millisecondsInHour },
    ]);
  });

  it('counts a loan with a swap once', () => {
    const report = buildLensReport([
      buildHandover('08:00', null, dana),
      buildHandover('09:00', dana, lee),
      buildHandover('11:00', lee, null),
    ]);

    expect(report).toMatchObject({ loanCount: 1, totalDurationMs: 3 * millisecondsInHour });
  });

  it('adds no loan and no time for an undone checkout', () => {
    const checkout = buildHandover('08:00', null, dana);

    const report = buildLensReport([
      checkout,
      buildHandover('08:01', dana, null, { revertsId: checkout.id }),
    ]);

    expect(report).toMatchObject({ loanCount: 0, totalDurationMs: 0 });
  });

  it('dates an outstanding item from the handover to its current holder', () => {
    const swap = buildHandover('09:00', dana, lee);

    const report = buildLensReport([buildHandover('08:00', null, dana), swap], {
      holderId: lee.id,
    });

    expect(report.outstandingItems).toMatchObject([{ item: { id: lens.id }, heldSince: swap.at }]);
  });

  it('counts an item that an attendee borrowed twice as one item', () => {
    const report = buildLensReport([...completedLoan, buildHandover('15:00', null, dana)], {
      holderId: dana.id,
    });

    expect(report.attendeeReports).toMatchObject([
      { attendee: dana, borrowedItemCount: 1, heldItemCount: 1 },
      { attendee: lee, borrowedItemCount: 0, heldItemCount: 0 },
    ]);
  });

  it('attributes a check-in note to the attendee who returned the item', () => {
    const report = buildLensReport([
      completedLoan[0],
      buildHandover('10:00', dana, null, { note: 'Cracked' }),
    ]);

    expect(report.periodsWithNotes).toMatchObject([{ holderId: dana.id, notes: ['Cracked'] }]);
  });

  it('includes a deleted item that was lent', () => {
    expect(buildLensReport(completedLoan, { deletedAt: DELETED_AT }).itemReports).toHaveLength(1);
  });

  it('omits a deleted item that was never lent', () => {
    expect(buildLensReport([], { deletedAt: DELETED_AT }).itemReports).toEqual([]);
  });

  it('includes only those deleted attendees who borrowed something', () => {
    const attendees = [dana, lee].map((attendee) => ({ ...attendee, deletedAt: DELETED_AT }));

    const report = buildLensReport(completedLoan, {}, attendees);

    expect(report.attendeeReports).toMatchObject([{ attendee: { name: 'Dana' } }]);
  });

  it('lists an item whose recorded holder disagrees with its latest handover', () => {
    const report = buildLensReport(
      [buildHandover('08:00', null, dana), buildHandover('09:00', null, lee)],
      { holderId: dana.id },
    );

    expect(report.conflicts).toMatchObject([
      { recordedHolderId: dana.id, latestEntry: { attendeeId: lee.id } },
    ]);
  });
});
