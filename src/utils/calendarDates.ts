import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** Reads `YYYY-MM-DD` as local midnight. `new Date` would read it as UTC and can shift the day. */
export function parseCalendarDate(calendarDate: string): Date {
  return parseISO(calendarDate);
}

/** The local day of `date` as `YYYY-MM-DD`. */
export function formatCalendarDate(date: Date): string {
  return formatISO(date, { representation: 'date' });
}
