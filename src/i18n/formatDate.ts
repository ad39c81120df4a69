import { isSameMonth } from 'date-fns/isSameMonth';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { setDate } from 'date-fns/setDate';

import { parseCalendarDate } from '@/utils/calendarDates';

import { i18n } from './i18n';

/** An ISO 8601 timestamp, epoch milliseconds or a Date. */
type Instant = string | number | Date;

const FORMAT_OPTIONS = {
  time: { timeStyle: 'short' },
  longDate: { day: 'numeric', month: 'long' },
  longDateWithYear: { day: 'numeric', month: 'long', year: 'numeric' },
  shortDate: { day: 'numeric', month: 'short' },
  shortDateWithYear: { day: 'numeric', month: 'short', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const formatterCache = new Map<string, Intl.DateTimeFormat>();

function getFormatter(formatName: keyof typeof FORMAT_OPTIONS): Intl.DateTimeFormat {
  // A formatter keeps the time zone of its creation, and the device's zone changes on a tour.
  const cacheKey = `${formatName}/${new Date().getTimezoneOffset()}`;
  const formatter =
    formatterCache.get(cacheKey) ?? new Intl.DateTimeFormat(undefined, FORMAT_OPTIONS[formatName]);
  formatterCache.set(cacheKey, formatter);
  return formatter;
}

/** "09:40", or "9:40 AM", by the device's locale. */
export function formatTime(instant: Instant): string {
  return getFormatter('time').format(new Date(instant));
}

/** "6 February", with the year unless it is the current one. */
export function formatDate(instant: Instant): string {
  const formatName = isThisYear(instant) ? 'longDate' : 'longDateWithYear';
  return getFormatter(formatName).format(new Date(instant));
}

function formatShortDate(instant: Instant): string {
  const formatName = isThisYear(instant) ? 'shortDate' : 'shortDateWithYear';
  return getFormatter(formatName).format(new Date(instant));
}

/** "Today", "Yesterday" or "6 Feb". */
export function formatDay(instant: Instant): string {
  if (isToday(instant)) return i18n.t('time.today');
  if (isYesterday(instant)) return i18n.t('time.yesterday');
  return formatShortDate(instant);
}

/** For use inside a sentence: "09:40" today, otherwise "6 Feb, 19:10". */
export function formatDateTime(instant: Instant): string {
  if (isToday(instant)) return formatTime(instant);
  return `${formatShortDate(instant)}, ${formatTime(instant)}`;
}

/**
 * Formats the 28th, a number that no month has, and replaces it with the two days, because Hermes
 * on iOS mislabels the result of `formatToParts`. Returns null for a locale with other digits.
 */
function formatRangeWithinMonth(
  formatter: Intl.DateTimeFormat,
  start: Date,
  end: Date,
): string | null {
  const parts = formatter.format(setDate(start, 28)).split(/\b28\b/);
  return parts.length === 2 ? parts.join(`${start.getDate()}–${end.getDate()}`) : null;
}

/** "12–15 March" for two `YYYY-MM-DD` dates; an empty string when both are null. */
export function formatDateRange(startDate: string | null, endDate: string | null): string {
  if (startDate === null || endDate === null || startDate === endDate) {
    const onlyDate = startDate ?? endDate;
    return onlyDate === null ? '' : formatDate(parseCalendarDate(onlyDate));
  }

  // Hermes has no Intl.DateTimeFormat.formatRange.
  const start = parseCalendarDate(startDate);
  const end = parseCalendarDate(endDate);
  const isCurrentYear = isThisYear(start) && isThisYear(end);
  const monthRange =
    isSameMonth(start, end) &&
    formatRangeWithinMonth(
      getFormatter(isCurrentYear ? 'longDate' : 'longDateWithYear'),
      start,
      end,
    );
  if (monthRange) return monthRange;
  const formatter = getFormatter(isCurrentYear ? 'shortDate' : 'shortDateWithYear');
  return `${formatter.format(start)} – ${formatter.format(end)}`;
}
