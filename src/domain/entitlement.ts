import { millisecondsInDay, monthsInYear } from 'date-fns/constants';

import type { Entitlement, Event } from '@/types/models';
import { formatCalendarDate } from '@/utils/calendarDates';

const GRACE_PERIOD_MS = 3 * millisecondsInDay;

export const NO_ENTITLEMENT: Entitlement = { active: false, plan: null, expiresAt: null };

/** `grace`: the entitlement has expired, and the store has not yet said whether it was renewed. */
type EntitlementStatus = 'active' | 'grace' | 'lapsed' | 'none';

export function getGraceEndMs(expiresAt: string): number {
  return Date.parse(expiresAt) + GRACE_PERIOD_MS;
}

/** Evaluates the store's last answer, however old, at the time `nowMs`. */
export function getEntitlementStatus(
  { active, expiresAt }: Entitlement,
  nowMs: number,
): EntitlementStatus {
  if (expiresAt === null) return active ? 'active' : 'none';
  if (!active || nowMs > getGraceEndMs(expiresAt)) return 'lapsed';
  return nowMs > Date.parse(expiresAt) ? 'grace' : 'active';
}

export function canLend(entitlement: Entitlement, nowMs: number): boolean {
  const status = getEntitlementStatus(entitlement, nowMs);
  return status === 'active' || status === 'grace';
}

/** Whether `expiresAt` falls on one of the event's days, in the device's time zone. */
export function expiresDuringEvent(
  expiresAt: string,
  { startDate, endDate }: Pick<Event, 'startDate' | 'endDate'>,
): boolean {
  const firstDate = startDate ?? endDate;
  const lastDate = endDate ?? startDate;
  if (firstDate === null || lastDate === null) return false;
  const expiryDate = formatCalendarDate(new Date(expiresAt));
  return firstDate <= expiryDate && expiryDate <= lastDate;
}

/** Rounded down, so that the saving is never overstated. */
export function getAnnualSavingPercent(monthlyPrice: number, annualPrice: number): number {
  return Math.max(0, Math.floor(100 - (100 * annualPrice) / (monthsInYear * monthlyPrice)));
}
