import { millisecondsInDay } from 'date-fns/constants';

import {
  canLend,
  expiresDuringEvent,
  getAnnualSavingPercent,
  getEntitlementStatus,
  NO_ENTITLEMENT,
} from '@/domain/entitlement';

const EXPIRY_MS = new Date(2026, 2, 14, 23, 30).getTime();
const expiresAt = new Date(EXPIRY_MS).toISOString();
const entitlement = { active: true, plan: 'annual', expiresAt } as const;

describe('a cached entitlement', () => {
  it.each([
    ['active', true, 'at its expiry', 0],
    ['grace', true, 'just after its expiry', 1],
    ['grace', true, '3 days after its expiry', 3 * millisecondsInDay],
    ['lapsed', false, 'more than 3 days after its expiry', 3 * millisecondsInDay + 1],
  ])('is %s, with canLend %s, %s', (expectedStatus, expectedCanLend, _description, offsetMs) => {
    expect(getEntitlementStatus(entitlement, EXPIRY_MS + offsetMs)).toBe(expectedStatus);
    expect(canLend(entitlement, EXPIRY_MS + offsetMs)).toBe(expectedCanLend);
  });

  it('has no grace period once the store reports it inactive', () => {
    expect(canLend({ ...entitlement, active: false }, EXPIRY_MS + 1)).toBe(false);
  });

  it('does not let a user who never subscribed lend', () => {
    expect(canLend(NO_ENTITLEMENT, EXPIRY_MS)).toBe(false);
  });
});

describe('expiresDuringEvent', () => {
  it.each([
    [true, '2026-03-12', '2026-03-15'],
    [true, '2026-03-12', '2026-03-14'],
    [true, '2026-03-14', null],
    [true, null, '2026-03-14'],
    [false, '2026-03-10', '2026-03-13'],
    [false, '2026-03-15', '2026-03-18'],
    [false, null, null],
  ])(
    'is %s for an expiry late on 14 March and the dates %s to %s',
    (expected, startDate, endDate) => {
      expect(expiresDuringEvent(expiresAt, { startDate, endDate })).toBe(expected);
    },
  );
});

describe('getAnnualSavingPercent', () => {
  it('rounds the saving down', () => {
    expect(getAnnualSavingPercent(5, 50)).toBe(16);
  });

  it('is zero when the annual plan costs more', () => {
    expect(getAnnualSavingPercent(5, 70)).toBe(0);
  });
});
