import {
  findCurrentPeriod,
  findLastPeriod,
  findPeriodEndedBy,
  getAttendeePeriods,
  getDurationMs,
  getHoldingPeriods,
  groupIntoLoans,
} from '@/domain/loanHistory';
import { buildLoanEntry } from '@tests/support/factories';

const buildCheckout = (attendeeId, fields = {}) =>
  buildLoanEntry({ itemId: 'lens', attendeeId, ...fields });
const buildCheckIn = (fromAttendeeId, fields = {}) =>
  buildLoanEntry({ itemId: 'lens', fromAttendeeId, ...fields });
const buildSwap = (fromAttendeeId, attendeeId) => buildCheckout(attendeeId, { fromAttendeeId });

describe('getHoldingPeriods', () => {
  it('ends a period at its check-in, with the check-in note', () => {
    const entries = [buildCheckout('dana'), buildCheckIn('dana', { note: 'Scratched hood' })];

    expect(getHoldingPeriods(entries)).toMatchObject([
      {
        holderId: 'dana',
        startedAt: entries[0].at,
        endedAt: entries[1].at,
        endAction: 'in',
        notes: ['Scratched hood'],
      },
    ]);
  });

  it('links both holders of a swap', () => {
    const entries = [buildCheckout('dana'), buildSwap('dana', 'lee')];

    expect(getHoldingPeriods(entries)).toMatchObject([
      { holderId: 'dana', endAction: 'swap', nextHolderId: 'lee' },
      { holderId: 'lee', previousHolderId: 'dana', endedAt: null },
    ]);
  });

  it('keeps a period open when its check-in is undone', () => {
    const checkout = buildCheckout('dana');
    const checkIn = buildCheckIn('dana');
    const undo = buildCheckout('dana', { revertsId: checkIn.id });

    expect(getHoldingPeriods([checkout, checkIn, undo])).toMatchObject([
      { startedAt: checkout.at, endedAt: null },
    ]);
  });

  it('keeps an undone entry when another entry lies between it and its undo', () => {
    const checkout = buildCheckout('dana');
    const entries = [
      checkout,
      buildSwap('dana', 'lee'),
      buildCheckIn('dana', { revertsId: checkout.id }),
    ];

    expect(getHoldingPeriods(entries)).toMatchObject([{ holderId: 'dana' }, { holderId: 'lee' }]);
  });

  it('reads consecutive checkouts to different attendees as a swap', () => {
    const entries = [buildCheckout('dana'), buildCheckout('lee')];

    expect(getHoldingPeriods(entries)).toMatchObject([
      { holderId: 'dana', endAction: 'swap' },
      { holderId: 'lee', endedAt: null },
    ]);
  });

  it('ignores a second checkout to the same attendee', () => {
    expect(getHoldingPeriods([buildCheckout('dana'), buildCheckout('dana')])).toHaveLength(1);
  });

  it('keeps the note of a duplicate check-in without extending the period', () => {
    const entries = [
      buildCheckout('dana'),
      buildCheckIn('dana'),
      buildCheckIn('dana', { note: 'Sand' }),
    ];

    expect(getHoldingPeriods(entries)).toMatchObject([{ endedAt: entries[1].at, notes: ['Sand'] }]);
  });
});

describe('groupIntoLoans', () => {
  it('continues a loan across a swap', () => {
    const entries = [buildCheckout('dana'), buildSwap('dana', 'lee'), buildCheckIn('lee')];

    expect(groupIntoLoans(getHoldingPeriods(entries))).toMatchObject([
      { startedAt: entries[0].at, endedAt: entries[2].at },
    ]);
  });

  it('starts a new loan at a swap that follows a check-in from another device', () => {
    const entries = [buildCheckout('dana'), buildCheckIn('dana'), buildSwap('dana', 'lee')];

    expect(groupIntoLoans(getHoldingPeriods(entries))).toHaveLength(2);
  });
});

describe('period lookups', () => {
  it("lists an attendee's periods across items, oldest first", () => {
    const tripodEntries = [buildCheckout('dana', { itemId: 'tripod' })];
    const lensEntries = [buildCheckout('lee'), buildSwap('lee', 'dana')];
    const entriesByItemId = new Map([
      ['lens', lensEntries],
      ['tripod', tripodEntries],
    ]);

    expect(getAttendeePeriods(entriesByItemId, 'dana')).toMatchObject([
      { itemId: 'tripod' },
      { itemId: 'lens' },
    ]);
  });

  it("finds the recorded holder's period in a holder conflict", () => {
    const entries = [buildCheckout('dana'), buildCheckout('lee')];

    expect(findCurrentPeriod({ holderId: 'dana' }, entries).startedAt).toBe(entries[0].at);
  });

  it('finds the last holder of a returned item', () => {
    const entries = [buildCheckout('dana'), buildSwap('dana', 'lee'), buildCheckIn('lee')];

    expect(findLastPeriod(entries).holderId).toBe('lee');
  });

  it('finds the period that a check-in ended', () => {
    const entries = [buildCheckout('dana'), buildCheckIn('dana'), buildCheckout('lee')];

    expect(findPeriodEndedBy(entries, entries[1].id).holderId).toBe('dana');
  });
});

describe('getDurationMs', () => {
  it('is zero for an open period that starts in the future', () => {
    const period = { startedAt: '2026-03-12T10:05:00Z', endedAt: null };

    expect(getDurationMs(period, Date.parse('2026-03-12T10:00:00Z'))).toBe(0);
  });
});
