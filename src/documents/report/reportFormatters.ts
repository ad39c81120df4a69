import type { ParseKeys } from 'i18next';

import { i18n } from '@/i18n/i18n';
import { memoize } from '@/utils/memoize';

export interface ReportFormatters {
  timeZone: string;
  getText(key: ParseKeys): string;
  formatCount(key: ParseKeys, count: number): string;
  /** Always includes the year, because a report is read long after its export. */
  formatDate(date: Date): string;
  formatDateTime(instant: string | number): string;
}

/** Returns `formatter.format`, called only once for all dates that have the same key. */
function cacheFormatter(
  formatter: Intl.DateTimeFormat,
  getKey: (date: Date) => number,
): (date: Date) => string {
  const textsByKey: Record<number, string> = {};
  return (date) => (textsByKey[getKey(date)] ??= formatter.format(date));
}

/**
 * Creates the formatters for one export, in the device's locale and time zone. They cache their
 * results, because Intl and i18next calls would dominate a report with thousands of rows.
 */
export function createReportFormatters(): ReportFormatters {
  const timeFormatter = new Intl.DateTimeFormat(undefined, { timeStyle: 'short' });
  const formatTime = cacheFormatter(
    timeFormatter,
    (date) => date.getHours() * 100 + date.getMinutes(),
  );
  const formatDate = cacheFormatter(
    new Intl.DateTimeFormat(undefined, { day: 'numeric', month: 'short', year: 'numeric' }),
    (date) => date.getFullYear() * 10_000 + date.getMonth() * 100 + date.getDate(),
  );
  const getCountFormatter = memoize((key: ParseKeys) =>
    memoize((count: number) => i18n.t(key, { count })),
  );

  return {
    timeZone: timeFormatter.resolvedOptions().timeZone,
    getText: memoize((key) => i18n.t(key)),
    formatCount: (key, count) => getCountFormatter(key)(count),
    formatDate,
    formatDateTime: memoize((instant) => {
      const date = new Date(instant);
      return `${formatDate(date)}, ${formatTime(date)}`;
    }),
  };
}
