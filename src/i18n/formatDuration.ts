import { millisecondsInHour, millisecondsInMinute, minutesInHour } from 'date-fns/constants';

import { memoize } from '@/utils/memoize';

import { i18n } from './i18n';

const HOURS_IN_DAY = 24;
/** Up to this length, a count of hours is easier to compare than days and hours. */
const MAX_HOURS_WITHOUT_DAYS = 72;

// A report formats thousands of durations, and each i18next call is slow.
const formatDays = memoize((days: number) => i18n.t('time.days', { days }));
const formatHours = memoize((hours: number) => i18n.t('time.hours', { hours }));
const formatMinutes = memoize((minutes: number) => i18n.t('time.minutes', { minutes }));

/** "48 min", "2 h 5 min" or "5 d 3 h". */
export function formatDuration(durationMs: number): string {
  const totalMinutes = Math.floor(durationMs / millisecondsInMinute);
  if (totalMinutes < 1) return i18n.t('time.underOneMinute');

  const totalHours = Math.floor(totalMinutes / minutesInHour);
  const days = totalHours < MAX_HOURS_WITHOUT_DAYS ? 0 : Math.floor(totalHours / HOURS_IN_DAY);
  const hours = totalHours - days * HOURS_IN_DAY;
  const minutes = days > 0 ? 0 : totalMinutes % minutesInHour;
  return [
    days > 0 && formatDays(days),
    hours > 0 && formatHours(hours),
    minutes > 0 && formatMinutes(minutes),
  ]
    .filter(Boolean)
    .join(' ');
}

/** A single unit, for narrow spaces: "48 min", "9.8 h", "46 h" or "35 d". */
export function formatCompactDuration(durationMs: number): string {
  const hours = durationMs / millisecondsInHour;
  if (hours < 1) return formatDuration(durationMs);
  const roundValue = (value: number): number => Number(value.toFixed(value < 10 ? 1 : 0));
  return hours < MAX_HOURS_WITHOUT_DAYS
    ? formatHours(roundValue(hours))
    : formatDays(roundValue(hours / HOURS_IN_DAY));
}
